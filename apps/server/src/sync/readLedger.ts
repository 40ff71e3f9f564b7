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
  brief?: boolean;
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
  ratings: `select ${selectList('ratings', ratingSchema)} from ratings where id = any($ratingIds)`,
  messages: `select ${selectList('messages', messageSchema)} from messages where id = any($messageIds)`,
  receipts: `
    select user_id as "userId", client_id as "clientId", status
    from unnest($userIds::uuid[], $clientIds::text[]) as sent (user_id, client_id) join receipts using (user_id, client_id)`,
  members: `
    select enrollment_id as "enrollmentId", array_agg(user_id) as "userIds" from memberships
    where active and enrollment_id = any($enrollmentIds::uuid[] || array(select enrollment_id from named)) and ${notErased}
    group by enrollment_id`,
  skills: `select id from skills where id = any($skillIds) and org_id = $orgId`,
  photos: `select id, activity_id as "activityId" from files where activity_id = any($activityIds)`,
  marks: `select tag from sync_tags where org_id = $orgId and value = any($seen)`,
};

const readRows = prepared<LedgerRows>(
  'readLedger',
  `with named as (select * from activities where id = any($activityIds) and org_id = $orgId)
   select ${Object.entries(queries)
     .map(([name, query]) => `(select coalesce(json_agg(r), '[]') from (${query}) as r) as ${name}`)
     .join(',\n')}`,
);

function idsNamedBy(deliveries: Delivery[]): Record<string, string[]> {
  const changes = deliveries.flatMap((delivery) => delivery.changes);
  const actions = changes.filter((change) => change.entity === 'activity');
  const ratings = changes.filter((change) => change.entity === 'rating');
  const messages = changes.filter((change) => change.entity === 'message');
  const ratedIn = ratings.flatMap(({ payload }) => payload.activityId ?? []);
  return {
    userIds: deliveries.flatMap((delivery) => delivery.changes.map(() => delivery.author.userId)),
    clientIds: changes.map(({ clientId }) => clientId),
    activityIds: [...new Set([...actions.map(({ recordId }) => recordId), ...ratedIn])],
    ratingIds: ratings.map(({ recordId }) => recordId),
    messageIds: messages.map(({ recordId }) => recordId),
    enrollmentIds: [...new Set([...ratings, ...messages].map(({ payload }) => payload.enrollmentId))],
    skillIds: [...new Set(ratings.map(({ payload }) => payload.skillId))],
  };
}

/** Reads, in one statement, all that the rules need in order to settle these deliveries. */
export async function readLedger(
  { db, orgId, stamp }: SyncedWrite,
  deliveries: Delivery[],
  at: string,
): Promise<Ledger & { membersOf(enrollmentId: string): string[]; knows(cursor: Cursor): boolean }> {
  const seen = deliveries.flatMap(({ cursor }) => (cursor ? lastSeen(cursor).value : []));
  const rows = (await readRows(db, { orgId, seen, ...idsNamedBy(deliveries) }))[0]!;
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
