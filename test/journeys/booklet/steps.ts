/** Closes the cohort, which opens its apprentices' records. */
export const closeCohort = ({ admin, cohort }) =>
  admin.patch(`/admin/cohorts/${cohort.id}`, { closed: true });
