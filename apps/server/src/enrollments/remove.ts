import { sql } from 'kysely';
import { findOpenCohort } from '../cohorts/save';
import { findOwned } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';
import { alignMemberships } from './memberships';

/** Undoes an enrollment made by mistake. Once anyone has written in the booklet, it can only end early. */
export async function deleteEnrollment(write: SyncedWrite, id: string): Promise<void> {
  const { db } = write;
  const { cohortId } = await findOwned(write, 'enrollments', id);
  await findOpenCohort(write, cohortId);
  const work = await sql`
    select from activities join activity_events on activity_id = id where enrollment_id = ${id}
    union all select from ratings where enrollment_id = ${id}
    union all select from messages where enrollment_id = ${id}
    union all select from files where enrollment_id = ${id}
    limit 1`.execute(db);
  if (work.rows.length > 0)
    throw new Refusal('in_use', 'This booklet holds work. End the training early instead.');
  await db.deleteFrom('activities').where('enrollmentId', '=', id).execute();
  await db.deleteFrom('enrollments').where('id', '=', id).execute();
  await alignMemberships(write, [id]);
}
