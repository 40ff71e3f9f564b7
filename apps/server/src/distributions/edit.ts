import {
  distributionSchema,
  type Activity,
  type AdminDistribution,
  type AssignmentEdit,
  type DistributionEdit,
} from '@tenon/domain';
import { sql } from 'kysely';
import { findOpenCohort } from '../cohorts/save';
import { changesTo } from '../db/changes';
import { fieldsOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { notErased } from '../deletion/notErased';
import { Refusal } from '../http/refusal';
import { wakeBooklets } from '../live/wake';
import type { SyncedWrite } from '../sync/writeSynced';
import { orReplaced } from './replaced';

function updateActivities({ db, stamp }: SyncedWrite) {
  return db
    .updateTable('activities')
    .set((row) => ({ stamp, rev: row('rev', '+', 1) }))
    .where('superseded', '=', false)
    .where(sql.raw<boolean>(notErased));
}

/** Moves or withdraws a distribution for its cohort, sparing what is validated and what was set for one apprentice. */
export async function editDistribution(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: DistributionEdit,
): Promise<AdminDistribution> {
  const distribution = await findOwned(write, 'distributions', id, baseRev);
  const { cohortId, replacedBy } = distribution;
  await findOpenCohort(write, cohortId);
  if (replacedBy) throw new Refusal('wrong_state', `The distribution ${replacedBy} has replaced this one.`);
  const change = changesTo(distribution, edit, ['cohortId', 'templateId']);
  const { dueDate, withdrawn } = change;

  const all = updateActivities(write).where('distributionId', '=', orReplaced([id]));
  const unvalidated = all.where('state', '<>', 'validated');
  if (dueDate) {
    await unvalidated
      .set({ dueDate: sql`greatest(${dueDate}, catch_up_date)` })
      .where('ownDueDate', 'is', null)
      .execute();
    await write.db
      .updateTable('distributions')
      .set({ dueDate })
      .where('id', '=', orReplaced([id]))
      .execute();
  }
  if (withdrawn) await unvalidated.set({ withdrawn }).execute();
  // A validated one is restored too, since a queued validation can arrive while it is withdrawn.
  if (withdrawn === false) {
    await all
      .set({ withdrawn })
      .where((row) => row.and({ withdrawn: true, withdrawnAlone: false }))
      .execute();
  }

  await wakeBooklets(write, { cohortId });
  return write.db
    .updateTable('distributions')
    .set({ ...change, stamp: write.stamp })
    .where('id', '=', id)
    .returning([...fieldsOf(distributionSchema), 'stamp as rev'])
    .executeTakeFirstOrThrow();
}

/** Moves or withdraws one apprentice's activity. Set back to what the cohort has, it follows the cohort again. */
export async function editAssignment(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: AssignmentEdit,
): Promise<Activity> {
  const activity = await findOwned(write, 'activities', id);
  const { replacedBy } = await findOwned(write, 'distributions', activity.distributionId);
  const distribution = await findOwned(write, 'distributions', replacedBy ?? activity.distributionId);
  await findOpenCohort(write, distribution.cohortId);
  const { dueDate, withdrawn } = changesTo(activity, edit, []);
  if (activity.state === 'validated' && (dueDate || withdrawn))
    throw new Refusal('wrong_state', 'This activity is validated, and no longer changes.');
  if (baseRev !== undefined && baseRev !== activity.rev) {
    throw new Refusal('edit_conflict', 'Someone else has changed this activity since you loaded it.');
  }

  const own = updateActivities(write).where('id', '=', id);
  if (dueDate) {
    const ownDueDate = dueDate === distribution.dueDate ? null : dueDate;
    await own.set({ dueDate, ownDueDate, catchUpDate: null }).execute();
  }
  if (withdrawn !== undefined)
    await own.set({ withdrawn, withdrawnAlone: withdrawn && !distribution.withdrawn }).execute();
  await wakeBooklets(write, { id: activity.enrollmentId });
  return findOwned(write, 'activities', id);
}
