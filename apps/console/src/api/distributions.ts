import type {
  AdminDistribution,
  AssignmentEdit,
  DistributionRow,
  DistributionSeries,
  Page,
} from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const { useDistributionsQuery, useDistributeMutation, useEditDistributionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      distributions: build.query<Page<DistributionRow>, Partial<ListParams<'cohortId' | 'withdrawn'>>>({
        query: (params) => ({ url: '/admin/distributions', params }),
      }),
      distribute: build.mutation<{ total: number }, DistributionSeries>({
        query: (data) => ({ method: 'POST', url: '/admin/distributions/series', data }),
      }),
      editDistribution: build.mutation<AdminDistribution, AssignmentEdit & { id: string }>({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/distributions/${id}`, data }),
      }),
    }),
  });
