import { cohortSchema, type CohortListQuery, type CohortRow, type Page } from '@tenon/domain';
import { sql } from 'kysely';
import { fieldsOf } from '../db/columns';
import { inReadingOrder, matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';

export function listCohorts({ db, orgId }: OrgScope, query: CohortListQuery): Promise<Page<CohortRow>> {
  const cohorts = db
    .selectFrom('cohorts')
    .select([
      ...fieldsOf(cohortSchema),
      'stamp as rev',
      sql<string | null>`(select title from frameworks where id = framework_id)`.as('frameworkTitle'),
      sql<number>`(select count(*) from enrollments where cohort_id = cohorts.id)`.as('apprenticeCount'),
      sql<number>`(select count(*) from distributions where cohort_id = cohorts.id and not withdrawn)`.as(
        'distributionCount',
      ),
    ])
    .where((row) => row.and({ orgId, closed: query.closed }))
    .where(matching(query.search, 'name'))
    .orderBy(query.sort === 'name' ? inReadingOrder('name') : query.sort, query.order)
    .orderBy('id');
  return pageOf(cohorts, query);
}
