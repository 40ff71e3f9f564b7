import type {
  AdminDistribution,
  AssignmentEdit,
  DistributionRow,
  DistributionSeries,
  OutdatedDistribution,
  Page,
} from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const {
  useDistributionsQuery,
  useDistributeMutation,
  useEditDistributionMutation,
  useOutdatedQuery,
  useRedistributeMutation,
} = api.injectEndpoints({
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
    outdated: build.query<OutdatedDistribution[], string>({
      query: (templateId) => `/admin/templates/${templateId}/outdated`,
    }),
    redistribute: build.mutation<unknown, string>({
      query: (templateId) => ({ method: 'POST', url: `/admin/templates/${templateId}/redistribute` }),
    }),
  }),
});
