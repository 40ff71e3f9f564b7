import {
  currentBlocks,
  gridFilters,
  progressOf,
  tallyOfStandings,
  type Cohort,
  type Day,
  type GridFilter,
  type GridQuery,
  type GridRow,
  type Page,
  type Standing,
} from '@tenon/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { anyOf } from '../db/columns';
import { folded, matching, pageOf } from '../db/lists';
import { readFramework } from '../frameworks/read';
import { acquiredAmong, isPresent, personIn, standingOn } from './counting';
import type { DayScope } from './scope';

const ownActivities = sql`activities where enrollment_id = enrollments.id and not withdrawn`;

function passes(filter: GridFilter, today: Day): RawBuilder<SqlBool> {
  if (filter === 'all') return isPresent(today);
  if (filter === 'left') return sql`not ${isPresent(today)}`;
  // A scalar subquery is always run booklet by booklet, where `exists` may read every organization's activities.
  return sql`${isPresent(today)} and (select true from ${ownActivities} and ${standingOn(today)} = ${filter} limit 1)`;
}

function sortKey(sort: GridQuery['sort'], today: Day): RawBuilder<unknown> {
  const is = (standing: Standing): RawBuilder<number> => sql`(${standingOn(today)} = ${standing})::integer`;
  return {
    name: folded('users.displayName'),
    completion: sql`(select coalesce(avg(${is('validated')}), -1) from ${ownActivities} and not users.deleted)`,
    late: sql`(select coalesce(sum(${is('late')}), 0) from ${ownActivities})`,
    lastSync: sql`coalesce(users.last_sync_at, '-infinity')`,
  }[sort];
}

export async function countByFilter(
  { db, today }: DayScope,
  cohortId: string,
): Promise<Record<GridFilter, number>> {
  return db
    .selectFrom('enrollments')
    .select(
      gridFilters.map((filter) => sql<number>`count(*) filter (where ${passes(filter, today)})`.as(filter)),
    )
    .where('cohortId', '=', cohortId)
    .executeTakeFirstOrThrow();
}

/** Finds the page's apprentices first, so that cells and skills are read for them alone. */
export async function readGrid(scope: DayScope, cohort: Cohort, query: GridQuery): Promise<Page<GridRow>> {
  const { db, today } = scope;
  const apprentices = db
    .selectFrom('enrollments')
    .innerJoin('users', 'users.id', 'apprenticeId')
    .select([
      'enrollments.id',
      'company',
      'endedOn',
      'email',
      'lastSyncAt',
      personIn('users').as('apprentice'),
    ])
    .where('cohortId', '=', cohort.id)
    .where(passes(query.filter, today))
    .where(matching(query.search, 'displayName', 'email', 'company'))
    .orderBy(sortKey(query.sort, today), query.order)
    .orderBy(folded('users.displayName'))
    .orderBy('enrollments.id');
  const [{ items, total }, framework] = await Promise.all([
    pageOf(apprentices, query),
    cohort.frameworkId === null ? null : readFramework(scope, cohort.frameworkId),
  ]);

  const skillIds = currentBlocks(framework).flatMap(({ skills }) => skills.map(({ id }) => id));
  async function forEachShown<Value>(value: RawBuilder<Value>): Promise<Map<string, Value>> {
    const { rows } = await sql<{ id: string; value: Value }>`
      select id, ${value} as value from enrollments where id = ${anyOf(items.map(({ id }) => id))}`.execute(
      db,
    );
    return new Map(rows.map((row) => [row.id, row.value]));
  }
  const [acquired, cellsOf] = await Promise.all([
    forEachShown(acquiredAmong(skillIds)),
    forEachShown(sql<GridRow['cells'] | null>`(
      select json_object_agg(distribution_id, json_build_object('id', id, 'standing', ${standingOn(today)}))
      from ${ownActivities})`),
  ]);
  const rows = items.map((item) => {
    const cells = cellsOf.get(item.id) ?? {};
    // Erasing withdraws all that was not validated, so what is left would always make 100%.
    const counted = item.apprentice.deleted ? [] : Object.values(cells);
    const tally = tallyOfStandings(counted.map(({ standing }) => standing));
    return { ...item, cells, tally, skills: progressOf(acquired.get(item.id) ?? 0, skillIds.length) };
  });
  return { items: rows, total };
}
