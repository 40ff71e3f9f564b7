import type { DistributionRow, Page } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const { useDistributionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    distributions: build.query<Page<DistributionRow>, Partial<ListParams<'cohortId' | 'withdrawn'>>>({
      query: (params) => ({ url: '/admin/distributions', params }),
    }),
  }),
});
