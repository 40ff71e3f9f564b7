import type { FrameworkListQuery, FrameworkSummary, Page } from '@tenon/domain';
import { sql } from 'kysely';
import { inReadingOrder, matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';

export function listFrameworks(
  { db, orgId }: OrgScope,
  query: FrameworkListQuery,
): Promise<Page<FrameworkSummary>> {
  const frameworks = db
    .selectFrom('frameworks')
    .select(['id', 'orgId', 'title', 'stamp as rev'])
    .select([
      sql<number>`(select count(*) from skill_blocks where framework_id = frameworks.id and not archived)`.as(
        'blockCount',
      ),
      sql<number>`(select count(*) from skills where framework_id = frameworks.id and not archived)`.as(
        'skillCount',
      ),
      sql<number>`(select count(*) from cohorts where org_id = ${orgId} and framework_id = frameworks.id)`.as(
        'cohortCount',
      ),
    ])
    .where('orgId', '=', orgId)
    .where(matching(query.search, 'title'))
    .orderBy(query.sort === 'title' ? inReadingOrder('title') : query.sort, query.order)
    .orderBy('id');
  return pageOf(frameworks, query);
}
