import {
  highlightSchema,
  type AdminHighlight,
  type CohortCalendar,
  type Highlight,
  type HighlightListQuery,
  type Page,
} from '@tenon/domain';
import { sql } from 'kysely';
import { fieldsOf } from '../db/columns';
import { matching, pageOf } from '../db/lists';
import { findOwned, type OrgScope } from '../db/owned';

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

export async function readCalendar(scope: OrgScope, cohortId: string): Promise<CohortCalendar> {
  await findOwned(scope, 'cohorts', cohortId);
  const last = await scope.db
    .selectFrom('cohortRhythms')
    .select('rhythm')
    .where('cohortId', '=', cohortId)
    .executeTakeFirst();
  return { ...(await readHighlights(scope, cohortId)), rhythm: last?.rhythm ?? null };
}
