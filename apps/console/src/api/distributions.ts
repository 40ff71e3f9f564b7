import type { AdminDistribution, AssignmentEdit, DistributionRow, Page } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const { useDistributionsQuery, useEditDistributionMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    distributions: build.query<Page<DistributionRow>, Partial<ListParams<'cohortId' | 'withdrawn'>>>({
      query: (params) => ({ url: '/admin/distributions', params }),
    }),
    editDistribution: build.mutation<AdminDistribution, AssignmentEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/distributions/${id}`, data }),
    }),
  }),
});
