import type { Activity, AppliedChange, Day, OutdatedDistribution } from '@tenon/domain';
import { sql } from 'kysely';
import { findOwned, type OrgScope } from '../db/owned';
import { wakeBooklets } from '../live/wake';
import type { SyncedWrite } from '../sync/writeSynced';
import { addDistribution } from './assign';
import { orReplaced } from './replaced';

/** The columns that say when one apprentice's activity is due, and whether it shows. */
const terms = sql`due_date, own_due_date, catch_up_date, withdrawn, withdrawn_alone`;

/** On a row of `activities`. Levels given in a form leave its state as it was. */
const isStarted = sql`(activities.state <> 'todo' or exists (
  select from ratings where ratings.enrollment_id = activities.enrollment_id and activity_id = activities.id))`;

/** A template's dates still to come, in open cohorts, that use an earlier version. */
export async function listOutdated(
  scope: OrgScope,
  templateId: string,
  today: Day,
): Promise<OutdatedDistribution[]> {
  const { version } = await findOwned(scope, 'templates', templateId);
  const started = sql<boolean>`exists (
    select from activities where distribution_id = ${orReplaced(sql`array[distributions.id]`)} and ${isStarted})`;
  return scope.db
    .selectFrom('distributions')
    .innerJoin('cohorts', 'cohorts.id', 'cohortId')
    .select(['distributions.id', 'cohortId', 'name as cohortName', 'dueDate', started.as('started')])
    .where((row) => row.and({ templateId, withdrawn: false, closed: false }))
    .where('templateVersion', '<', version)
    .where('dueDate', '>=', today)
    .orderBy('name')
    .orderBy('dueDate')
    .execute();
}

/**
 * Gives the current version to the dates that nobody has started, and returns how many. An activity never changes
 * version, so each is withdrawn for a new one on the same terms.
 */
export async function redistribute(write: SyncedWrite, templateId: string, today: Day): Promise<number> {
  const { db, stamp } = write;
  const blank = (await listOutdated(write, templateId, today)).filter(({ started }) => !started);
  for (const { id, cohortId, dueDate } of blank) {
    const successor = await addDistribution(write, { cohortId, templateId, dueDate });
    await sql`
      insert into activities (org_id, enrollment_id, template_id, template_version, distribution_id, stamp, ${terms})
      select org_id, enrollment_id, template_id, ${successor.templateVersion}, ${successor.id}, ${stamp}, ${terms}
      from activities where distribution_id = ${id}`.execute(db);
    await db
      .updateTable('activities')
      .set((row) => ({ withdrawn: true, superseded: true, stamp, rev: row('rev', '+', 1) }))
      .where('distributionId', '=', id)
      .execute();
    await db
      .updateTable('distributions')
      .set({ withdrawn: true, replacedBy: successor.id, stamp })
      .where('id', '=', orReplaced([id]))
      .execute();
    await wakeBooklets(write, { cohortId });
  }
  return blank.length;
}

/**
 * Answers or levels that a phone still held bring a superseded activity back, on the terms of the version that stood in
 * for it. If that one is blank it is superseded in turn, and so can come back too.
 */
export async function reviveSuperseded(
  { db, stamp }: SyncedWrite,
  applied: AppliedChange[],
  activities: Map<string, Activity>,
): Promise<void> {
  const ids = applied
    .map(({ entity, record }) =>
      entity === 'rating' ? record.activityId : entity === 'activity' && record.id,
    )
    .filter((id) => id && activities.get(id)!.withdrawn);
  if (ids.length === 0) return;
  await sql`
    with pairs as (
      select answered.id as answered_id, stand_in.id as stand_in_id
      from activities as answered
      join distributions on distributions.id = answered.distribution_id
      join activities as stand_in on stand_in.enrollment_id = answered.enrollment_id and not stand_in.superseded
        and stand_in.distribution_id = ${orReplaced(sql`array[distributions.id, distributions.replaced_by]`)}
      where answered.id = any(${ids}) and answered.superseded
    ), revived as (
      update activities set superseded = false, stamp = ${stamp}, rev = rev + 1,
        (${terms}) = (
          select ${terms} from pairs join activities as stand_in on stand_in.id = stand_in_id
          where answered_id = activities.id order by withdrawn limit 1)
      where id in (select answered_id from pairs)
    )
    update activities set withdrawn = true, superseded = true, stamp = ${stamp}, rev = rev + 1
    where id in (select stand_in_id from pairs) and not ${isStarted}`.execute(db);
}
