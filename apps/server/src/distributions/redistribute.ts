import type { AppliedChange, Day, OutdatedDistribution } from '@tenon/domain';
import { sql } from 'kysely';
import { findOwned, type OrgScope } from '../db/owned';
import { wakeBooklets } from '../live/wake';
import type { SyncedWrite } from '../sync/writeSynced';
import { addDistribution } from './assign';

/** The columns that say when one apprentice's activity is due, and whether it shows. */
const terms = sql`due_date, own_due_date, catch_up_date, withdrawn, withdrawn_alone`;

/** A template's dates still to come, in open cohorts, that use an earlier version. */
export async function listOutdated(
  scope: OrgScope,
  templateId: string,
  today: Day,
): Promise<OutdatedDistribution[]> {
  const { version } = await findOwned(scope, 'templates', templateId);
  const started = sql<boolean>`exists (select from activities where distribution_id = distributions.id and state <> 'todo')`;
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
      .where('cohortId', '=', cohortId)
      .where((row) => row.or({ id, replacedBy: id }))
      .execute();
    await wakeBooklets(write, { cohortId });
  }
  return blank.length;
}

/** Answers that a phone still held bring a superseded activity back, in the place of its successor if that is blank. */
export async function reviveSuperseded({ db, stamp }: SyncedWrite, applied: AppliedChange[]): Promise<void> {
  const ids = applied.flatMap(({ entity, record }) =>
    entity === 'activity' && record.withdrawn ? record.id : [],
  );
  if (ids.length === 0) return;
  await sql`
    with pairs as (
      select answered.id as answered_id, successor.id as successor_id
      from activities as answered
      join distributions on distributions.id = answered.distribution_id
      join activities as successor
        on successor.distribution_id = replaced_by and successor.enrollment_id = answered.enrollment_id
      where answered.id = any(${ids}) and answered.superseded
    ), revived as (
      update activities set superseded = false, stamp = ${stamp}, rev = rev + 1,
        (${terms}) = (select ${terms} from activities where id = successor_id)
      from pairs where id = answered_id
    )
    update activities set withdrawn = true, withdrawn_alone = true, stamp = ${stamp}, rev = rev + 1
    from pairs where id = successor_id and state = 'todo'`.execute(db);
}
