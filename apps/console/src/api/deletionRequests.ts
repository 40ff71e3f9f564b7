import type { AdminDeletionRequest, DeletionRejection, Page } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

const url = '/admin/deletion-requests';

export const {
  useDeletionRequestsQuery,
  useFileDeletionMutation,
  useExecuteDeletionMutation,
  useRejectDeletionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    deletionRequests: build.query<Page<AdminDeletionRequest>, Partial<ListParams<'state'>>>({
      query: (params) => ({ url, params }),
    }),
    fileDeletion: build.mutation<unknown, string>({
      query: (userId) => ({ method: 'POST', url: `/admin/users/${userId}/deletion-request` }),
    }),
    executeDeletion: build.mutation<AdminDeletionRequest, string>({
      query: (id) => ({ method: 'POST', url: `${url}/${id}/execute` }),
    }),
    rejectDeletion: build.mutation<AdminDeletionRequest, DeletionRejection & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `${url}/${id}/reject`, data }),
    }),
  }),
});
