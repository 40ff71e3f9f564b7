import {
  distributionSchema,
  type Activity,
  type AdminDistribution,
  type AssignmentEdit,
  type DistributionEdit,
} from '@tenon/domain';
import { sql } from 'kysely';
import { changesTo } from '../db/changes';
import { fieldsOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { notErased } from '../deletion/notErased';
import { Refusal } from '../http/refusal';
import { wakeBooklets } from '../live/wake';
import type { SyncedWrite } from '../sync/writeSynced';

type AssignmentChange = Omit<AssignmentEdit, 'baseRev'>;

/** Moves or withdraws a distribution for its whole cohort. A field sent as it is leaves each apprentice's own alone. */
export async function editDistribution(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: DistributionEdit,
): Promise<AdminDistribution> {
  const distribution = await findOwned(write, 'distributions', id, baseRev);
  const change = changesTo(distribution, edit, ['cohortId', 'templateId']);
  await editActivities(write, { distributionId: id }, change);
  await wakeBooklets(write, { cohortId: distribution.cohortId });
  return write.db
    .updateTable('distributions')
    .set({ ...change, stamp: write.stamp })
    .where('id', '=', id)
    .returning([...fieldsOf(distributionSchema), 'stamp as rev'])
    .executeTakeFirstOrThrow();
}

/** Moves or withdraws one apprentice's activity. */
export async function editAssignment(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: AssignmentEdit,
): Promise<Activity> {
  const activity = await findOwned(write, 'activities', id);
  const change = changesTo(activity, edit, []);
  if (activity.state === 'validated' && (change.dueDate || change.withdrawn))
    throw new Refusal('wrong_state', 'This activity is validated, and no longer changes.');
  if (baseRev !== undefined && baseRev !== activity.rev) {
    throw new Refusal('edit_conflict', 'Someone else has changed this activity since you loaded it.');
  }
  await editActivities(write, { id }, change);
  await wakeBooklets(write, { id: activity.enrollmentId });
  return findOwned(write, 'activities', id);
}

/** What is validated is neither moved nor withdrawn. It is restored, as a queued validation can arrive meanwhile. */
async function editActivities(
  { db, stamp }: SyncedWrite,
  which: { id: string } | { distributionId: string },
  { dueDate, withdrawn }: AssignmentChange,
): Promise<void> {
  const all = db
    .updateTable('activities')
    .set((row) => ({ stamp, rev: row('rev', '+', 1) }))
    .where((row) => row.and(which))
    .where(sql.raw<boolean>(notErased));
  const unvalidated = all.where('state', '<>', 'validated');
  if (dueDate) await unvalidated.set({ dueDate }).execute();
  if (withdrawn) await unvalidated.set({ withdrawn }).execute();
  if (withdrawn === false) await all.set({ withdrawn }).where('withdrawn', '=', true).execute();
}
