import type { Organization, SyncResponse } from '@tenon/domain';
import type { Caller } from '../auth/access';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';
import type { Mark, Position } from './cursor';
import { contextQueries } from './pullContext';
import { entryLists, shownIn, type EntryRange } from './pullEntries';

/** A page runs over this rather than split what one write did to one booklet. */
export const rowsPerPage = 4_000;

/** A booklet's `floor` is the stamp up to which the phone has it: zero when it has just become visible. */
const booklets = `
  select enrollments.id, enrollments.cohort_id, enrollments.stamp,
    case when memberships.stamp > asked.since then 0 else asked.since end as floor
  from asked
  join memberships on memberships.user_id = asked.user_id and active and memberships.stamp <= asked.ceiling
  join enrollments on enrollments.id = memberships.enrollment_id`;

const entries = entryLists.map(
  (list) => `
    select '${list}' as list, stamp from ${list}
    where enrollment_id = remaining.id and stamp > remaining.floor and stamp <= asked.ceiling and ${shownIn(list)}`,
);

const page = `
  select remaining.id as enrollment_id, remaining.floor, entries.*
  from (
    select id, case when id = after_enrollment then greatest(floor, after_stamp) else floor end as floor
    from booklets, asked where id >= after_enrollment order by id
  ) as remaining, asked, lateral (${entries.join(' union all ')} offset 0) as entries
  order by remaining.id, entries.stamp fetch first ${rowsPerPage} rows with ties`;

const contextLists = Object.entries(contextQueries).map(
  ([list, query]) =>
    `case when asked.first_page then (select json_agg(r) from (${query}) as r) end as "${list}"`,
);

type ContextList = Exclude<keyof typeof contextQueries, 'organization'>;

type Outline = { [List in ContextList]: SyncResponse[List] | null } & {
  organization: [Organization] | null;
  latest: Mark;
  cursorKnown: boolean;
  ranges: EntryRange[];
  /** Where the page ends, and the share of the booklets that come before it. */
  last: (Position & { progress: number }) | null;
};

const outline = prepared<Outline>(
  'pullOutline',
  `with asked as not materialized (
     select $userId::uuid as user_id, $orgId::uuid as org_id, $since::bigint as since, $ceiling::bigint as ceiling,
       $firstPage::boolean as first_page, $afterEnrollment::uuid as after_enrollment, $afterStamp::bigint as after_stamp
   ),
   booklets as materialized (${booklets}),
   followed as materialized (select cohort_id as id, min(floor) as floor from booklets group by cohort_id),
   parts as materialized (
     select list, enrollment_id, floor, max(stamp) as top, count(*) from (${page}) as page group by 1, 2, 3
   )
   select
     (select json_build_object('value', value, 'tag', tag) from sync_counters where org_id = asked.org_id) as latest,
     exists (select from sync_tags where org_id = asked.org_id and value = $seenValue and tag = $seenTag) as cursor_known,
     (select coalesce(json_agg(r), '[]') from (
        select list, sum(count) as count, array_agg(enrollment_id) as "enrollmentIds", array_agg(floor) as floors,
          array_agg(top) as tops
        from parts group by list
      ) as r) as ranges,
     (select json_build_object('enrollmentId', enrollment_id, 'stamp', top,
        'progress', (select avg((booklets.id < last.enrollment_id)::int) from booklets))
      from (select * from parts order by enrollment_id desc, top desc limit 1) as last) as last,
     ${contextLists.join(',\n')}
   from asked`,
);

interface Asked {
  since: number;
  ceiling: number;
  firstPage: boolean;
  after: Position;
  seen: Mark | undefined;
}

/** The counter, the context and which rows make the next page, in one statement and so in one snapshot. */
export async function readOutline(
  db: Db,
  { userId, orgId }: Caller,
  { since, ceiling, firstPage, after, seen }: Asked,
): Promise<Outline> {
  const [row] = await outline(db, {
    userId,
    orgId,
    since,
    ceiling,
    firstPage,
    seenValue: seen?.value,
    seenTag: seen?.tag,
    afterEnrollment: after.enrollmentId,
    afterStamp: after.stamp,
  });
  return row!;
}
