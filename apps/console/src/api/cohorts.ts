import type { AdminCohort, CohortCopy, CohortEdit, CohortRow, Page } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const {
  useCohortsQuery,
  useCohortQuery,
  useCreateCohortMutation,
  useEditCohortMutation,
  useDeleteCohortMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    cohorts: build.query<Page<CohortRow>, Partial<ListParams<'closed'>>>({
      query: (params) => ({ url: '/admin/cohorts', params }),
    }),
    cohort: build.query<AdminCohort, string>({ query: (id) => `/admin/cohorts/${encodeURIComponent(id)}` }),
    createCohort: build.mutation<AdminCohort, CohortCopy & { modelId: string | null }>({
      query: ({ modelId, ...data }) => ({
        method: 'POST',
        url: modelId ? `/admin/cohorts/${modelId}/copy` : '/admin/cohorts',
        data,
      }),
    }),
    editCohort: build.mutation<AdminCohort, CohortEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/cohorts/${id}`, data }),
    }),
    deleteCohort: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/admin/cohorts/${id}` }),
    }),
  }),
});
