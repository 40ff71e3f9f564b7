import { activitySchema, messageSchema, ratingSchema, type SyncResponse } from '@tenon/domain';
import { selectList } from '../db/columns';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';
import type { Position } from './cursor';

const schemas = { activities: activitySchema, ratings: ratingSchema, messages: messageSchema };

/** The lists that fill booklets, each named as its table is. They are what a pull divides into pages. */
type EntryList = keyof typeof schemas;
export const entryLists = Object.keys(schemas) as EntryList[];

/** Where a page's rows of one list are: in these booklets, above each one's floor. */
export interface EntryRange {
  list: EntryList;
  count: number;
  enrollmentIds: string[];
  floors: number[];
}

export function shownIn(list: EntryList): string {
  return list === 'activities' ? 'not withdrawn' : 'true';
}

const readers = new Map(
  entryLists.map((list) => [
    list,
    prepared(
      `pull ${list}`,
      `select ${selectList(list, schemas[list])}
       from unnest($enrollmentIds::uuid[], $floors::bigint[]) as booklet (enrollment_id, floor) join ${list} using (enrollment_id)
       where stamp > floor and stamp <= $ceiling and ${shownIn(list)}
         and (enrollment_id, stamp, id) > ($afterEnrollment, $afterStamp, $afterId) and (enrollment_id, stamp, id) <= ($lastEnrollment, $lastStamp, $lastId)`,
    ),
  ]),
);

export function valuesOf(
  bound: 'after' | 'last',
  { enrollmentId, stamp, id }: Position,
): Record<string, unknown> {
  return { [`${bound}Enrollment`]: enrollmentId, [`${bound}Stamp`]: stamp, [`${bound}Id`]: id };
}

/**
 * Reads the rows that an outline counted. Every write raises a row's stamp, so what is still under the ceiling
 * is exactly as the outline's snapshot had it. A row that has moved above it leaves the page `incomplete`.
 */
export async function readEntries(
  db: Db,
  ranges: EntryRange[],
  { ceiling, after, last }: { ceiling: number; after: Position; last: Position },
): Promise<Pick<SyncResponse, EntryList> & { incomplete: boolean }> {
  const bounds = { ceiling, ...valuesOf('after', after), ...valuesOf('last', last) };
  const lists = await Promise.all(
    ranges.map(({ list, enrollmentIds, floors }) =>
      readers.get(list)!(db.withoutPlugins(), { enrollmentIds, floors, ...bounds }),
    ),
  );
  return {
    ...Object.fromEntries(
      ranges.flatMap(({ list }, index) => (lists[index]!.length > 0 ? [[list, lists[index]]] : [])),
    ),
    incomplete: ranges.some(({ count }, index) => lists[index]!.length < count),
  };
}
