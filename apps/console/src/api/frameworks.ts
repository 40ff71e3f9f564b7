import type { AdminFramework, FrameworkEdit, FrameworkInput, FrameworkSummary, Page } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const {
  useFrameworksQuery,
  useFrameworkQuery,
  useCreateFrameworkMutation,
  useEditFrameworkMutation,
  useDeleteFrameworkMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    frameworks: build.query<Page<FrameworkSummary>, Partial<ListParams>>({
      query: (params) => ({ url: '/admin/frameworks', params }),
    }),
    framework: build.query<AdminFramework, string>({
      query: (id) => `/admin/frameworks/${encodeURIComponent(id)}`,
    }),
    createFramework: build.mutation<AdminFramework, FrameworkInput>({
      query: (data) => ({ method: 'POST', url: '/admin/frameworks', data }),
    }),
    editFramework: build.mutation<AdminFramework, FrameworkEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/frameworks/${id}`, data }),
    }),
    deleteFramework: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/admin/frameworks/${id}` }),
    }),
  }),
});
