import { sumOfTallies, type CohortFigures, type Day, type Overview, type Tally } from '@tenon/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { orReplaced } from '../distributions/replaced';
import { isPresent, tallyOn } from './counting';
import type { DayScope } from './scope';

type Headcount = Pick<CohortFigures, 'apprentices' | 'tutorsToJoin'>;

/** Gives the headcount of one of these cohorts or, for null, of them all: a tutor can be in several. */
export async function countPeople(
  { db, today }: DayScope,
  cohortIds: string[],
): Promise<(cohortId: string | null) => Headcount> {
  const { rows } = await sql<Headcount & { cohortId: string | null }>`
    select cohort_id, count(distinct apprentice_id) as apprentices, count(distinct users.id) as tutors_to_join
    from (
      select cohort_id, apprentice_id, unnest(tutor_ids || null::uuid) as tutor_id
      from enrollments where cohort_id = any(${cohortIds}) and ${isPresent(today)}
    ) as pairings
    left join users on users.id = tutor_id and users.status = 'invited'
    group by rollup (cohort_id)`.execute(db);
  const byCohort = new Map(rows.map(({ cohortId, ...headcount }) => [cohortId, headcount]));
  return (cohortId) => byCohort.get(cohortId) ?? { apprentices: 0, tutorsToJoin: 0 };
}

function lookUp(rows: { id: string | null; tally: Tally }[]): (id: string) => Tally {
  const tallies = new Map(rows.map(({ id, tally }) => [id, tally]));
  return (id) => tallies.get(id) ?? sumOfTallies([]);
}

/** What `tallyOn` sums, for the chosen `distributions`. Their activities are counted in the order of an index. */
function countedActivities(today: Day, chosen: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`(
    select cohort_id, distributions.id as distribution_id, replaced_by, counted.* from distributions, lateral (
      select due_date, state, count(*)::integer as alike from activities
      where distribution_id = distributions.id and not withdrawn and enrollment_id not in (
        select id from enrollments
        where cohort_id in (select cohort_id from distributions where ${chosen}) and not ${isPresent(today)})
      group by due_date, state
    ) as counted where ${chosen}
  ) as activities`;
}

/** Tallies these cohorts' activities by cohort and by month, reading them once. */
export async function tallyCohorts(
  { db, today }: DayScope,
  cohortIds: string[],
): Promise<{ tallyOfCohort: (id: string) => Tally; months: Overview['months'] }> {
  const { rows } = await sql<{ id: string | null; month: string; tally: Tally }>`
    select cohort_id as id, date_trunc('month', due_date::timestamp)::date as month, ${tallyOn(today)} as tally
    from ${countedActivities(today, sql`cohort_id = any(${cohortIds})`)}
    group by grouping sets (cohort_id, month) order by month`.execute(db);
  const months = rows.filter(({ id }) => id === null).map(({ month, tally }) => ({ month, tally }));
  return { tallyOfCohort: lookUp(rows), months };
}

/** A replaced distribution counts with its successor, unless it is asked for too. */
export async function tallyDistributions(
  { db, today }: DayScope,
  distributionIds: string[],
): Promise<(distributionId: string) => Tally> {
  const { rows } = await sql<{ id: string; tally: Tally }>`
    select case when distribution_id = any(${distributionIds}) then distribution_id else replaced_by end as id,
      ${tallyOn(today)} as tally
    from ${countedActivities(today, sql`distributions.id = ${orReplaced(distributionIds)}`)}
    group by id`.execute(db);
  return lookUp(rows);
}
