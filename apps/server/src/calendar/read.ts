import {
  highlightSchema,
  type AdminHighlight,
  type CohortCalendar,
  type Day,
  type Highlight,
  type HighlightListQuery,
  type Page,
  type PlannedDue,
} from '@tenon/domain';
import { sql } from 'kysely';
import { fieldsOf } from '../db/columns';
import { matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';

export function listHighlights(
  { db, orgId }: OrgScope,
  query: HighlightListQuery,
): Promise<Page<AdminHighlight>> {
  const highlights = db
    .selectFrom('highlights')
    .select([...fieldsOf(highlightSchema), 'stamp as rev'])
    .where('orgId', '=', orgId)
    .where('removed', '=', false)
    .where(matching(query.search, 'title'))
    .orderBy('start', query.order)
    .orderBy('id');
  return pageOf(query.cohortId ? highlights.where('cohortId', '=', query.cohortId) : highlights, query);
}

/** A cohort's highlights, with the stamp of the last change to any of them. */
export async function readHighlights(
  { db, orgId }: OrgScope,
  cohortId: string,
): Promise<{ highlights: Highlight[]; rev: number }> {
  const own = db.selectFrom('highlights').where('orgId', '=', orgId).where('cohortId', '=', cohortId);
  // In this order, a write between the two reads makes `rev` too old and never too new.
  const { rev } = await own.select(sql<number>`coalesce(max(stamp), 0)`.as('rev')).executeTakeFirstOrThrow();
  const highlights = await own
    .select(fieldsOf(highlightSchema))
    .where('removed', '=', false)
    .orderBy('start')
    .orderBy('id')
    .execute();
  return { highlights, rev };
}

function readDues({ db, orgId }: OrgScope, cohortId: string, today: Day): Promise<PlannedDue[]> {
  const standings = sql<PlannedDue['standings']>`(
    select coalesce(jsonb_agg(distinct jsonb_build_object('state', state, 'dueDate', activities.due_date)), '[]')
    from activities join enrollments on enrollments.id = enrollment_id
    where distribution_id = distributions.id and not activities.withdrawn
      and (ended_on is null or ended_on >= ${today})
  )`;
  return db
    .selectFrom('distributions')
    .innerJoin('templateVersions', (join) =>
      join.onRef('templateVersions.id', '=', 'templateId').onRef('version', '=', 'templateVersion'),
    )
    .select(['distributions.id', 'title', 'dueDate', 'distributions.stamp as rev', standings.as('standings')])
    .where('distributions.orgId', '=', orgId)
    .where('cohortId', '=', cohortId)
    .where('withdrawn', '=', false)
    .orderBy('dueDate')
    .orderBy('distributions.id')
    .execute();
}

export async function readCalendar(scope: OrgScope, cohortId: string, today: Day): Promise<CohortCalendar> {
  return { ...(await readHighlights(scope, cohortId)), dues: await readDues(scope, cohortId, today) };
}
