import type {
  CalendarEditRequest,
  CalendarPreview,
  CohortCalendar,
  EditedCalendar,
  Holiday,
  HolidayRegions,
  HolidaysQuery,
  Language,
} from '@tenon/domain';
import { toFormData } from 'axios';
import { api } from './api';

const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    calendar: build.query<CohortCalendar, string>({
      query: (cohortId) => `/admin/cohorts/${cohortId}/calendar`,
    }),
    editCalendar: build.mutation<EditedCalendar, CalendarEditRequest & { cohortId: string }>({
      query: ({ cohortId, ...data }) => ({
        method: 'PATCH',
        url: `/admin/cohorts/${cohortId}/calendar`,
        data,
      }),
      // The next drag may come before the reload does, and must start from this one's result.
      async onQueryStarted({ cohortId }, { dispatch, queryFulfilled }): Promise<void> {
        const edited = await queryFulfilled.catch(() => undefined);
        if (edited)
          dispatch(calendarApi.util.updateQueryData('calendar', cohortId, () => edited.data.calendar));
      },
    }),
    holidayRegions: build.query<HolidayRegions, Language>({
      query: (language) => ({ url: '/admin/holiday-regions', params: { language } }),
    }),
    holidays: build.query<Holiday[], HolidaysQuery>({
      query: (params) => ({ url: '/admin/holidays', params }),
    }),
    previewCalendar: build.mutation<CalendarPreview, { file: File; cohortId: string; language: Language }>({
      query: (fields) => ({
        method: 'POST',
        url: '/admin/imports/calendar/preview',
        data: toFormData(fields),
      }),
    }),
  }),
});

export const {
  useCalendarQuery,
  useEditCalendarMutation,
  useHolidayRegionsQuery,
  useHolidaysQuery,
  usePreviewCalendarMutation,
} = calendarApi;
