import {
  enrollmentSchema,
  type AdminEnrollment,
  type Cohort,
  type Day,
  type Enrollment,
  type EnrollmentEdit,
  type EnrollmentInput,
} from '@tenon/domain';
import { findOpenCohort } from '../cohorts/save';
import { changesTo } from '../db/changes';
import { fieldsOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { catchUp } from '../distributions/assign';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';
import { alignMemberships, checkRoles } from './memberships';

const enrollmentFields = [...fieldsOf(enrollmentSchema), 'stamp as rev'] as const;

function checkEarlyEnd({ startDate, endDate }: Cohort, endedOn?: Day | null): void {
  if (endedOn && (endedOn < startDate || endedOn > endDate)) {
    throw new Refusal(
      'invalid_request',
      `endedOn: expected a day of the training, from ${startDate} to ${endDate}.`,
    );
  }
}

/** People can leave an erased booklet, which frees them to change roles. Nothing else about it changes. */
function checkErasedBooklet(
  current: Enrollment,
  { tutorIds = [], referentIds = [], ...facts }: Partial<Enrollment>,
): void {
  const onlyUnpairs =
    tutorIds.every((id) => current.tutorIds.includes(id)) &&
    referentIds.every((id) => current.referentIds.includes(id));
  if (!onlyUnpairs || Object.keys(facts).length > 0)
    throw new Refusal(
      'wrong_state',
      'This apprentice has been deleted. People can only be unpaired from them.',
    );
}

/** Enrolls apprentices, and gives them what their cohorts were given before they joined. */
export async function createEnrollments(
  write: SyncedWrite,
  inputs: EnrollmentInput[],
  today: Day,
): Promise<AdminEnrollment[]> {
  if (inputs.length === 0) return [];
  for (const cohortId of new Set(inputs.map((input) => input.cohortId))) {
    const cohort = await findOpenCohort(write, cohortId);
    for (const input of inputs) if (input.cohortId === cohortId) checkEarlyEnd(cohort, input.endedOn);
  }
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
  const change = changesTo(current, edit, ['cohortId', 'apprenticeId']);
  checkEarlyEnd(await findOpenCohort(write, current.cohortId), change.endedOn);
  const apprentice = await findOwned(write, 'users', current.apprenticeId);
  if (apprentice.deleted) checkErasedBooklet(current, change);
  else await checkRoles(write, [{ ...current, ...change }]);
  const enrollment = await write.db
    .updateTable('enrollments')
    .set({ ...change, stamp: write.stamp })
    .where('id', '=', id)
    .returning(enrollmentFields)
    .executeTakeFirstOrThrow();
  await alignMemberships(write, [id]);
  await catchUp(write, [enrollment], today);
  return enrollment;
}
