import { activityAsSeenBy, type Activity, type SyncResponse } from '@tenon/domain';
import type { Caller } from '../auth/access';
import { withSupportUrl } from '../organizations/read';
import type { Services } from '../services';
import { loadTemplates } from '../templates/versions';
import { decodeCursor, encodeCursor, lastSeen, type Cursor, type Position } from './cursor';
import { readEntries } from './pullEntries';
import { readOutline, rowsPerPage } from './pullOutline';

const lastSyncPrecisionMs = 10 * 60_000;
const lowestId = '00000000-0000-0000-0000-000000000000';
const beginning: Position = { enrollmentId: lowestId, stamp: 0, id: lowestId };

/** The next page of what has changed for a user, or has become visible to them, since a cursor. */
export async function pull(services: Services, caller: Caller, since: string): Promise<SyncResponse> {
  await noteSync(services, caller);
  const cursor = decodeCursor(since);
  if (cursor && !cursor.paging && !cursor.wrote && cursor.upTo.tag === caller.latestTag) {
    return { cursor: since, more: false, reset: false };
  }
  return pullFrom(services, caller, cursor, since !== '' && !cursor);
}

async function pullFrom(
  services: Services,
  caller: Caller,
  cursor: Cursor | undefined,
  reset: boolean,
): Promise<SyncResponse> {
  const { db } = services;
  const { since, after } = cursor?.paging ?? { since: cursor?.upTo.value ?? 0, after: beginning };
  const { latest, cursorKnown, ranges, last, organization, ...context } = await readOutline(db, caller, {
    since,
    after,
    ceiling: cursor?.paging ? cursor.upTo.value : Number.MAX_SAFE_INTEGER,
    firstPage: !cursor?.paging,
    seen: cursor && lastSeen(cursor),
  });
  if (cursor && !cursorKnown) return pullFrom(services, caller, undefined, true);

  const upTo = cursor?.paging ? cursor.upTo : latest;
  const { incomplete, activities, ...entries } = await readEntries(db, ranges, {
    ceiling: upTo.value,
    after,
    last: last ?? after,
  });
  if (incomplete) {
    // A write came between the two reads. It is too rare to make every pull pay for a transaction.
    const snapshot = db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute((trx) => pullFrom({ ...services, db: trx }, caller, cursor, reset));
  }

  const full = ranges.reduce((rows, { count }) => rows + count, 0) === rowsPerPage;
  const { progress, ...stop } = last ?? { ...after, progress: 0 };
  return {
    cursor: encodeCursor({
      upTo,
      paging: full ? { since, after: stop } : undefined,
      wrote: cursor?.paging && cursor.wrote,
    }),
    // What changed while the pages were being read is still to come.
    more: full || upTo.value < latest.value,
    reset,
    progress: full ? progress : undefined,
    organization: organization ? withSupportUrl(services, organization[0]) : undefined,
    ...Object.fromEntries(Object.entries(context).filter(([, records]) => records !== null)),
    activities: activities && (await withoutPrivateAnswers(services, caller, activities)),
    ...entries,
  };
}

async function withoutPrivateAnswers(
  { db }: Services,
  { role }: Caller,
  activities: Activity[],
): Promise<Activity[]> {
  const templateOf = await loadTemplates(db, activities);
  return activities.map((activity) => activityAsSeenBy(role, templateOf(activity), activity));
}

async function noteSync({ db, now }: Services, { userId, lastSyncAt }: Caller): Promise<void> {
  if (lastSyncAt && now().getTime() - Date.parse(lastSyncAt) < lastSyncPrecisionMs) return;
  await db.updateTable('users').set({ lastSyncAt: now().toISOString() }).where('id', '=', userId).execute();
}
