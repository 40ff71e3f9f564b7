import {
  cohortSchema,
  completionIn,
  matchesSearch,
  sumOfTallies,
  type CohortFigures,
  type Overview,
  type OverviewQuery,
} from '@tenon/domain';
import { fieldsOf } from '../db/columns';
import { inReadingOrder } from '../db/lists';
import { countPeople, tallyCohorts } from './figures';
import type { DayScope } from './scope';

const mostLateShown = 5;

const sortKeys: Record<OverviewQuery['sort'], (cohort: CohortFigures, rankByName: number) => number> = {
  name: (_cohort, rankByName) => rankByName,
  apprentices: ({ apprentices }) => apprentices,
  completion: ({ tally }) => completionIn(tally).percent ?? -1,
  late: ({ tally }) => tally.late,
  submitted: ({ tally }) => tally.submitted,
};

function sorted(
  byName: CohortFigures[],
  { sort, order }: Pick<OverviewQuery, 'sort' | 'order'>,
): CohortFigures[] {
  const sign = order === 'asc' ? 1 : -1;
  return byName
    .map((cohort, rank) => ({ cohort, key: sign * sortKeys[sort](cohort, rank) }))
    .sort((one, other) => one.key - other.key)
    .map(({ cohort }) => cohort);
}

/** Every cohort that matches. The overall figures need them all counted, so a page would save nothing. */
export async function readOverview(
  scope: DayScope,
  query: Omit<OverviewQuery, 'page' | 'pageSize'>,
): Promise<Overview> {
  const cohorts = await scope.db
    .selectFrom('cohorts')
    .select(fieldsOf(cohortSchema))
    .where('orgId', '=', scope.orgId)
    .where('closed', '=', query.filter === 'closed')
    .orderBy(inReadingOrder('name'))
    .orderBy('id')
    .execute();
  const ids = cohorts.map(({ id }) => id);
  const [headcountOf, { tallyOfCohort, months }] = await Promise.all([
    countPeople(scope, ids),
    tallyCohorts(scope, ids),
  ]);
  const all = cohorts.map((cohort) => ({
    ...cohort,
    ...headcountOf(cohort.id),
    tally: tallyOfCohort(cohort.id),
  }));
  const found = all.filter(({ name }) => matchesSearch(name, query.search));
  const behind = all.filter(({ tally }) => tally.late > 0);
  return {
    items: sorted(found, query),
    total: found.length,
    overall: {
      ...headcountOf(null),
      cohorts: all.length,
      tally: sumOfTallies(all.map(({ tally }) => tally)),
    },
    months,
    mostLate: sorted(behind, { sort: 'late', order: 'desc' }).slice(0, mostLateShown),
  };
}
