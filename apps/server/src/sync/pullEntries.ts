import { activitySchema, messageSchema, ratingSchema } from '@tenon/domain';
import { selectList } from '../db/columns';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';

const schemas = { activities: activitySchema, ratings: ratingSchema, messages: messageSchema };

/** The lists that fill booklets, each named as its table is. They are what a pull divides into pages. */
type EntryList = keyof typeof schemas;
export const entryLists = Object.keys(schemas) as EntryList[];

/** Where a page's rows of one list are: in these booklets, above each one's floor and up to its top. */
export interface EntryRange {
  list: EntryList;
  count: number;
  enrollmentIds: string[];
  floors: number[];
  tops: number[];
}

/**
 * For each list and booklet, the records as JSON with commas between them. PostgreSQL writes the three lists
 * side by side, which spares Node's one thread.
 */
export type WrittenEntries = Partial<Record<EntryList, string[]>>;

export function shownIn(list: EntryList): string {
  return list === 'activities' ? 'not withdrawn' : 'true';
}

const readers = new Map(
  entryLists.map((list) => [
    list,
    prepared<{ count: number; json: string }>(
      `pull ${list}`,
      `select written.*
       from unnest($enrollmentIds::uuid[], $floors::bigint[], $tops::bigint[]) as booklet (id, floor, top), lateral (
         select count(*), string_agg(row_to_json(r)::text, ',') as json from (
           select ${selectList(list, schemas[list])} from ${list}
           where enrollment_id = booklet.id and stamp > floor and stamp <= top and ${shownIn(list)}
         ) as r
       ) as written`,
    ),
  ]),
);

/**
 * Reads the rows that an outline counted. Every write raises a row's stamp, so what is still in its range
 * is exactly as the outline's snapshot had it. If a row has moved above it, this gives nothing.
 */
export async function readEntries(db: Db, ranges: EntryRange[]): Promise<WrittenEntries | undefined> {
  const lists = await Promise.all(ranges.map(({ list, ...range }) => readers.get(list)!(db, range)));
  if (rowsIn(lists.flat()) < rowsIn(ranges)) return undefined;
  return Object.fromEntries(ranges.map(({ list }, index) => [list, lists[index]!.map(({ json }) => json)]));
}

export function rowsIn(parts: { count: number }[]): number {
  return parts.reduce((rows, { count }) => rows + count, 0);
}
