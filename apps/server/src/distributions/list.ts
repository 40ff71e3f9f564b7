import {
  openStates,
  type Day,
  type DistributionListQuery,
  type DistributionRow,
  type Page,
} from '@tenon/domain';
import { sql } from 'kysely';
import { folded, matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';
import { isPresent } from '../monitoring/counting';

export function listDistributions(
  { db, orgId }: OrgScope,
  query: DistributionListQuery,
  today: Day,
): Promise<Page<DistributionRow>> {
  const counts = sql<DistributionRow['counts']>`(
    select json_build_object(
      'todo', count(*) filter (where state = 'todo'),
      'inProgress', count(*) filter (where state in ('inProgress', 'reopened')),
      'submitted', count(*) filter (where state = 'submitted'),
      'validated', count(*) filter (where state = 'validated'),
      'late', count(*) filter (where state = any(${openStates}) and activities.due_date < ${today}))
    from activities join enrollments on enrollments.id = enrollment_id
    where distribution_id = distributions.id and enrollments.cohort_id = distributions.cohort_id
      and not activities.withdrawn and ${isPresent(today)})`;
  const distributions = db
    .selectFrom('distributions')
    .innerJoin('templateVersions', (join) =>
      join.onRef('templateVersions.id', '=', 'templateId').onRef('version', '=', 'templateVersion'),
    )
    .select(['distributions.id', 'cohortId', 'templateId', 'templateVersion', 'dueDate', 'withdrawn'])
    .select(['stamp as rev', 'title', 'kind', 'place', counts.as('counts')])
    .where((row) =>
      row.and({ 'distributions.orgId': orgId, cohortId: query.cohortId, withdrawn: query.withdrawn }),
    )
    .where(matching(query.search, 'title'))
    .orderBy(query.sort === 'title' ? folded('title') : 'dueDate', query.order)
    .orderBy('dueDate')
    .orderBy('distributions.id');
  return pageOf(distributions, query);
}
