export { button, confirm, field, row, shown } from '../activities/forms';

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const choice = (page, name) => page.getByRole('radio', { name });

/** Closes the cohort, which opens its apprentices' records. */
export const closeCohort = ({ admin, cohort }) =>
  admin.patch(`/admin/cohorts/${cohort.id}`, { closed: true });
