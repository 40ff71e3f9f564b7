import type { ListQuery, Page } from '@tenon/domain';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

/** Text without case or accents, to search and sort by. */
export function folded(column: string): RawBuilder<string> {
  return sql`fold(${sql.ref(column)})`;
}

/** To sort titles by: their numbers are padded, so that "Year 2" comes before "Year 10". */
export function inReadingOrder(column: string): RawBuilder<string> {
  return sql`regexp_replace(regexp_replace(${folded(column)}, '\\d+', '00000\\&', 'g'), '0*(\\d{6,})', '\\1', 'g')`;
}

/** True when every word of the search, whatever its case and accents, is in a text that is already folded. */
export function holdingWords(foldedText: RawBuilder<unknown>, search: string): RawBuilder<SqlBool> {
  // As patterns, which a trigram index can serve.
  const conditions = (search.match(/\S+/g) ?? []).map(
    (word) => sql`${foldedText} like '%' || regexp_replace(fold(${word}), '[%_\\\\]', '\\\\\\&', 'g') || '%'`,
  );
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** The same, for words in any of these columns. */
export function matching(search: string, ...columns: string[]): RawBuilder<SqlBool> {
  return holdingWords(sql`fold(concat_ws(' ', ${sql.join(columns.map(sql.ref))}))`, search);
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
