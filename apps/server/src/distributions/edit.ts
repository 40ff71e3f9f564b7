import {
  distributionSchema,
  type Activity,
  type AssignmentEdit,
  type AdminDistribution,
} from '@tenon/domain';
import { sql } from 'kysely';
import { anyOf, fieldsOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { notErased } from '../deletion/notErased';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

/** Moves or withdraws a distribution for its whole cohort. What is validated stays as it is. */
export async function editDistribution(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: AssignmentEdit,
): Promise<AdminDistribution> {
  await findOwned(write, 'distributions', id, baseRev);
  await editActivities(write, 'distributionId', id, edit);
  return write.db
    .updateTable('distributions')
    .set({ ...edit, stamp: write.stamp })
    .where('id', '=', id)
    .returning([...fieldsOf(distributionSchema), 'stamp as rev'])
    .executeTakeFirstOrThrow();
}

/** The same for one apprentice. */
export async function editAssignment(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: AssignmentEdit,
): Promise<Activity> {
  const { state, rev } = await findOwned(write, 'activities', id);
  if (state === 'validated')
    throw new Refusal('wrong_state', 'This activity is validated, and no longer changes.');
  if (baseRev !== undefined && baseRev !== rev) {
    throw new Refusal('edit_conflict', 'Someone else has changed this activity since you loaded it.');
  }
  await editActivities(write, 'id', id, edit);
  return findOwned(write, 'activities', id);
}

async function editActivities(
  { db, stamp, concerns }: SyncedWrite,
  column: 'id' | 'distributionId',
  id: string,
  edit: Omit<AssignmentEdit, 'baseRev'>,
): Promise<void> {
  const edited = await db
    .updateTable('activities')
    .set((row) => ({ ...edit, stamp, rev: row('rev', '+', 1) }))
    .where(column, '=', id)
    .where('state', '<>', 'validated')
    .where(sql.raw<boolean>(notErased))
    .returning('enrollmentId')
    .execute();
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .where('enrollmentId', '=', anyOf(edited.map(({ enrollmentId }) => enrollmentId)))
    .execute();
  concerns(members.map(({ userId }) => userId));
}
