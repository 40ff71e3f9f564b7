import type {
  AdminEnrollment,
  EnrollmentEdit,
  EnrollmentInput,
  EnrollmentRow,
  Handover,
  Page,
} from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const {
  useEnrollmentsQuery,
  useEnrollMutation,
  useEditEnrollmentMutation,
  useDeleteEnrollmentMutation,
  useHandOverMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    enrollments: build.query<Page<EnrollmentRow>, Partial<ListParams<'cohortId' | 'userId' | 'only'>>>({
      query: (params) => ({ url: '/admin/enrollments', params }),
    }),
    enroll: build.mutation<AdminEnrollment, EnrollmentInput>({
      query: (data) => ({ method: 'POST', url: '/admin/enrollments', data }),
    }),
    editEnrollment: build.mutation<AdminEnrollment, EnrollmentEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/admin/enrollments/${id}`, data }),
    }),
    deleteEnrollment: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/admin/enrollments/${id}` }),
    }),
    handOver: build.mutation<{ count: number }, Handover>({
      query: (data) => ({ method: 'POST', url: '/admin/enrollments/handover', data }),
    }),
  }),
});
