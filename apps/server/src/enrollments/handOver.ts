import type { Day, Handover } from '@tenon/domain';
import { sql } from 'kysely';
import { findOpenCohort } from '../cohorts/save';
import { findOwned } from '../db/owned';
import { Refusal } from '../http/refusal';
import { isPresent } from '../monitoring/counting';
import type { SyncedWrite } from '../sync/writeSynced';
import { alignMemberships } from './memberships';

/** Puts one referent or tutor in another's place, and returns for how many apprentices. Those who have left go to nobody. */
export async function handOver(
  write: SyncedWrite,
  { fromId, toId, cohortId }: Handover,
  today: Day,
): Promise<number> {
  const { db, orgId, stamp } = write;
  if (cohortId) await findOpenCohort(write, cohortId);
  const { role } = await findOwned(write, 'users', fromId);
  const successor = await findOwned(write, 'users', toId);
  if (successor.role !== role || (role !== 'referent' && role !== 'tutor'))
    throw new Refusal('invalid_request', 'Expected two referents, or two tutors.');
  if (successor.status === 'disabled') throw new Refusal('wrong_state', 'toId: this account is disabled.');

  const seats = sql.ref(`${role}Ids`);
  const openCohorts = db
    .selectFrom('cohorts')
    .select('id')
    .where((row) => row.and({ orgId, id: cohortId, closed: false }));
  const moved = await db
    .updateTable('enrollments')
    .set(
      `${role}Ids`,
      sql`array(select distinct unnest(array_replace(${seats}, ${fromId}, ${toId})) order by 1)`,
    )
    .set({ stamp })
    .where('cohortId', 'in', openCohorts)
    .where(isPresent(today))
    .where(sql.val(fromId), '=', sql<string>`any(${seats})`)
    .returning('id')
    .execute();
  await alignMemberships(
    write,
    moved.map(({ id }) => id),
  );
  return moved.length;
}
