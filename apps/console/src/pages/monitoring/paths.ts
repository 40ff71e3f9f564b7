import type { GridFilter } from '@tenon/domain';

export const monitoringPaths = {
  cohort: (id: string): string => `/monitoring/cohorts/${id}`,
  /** A cohort with its grid narrowed to some apprentices, and turned to one distribution's column. */
  grid: (cohortId: string, view: { filter: GridFilter; from?: string }): string =>
    `/monitoring/cohorts/${cohortId}?${new URLSearchParams(view)}`,
  booklet: (enrollmentId: string): string => `/monitoring/booklets/${enrollmentId}`,
  activity: (enrollmentId: string, id: string): string =>
    `/monitoring/booklets/${enrollmentId}?activity=${id}`,
  distribution: (id: string): string => `/monitoring/distributions/${id}`,
  answers: (distributionId: string, question: string): string =>
    `/monitoring/distributions/${distributionId}/answers?${new URLSearchParams({ question })}`,
  reminders: '/monitoring/reminders',
};
