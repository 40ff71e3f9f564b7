import {
  activitySchema,
  cohortSchema,
  deletionRequestSchema,
  enrollmentSchema,
  highlightSchema,
  messageSchema,
  organizationSchema,
  ratingSchema,
  templateSchema,
  userSchema,
  type SyncResponse,
} from '@tenon/domain';
import type { Caller } from '../auth/access';
import { selectList } from '../db/columns';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';
import { frameworkSelectList } from '../frameworks/read';
import { lastSeen, type Cursor, type Mark, type Position } from './cursor';

const rowsPerPage = 4_000;
const lowestId = '00000000-0000-0000-0000-000000000000';

/** A booklet's `floor` is the stamp up to which the phone has it: zero when it has just become visible. */
const booklets = `
  select enrollments.id, enrollments.cohort_id, enrollments.stamp,
    case when memberships.stamp > asked.since then 0 else asked.since end as floor
  from asked
  join memberships on memberships.user_id = asked.user_id and active and memberships.stamp <= asked.ceiling
  join enrollments on enrollments.id = memberships.enrollment_id`;

/** What booklets refer to. It is small, and all of it comes with the first page. */
const context = {
  organization: `
    select ${selectList('organizations', organizationSchema)} from organizations
    where id = asked.org_id and stamp > asked.since`,
  enrollments: `
    select ${selectList('enrollments', enrollmentSchema)}
    from booklets join enrollments using (id) where booklets.stamp > floor`,
  cohorts: `
    select ${selectList('cohorts', cohortSchema)} from followed join cohorts using (id) where stamp > floor`,
  highlights: `
    select ${selectList('highlights', highlightSchema)}
    from followed join highlights on cohort_id = followed.id and stamp > floor where not removed`,
  templates: `select ${selectList('assigned', templateSchema)} from assigned`,
  frameworks: `
    select ${frameworkSelectList} from frameworks join (
      select id, min(floor) as floor from (
        select framework_id as id, case when stamp > floor then 0 else floor end as floor
        from followed join cohorts using (id)
        union all
        select unnest(framework_ids), case when stamp > floor then 0 else floor end
        from followed join distributions on cohort_id = followed.id
      ) as uses group by id
    ) as used using (id) where stamp > floor`,
  // Former tutors and referents come too, for their names on what they wrote, but without their address.
  users: `
    select ${selectList('users', userSchema.omit({ email: true }))},
      case when paired then email else '' end as email
    from users join (
      select id, bool_or(active) as paired, min(floor) as floor from (
        select asked.user_id as id, true as active, asked.since as floor
        union all
        select user_id, active, case when booklets.stamp > floor then 0 else floor end
        from booklets join memberships on enrollment_id = booklets.id
      ) as ties group by id
    ) as known using (id) where stamp > floor`,
  deletionRequests: `
    select ${selectList('deletion_requests', deletionRequestSchema)} from deletion_requests
    where user_id = asked.user_id and stamp > asked.since`,
  removed: `
    select 'enrollment' as entity, enrollment_id as id from memberships
    where user_id = asked.user_id and not active and stamp > asked.since and asked.since > 0
    union all
    select 'highlight', highlights.id from followed join highlights on cohort_id = followed.id
    where removed and stamp > floor and asked.since > 0
    union all
    select 'activity', activities.id from booklets join activities on enrollment_id = booklets.id
    where withdrawn and activities.stamp > floor and asked.since > 0`,
};

function entriesOf(table: string, schema: { shape: object }, condition = 'true'): string {
  return `
    select '${table}' as list, stamp, id, (select to_json(r) from (select ${selectList(table, schema)}) as r) as record
    from ${table}
    where enrollment_id = remaining.id and stamp > remaining.floor and stamp <= asked.ceiling and ${condition}
      and (enrollment_id, stamp, id) > (asked.after_enrollment, asked.after_stamp, asked.after_id)`;
}

const page = `
  select remaining.id as enrollment_id, entries.*
  from (select booklets.* from booklets, asked where id >= after_enrollment order by id) as remaining, asked,
  lateral (
    ${entriesOf('activities', activitySchema, 'not withdrawn')}
    union all ${entriesOf('ratings', ratingSchema)}
    union all ${entriesOf('messages', messageSchema)}
    offset 0
  ) as entries
  order by remaining.id, entries.stamp, entries.id limit ${rowsPerPage}`;

const contextLists = Object.entries(context).map(
  ([list, query]) =>
    `case when asked.first_page then (select json_agg(r) from (${query}) as r) end as "${list}"`,
);
const pagedLists = ['activities', 'ratings', 'messages'].map(
  (list) => `(select json_agg(record) from page where list = '${list}') as ${list}`,
);

type Lists = Required<Omit<SyncResponse, 'cursor' | 'more' | 'reset' | 'progress' | 'organization'>> & {
  organization: NonNullable<SyncResponse['organization']>[];
};

export type PulledPage = { [List in keyof Lists]: Lists[List] | null } & {
  latest: Mark;
  cursorKnown: boolean;
  /** Where a full page stopped, and the share of the booklets that are behind it. */
  stop: { position: Position; progress: number } | null;
};

// One statement, and so one snapshot of the rows and the counter.
const pullPage = prepared<PulledPage>(
  'pullPage',
  `with asked as not materialized (
     select $1::uuid as user_id, $2::uuid as org_id, $3::bigint as since, $4::bigint as ceiling,
       $5::boolean as first_page, $6::uuid as after_enrollment, $7::bigint as after_stamp, $8::uuid as after_id
   ),
   booklets as materialized (${booklets}),
   followed as materialized (select cohort_id as id, min(floor) as floor from booklets group by cohort_id),
   assigned as (
     select * from template_versions where (id, version) in (
       select template_id, template_version
       from followed join distributions on cohort_id = followed.id and stamp > floor
     )
   ),
   page as materialized (${page})
   select
     (select json_build_object('value', value, 'tag', tag) from sync_counters where org_id = asked.org_id) as latest,
     exists (select from sync_tags where org_id = asked.org_id and value = $9 and tag = $10) as cursor_known,
     (select json_build_object(
        'position', json_build_object('enrollmentId', enrollment_id, 'stamp', stamp, 'id', id),
        'progress', (select avg((booklets.id < last.enrollment_id)::int) from booklets))
      from (
        select enrollment_id, stamp, id from page order by enrollment_id, stamp, id offset ${rowsPerPage - 1}
      ) as last) as stop,
     ${[...contextLists, ...pagedLists].join(',\n')}
   from asked`,
);

export async function readPage(db: Db, caller: Caller, cursor: Cursor | undefined): Promise<PulledPage> {
  const { upTo, paging } = cursor ?? { upTo: { value: 0, tag: lowestId } };
  const [since, ceiling] = paging ? [paging.since, upTo.value] : [upTo.value, Number.MAX_SAFE_INTEGER];
  const after = paging?.after ?? { enrollmentId: lowestId, stamp: 0, id: lowestId };
  const position = [after.enrollmentId, after.stamp, after.id];
  const seen = cursor ? lastSeen(cursor) : upTo;
  const rows = await pullPage(
    db,
    caller.userId,
    caller.orgId,
    since,
    ceiling,
    !paging,
    ...position,
    seen.value,
    seen.tag,
  );
  return rows[0]!;
}
