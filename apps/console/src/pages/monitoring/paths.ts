export const monitoringPaths = {
  cohort: (id: string): string => `/monitoring/cohorts/${id}`,
  booklet: (enrollmentId: string): string => `/monitoring/booklets/${enrollmentId}`,
  activity: (enrollmentId: string, id: string): string =>
    `/monitoring/booklets/${enrollmentId}?activity=${id}`,
  distribution: (id: string): string => `/monitoring/distributions/${id}`,
  answers: (distributionId: string, question: string): string =>
    `/monitoring/distributions/${distributionId}/answers?${new URLSearchParams({ question })}`,
  reminders: '/monitoring/reminders',
};
