import type { DistributionListQuery, DistributionRow, Page } from '@tenon/domain';
import { inReadingOrder, matching, pageOf } from '../db/lists';
import { tallyDistributions } from '../monitoring/figures';
import type { DayScope } from '../monitoring/scope';
import { isItsVersion } from '../templates/versions';

export async function listDistributions(
  scope: DayScope,
  query: DistributionListQuery,
): Promise<Page<DistributionRow>> {
  const { db, orgId } = scope;
  const distributions = db
    .selectFrom('distributions')
    .innerJoin('templateVersions', (join) => join.on(isItsVersion))
    .select(['distributions.id', 'cohortId', 'templateId', 'templateVersion', 'dueDate', 'withdrawn'])
    .select(['stamp as rev', 'title', 'kind', 'place'])
    .where((row) =>
      row.and({ 'distributions.orgId': orgId, cohortId: query.cohortId, withdrawn: query.withdrawn }),
    )
    .where('replacedBy', 'is', null)
    .where(matching(query.search, 'title'))
    .orderBy(query.sort === 'title' ? inReadingOrder('title') : 'dueDate', query.order)
    .orderBy('dueDate')
    .orderBy('distributions.id');
  const { items, total } = await pageOf(distributions, query);
  const tallyOf = await tallyDistributions(
    scope,
    items.map(({ id }) => id),
  );
  return { items: items.map((item) => ({ ...item, tally: tallyOf(item.id) })), total };
}
