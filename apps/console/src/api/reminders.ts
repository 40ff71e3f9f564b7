import type { LoggedReminder, Page, RemindOutcome, RemindRequest } from '@tenon/domain';
import type { ListParams } from '../components/table/useListState';
import { api } from './api';

export const { useRemindPreviewQuery, useRemindMutation, useReminderLogQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    remindPreview: build.query<RemindOutcome, RemindRequest>({
      query: (params) => ({ url: '/admin/reminders/preview', params }),
      keepUnusedDataFor: 0,
    }),
    remind: build.mutation<RemindOutcome, RemindRequest>({
      query: (data) => ({ method: 'POST', url: '/admin/reminders', data }),
    }),
    reminderLog: build.query<Page<LoggedReminder>, ListParams<'filter'>>({
      query: (params) => ({ url: '/admin/reminders', params }),
    }),
  }),
});
