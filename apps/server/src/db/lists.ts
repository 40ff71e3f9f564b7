import type { ListQuery, Page } from '@tenon/domain';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

/** Text without case or accents, to search and sort by. */
export function folded(column: string): RawBuilder<string> {
  return sql`fold(${sql.ref(column)})`;
}

/** True when every word of the search is in one of the columns, whatever its case and accents. */
export function matching(search: string, ...columns: string[]): RawBuilder<SqlBool> {
  const text = sql`fold(concat_ws(' ', ${sql.join(columns.map(sql.ref))}))`;
  const conditions = (search.match(/\S+/g) ?? []).map((word) => sql`strpos(${text}, fold(${word})) > 0`);
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** Runs an ordered query for one page, and counts all that it would give. */
export async function pageOf<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { page, pageSize }: Pick<ListQuery, 'page' | 'pageSize'>,
): Promise<Page<Row>> {
  const counting = query
    .clearSelect()
    .clearOrderBy()
    .select(sql<number>`count(*)`.as('total'));
  const [items, { total }] = await Promise.all([
    query
      .limit(pageSize)
      .offset((page - 1) * pageSize)
      .execute(),
    counting.$castTo<{ total: number }>().executeTakeFirstOrThrow(),
  ]);
  return { items, total };
}
