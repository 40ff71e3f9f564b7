/** SQL that keeps, of rows with an `enrollment_id`, those whose apprentice has not been erased. */
export const notErased: string = `not exists (
  select from enrollments as booklet join users as apprentice on apprentice.id = booklet.apprentice_id
  where booklet.id = enrollment_id and apprentice.deleted)`;
