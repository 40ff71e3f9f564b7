import {
  enrollmentSchema,
  type Day,
  type AdminEnrollment,
  type EnrollmentEdit,
  type EnrollmentInput,
} from '@tenon/domain';
import { findOpenCohort } from '../cohorts/save';
import { fieldsOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { catchUp } from '../distributions/assign';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';
import { alignMemberships, checkRoles } from './memberships';

const enrollmentFields = [...fieldsOf(enrollmentSchema), 'stamp as rev'] as const;

/** Enrolls apprentices, and gives them what their cohorts were given before they joined. */
export async function createEnrollments(
  write: SyncedWrite,
  inputs: EnrollmentInput[],
  today: Day,
): Promise<AdminEnrollment[]> {
  if (inputs.length === 0) return [];
  for (const cohortId of new Set(inputs.map((input) => input.cohortId)))
    await findOpenCohort(write, cohortId);
  await checkRoles(write, inputs);
  const enrollments = await write.db
    .insertInto('enrollments')
    .values(inputs.map((input) => ({ ...input, orgId: write.orgId, stamp: write.stamp })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(enrollmentFields)
    .execute();
  if (enrollments.length < inputs.length)
    throw new Refusal('already_exists', 'This apprentice is already in this cohort.');
  await alignMemberships(
    write,
    enrollments.map(({ id }) => id),
  );
  await catchUp(write, enrollments, today);
  return enrollments;
}

export async function editEnrollment(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: EnrollmentEdit,
  today: Day,
): Promise<AdminEnrollment> {
  const current = await findOwned(write, 'enrollments', id, baseRev);
  const { startDate, endDate } = await findOwned(write, 'cohorts', current.cohortId);
  if (edit.endedOn && (edit.endedOn < startDate || edit.endedOn > endDate)) {
    throw new Refusal(
      'invalid_request',
      `endedOn: expected a day of the training, from ${startDate} to ${endDate}.`,
    );
  }
  await checkRoles(write, [{ ...current, ...edit }]);
  const enrollment = await write.db
    .updateTable('enrollments')
    .set({ ...edit, stamp: write.stamp })
    .where('id', '=', id)
    .returning(enrollmentFields)
    .executeTakeFirstOrThrow();
  await alignMemberships(write, [id]);
  await catchUp(write, [enrollment], today);
  return enrollment;
}
