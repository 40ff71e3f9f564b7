import type {
  Activity,
  ActivityReport,
  AssignmentEdit,
  BookletReport,
  CohortReport,
  DistributionReport,
  GridRow,
  HistoryEvent,
  ListedAnswer,
  Overview,
  Page,
} from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

type ListOf<Filter extends string> = Partial<ListParams<Filter>> & { id: string };

export function monitoringUrl(...segments: string[]): string {
  return `/admin/monitoring/${segments.map(encodeURIComponent).join('/')}`;
}

export const monitoringApi = api.injectEndpoints({
  endpoints: (build) => ({
    overview: build.query<Overview, ListParams<'filter'>>({
      query: (params) => ({ url: monitoringUrl('cohorts'), params }),
    }),
    cohortReport: build.query<CohortReport, string>({ query: (id) => monitoringUrl('cohorts', id) }),
    grid: build.query<Page<GridRow>, ListOf<'filter'>>({
      query: ({ id, ...params }) => ({ url: monitoringUrl('cohorts', id, 'apprentices'), params }),
    }),
    bookletReport: build.query<BookletReport, string>({ query: (id) => monitoringUrl('enrollments', id) }),
    bookletHistory: build.query<Page<HistoryEvent>, ListOf<'activityId'>>({
      query: ({ id, ...params }) => ({ url: monitoringUrl('enrollments', id, 'history'), params }),
    }),
    activityReport: build.query<ActivityReport, string>({ query: (id) => monitoringUrl('activities', id) }),
    distributionReport: build.query<DistributionReport, string>({
      query: (id) => monitoringUrl('distributions', id),
    }),
    listedAnswers: build.query<Page<ListedAnswer>, ListOf<'questionId'>>({
      query: ({ id, ...params }) => ({ url: monitoringUrl('distributions', id, 'answers'), params }),
    }),
    editActivity: build.mutation<Activity, AssignmentEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/activities/${id}`, data }),
    }),
  }),
});

export const {
  useOverviewQuery,
  useCohortReportQuery,
  useGridQuery,
  useBookletReportQuery,
  useBookletHistoryQuery,
  useActivityReportQuery,
  useDistributionReportQuery,
  useListedAnswersQuery,
  useEditActivityMutation,
} = monitoringApi;
