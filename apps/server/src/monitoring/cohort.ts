import {
  completionIn,
  sumOfTallies,
  type Cohort,
  type CohortReport,
  type DistributionFigures,
} from '@tenon/domain';
import { isItsVersion } from '../templates/versions';
import { countPeople, tallyDistributions } from './figures';
import { countByFilter } from './grid';
import type { DayScope } from './scope';

/** By due date. A withdrawn distribution stays for as long as some of its activities count. */
export async function readDistributionFigures(
  scope: DayScope,
  cohortId: string,
): Promise<DistributionFigures[]> {
  const distributions = await scope.db
    .selectFrom('distributions')
    .innerJoin('templateVersions', (join) => join.on(isItsVersion))
    .select(['distributions.id', 'title', 'kind', 'place', 'dueDate', 'withdrawn'])
    .where('cohortId', '=', cohortId)
    .orderBy('dueDate')
    .orderBy('title')
    .orderBy('distributions.id')
    .execute();
  const tallyOf = await tallyDistributions(
    scope,
    distributions.map(({ id }) => id),
  );
  return distributions
    .map((distribution) => ({ ...distribution, tally: tallyOf(distribution.id) }))
    .filter(({ withdrawn, tally }) => !withdrawn || completionIn(tally).total > 0);
}

export async function readCohortReport(scope: DayScope, cohort: Cohort): Promise<CohortReport> {
  const [headcountOf, filters, distributions] = await Promise.all([
    countPeople(scope, [cohort.id]),
    countByFilter(scope, cohort.id),
    readDistributionFigures(scope, cohort.id),
  ]);
  const tally = sumOfTallies(distributions.map((distribution) => distribution.tally));
  return { ...cohort, ...headcountOf(cohort.id), today: scope.today, tally, filters, distributions };
}
