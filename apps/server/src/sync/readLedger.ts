import {
  activitySchema,
  messageSchema,
  ratingSchema,
  receiptKey,
  type Activity,
  type Author,
  type CheckedChange,
  type Ledger,
  type Message,
  type Rating,
} from '@tenon/domain';
import { selectList } from '../db/columns';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { notErased } from '../deletion/notErased';
import { loadTemplates } from '../templates/versions';
import { lastSeen, type Cursor } from './cursor';
import type { SyncedWrite } from './writeSynced';

/** The most changes that one transaction settles, which leaves each stamp its own range of sequence numbers. */
export const changesPerCommit = 2_000;

/** The changes of one request. */
export interface Delivery {
  author: Author;
  changes: CheckedChange[];
  cursor?: Cursor;
}

interface LedgerRows {
  activities: Activity[];
  ratings: Rating[];
  messages: Message[];
  receipts: Tables['receipts'][];
  members: { enrollmentId: string; userIds: string[] }[];
  skills: { id: string }[];
  photos: { id: string; activityId: string }[];
  marks: { tag: string }[];
}

const queries: Record<keyof LedgerRows, string> = {
  activities: `select ${selectList('named', activitySchema)} from named`,
  ratings: `select ${selectList('ratings', ratingSchema)} from ratings where id = any($3)`,
  messages: `select ${selectList('messages', messageSchema)} from messages where id = any($4)`,
  receipts: `
    select user_id as "userId", client_id as "clientId", status
    from unnest($5::uuid[], $6::text[]) as sent (user_id, client_id) join receipts using (user_id, client_id)`,
  members: `
    select enrollment_id as "enrollmentId", array_agg(user_id) as "userIds" from memberships
    where active and enrollment_id = any($7::uuid[] || array(select enrollment_id from named)) and ${notErased}
    group by enrollment_id`,
  skills: `select id from skills where id = any($8) and org_id = $1`,
  photos: `select id, activity_id as "activityId" from files where activity_id = any($2)`,
  marks: `select tag from sync_tags where org_id = $1 and value = any($9)`,
};

const readRows = prepared<LedgerRows>(
  'readLedger',
  `with named as (select * from activities where id = any($2) and org_id = $1)
   select ${Object.entries(queries)
     .map(([name, query]) => `(select coalesce(json_agg(r), '[]') from (${query}) as r) as ${name}`)
     .join(',\n')}`,
);

function idsNamedBy(deliveries: Delivery[]): string[][] {
  const activityIds = new Set<string>();
  const entryIds = { rating: [] as string[], message: [] as string[] };
  const enrollmentIds = new Set<string>();
  const skillIds = new Set<string>();
  const userIds: string[] = [];
  const clientIds: string[] = [];
  for (const { author, changes } of deliveries) {
    for (const change of changes) {
      userIds.push(author.userId);
      clientIds.push(change.clientId);
      if (change.entity === 'activity') activityIds.add(change.recordId);
      if (change.entity === 'rating' || change.entity === 'message') {
        entryIds[change.entity].push(change.recordId);
        enrollmentIds.add(change.payload.enrollmentId);
      }
      if (change.entity === 'rating') {
        skillIds.add(change.payload.skillId);
        if (change.payload.activityId) activityIds.add(change.payload.activityId);
      }
    }
  }
  return [
    [...activityIds],
    entryIds.rating,
    entryIds.message,
    userIds,
    clientIds,
    [...enrollmentIds],
    [...skillIds],
  ];
}

/** Reads, in one statement, all that the rules need in order to settle these deliveries. */
export async function readLedger(
  { db, orgId, stamp }: SyncedWrite,
  deliveries: Delivery[],
  at: string,
): Promise<Ledger & { membersOf(enrollmentId: string): string[]; knows(cursor: Cursor): boolean }> {
  const seen = deliveries.flatMap(({ cursor }) => (cursor ? lastSeen(cursor).value : []));
  const rows = (await readRows(db, orgId, ...idsNamedBy(deliveries), seen))[0]!;
  const members = new Map(rows.members.map(({ enrollmentId, userIds }) => [enrollmentId, userIds]));
  const membersOf = (enrollmentId: string): string[] => members.get(enrollmentId) ?? [];
  const skillIds = new Set(rows.skills.map(({ id }) => id));
  const photos = new Map(rows.photos.map(({ id, activityId }) => [id, activityId]));
  let sequence = stamp * changesPerCommit;
  return {
    activities: new Map(rows.activities.map((activity) => [activity.id, activity])),
    entries: new Map([...rows.ratings, ...rows.messages].map((entry) => [entry.id, entry])),
    receipts: new Map(
      rows.receipts.map(({ userId, clientId, status }) => [receiptKey(userId, clientId), status]),
    ),
    templateOf: await loadTemplates(db, rows.activities),
    membersOf,
    knows: (cursor) => rows.marks.some(({ tag }) => tag === lastSeen(cursor).tag),
    isMember: (userId, enrollmentId) => membersOf(enrollmentId).includes(userId),
    hasSkill: (skillId) => skillIds.has(skillId),
    hasPhoto: (activityId, fileId) => photos.get(fileId) === activityId,
    nextArrival: () => ({ at, sequence: sequence++ }),
  };
}
