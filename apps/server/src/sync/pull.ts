import { activityAsSeenBy, readsEveryForm, type Activity } from '@tenon/domain';
import type { Caller } from '../auth/access';
import { withSupportUrl } from '../organizations/read';
import type { Services } from '../services';
import { loadTemplates } from '../templates/versions';
import { decodeCursor, encodeCursor, lastSeen, type Cursor, type Position } from './cursor';
import { readEntries, rowsIn } from './pullEntries';
import { readOutline, rowsPerPage } from './pullOutline';
import type { Page } from './sendPage';

const lastSyncPrecisionMs = 10 * 60_000;
const beginning: Position = { enrollmentId: '00000000-0000-0000-0000-000000000000', stamp: 0 };

/** The next page of what has changed for a user, or has become visible to them, since a cursor. */
export async function pull(services: Services, caller: Caller, since: string): Promise<Page> {
  await noteSync(services, caller);
  const cursor = decodeCursor(since);
  if (cursor && !cursor.paging && !cursor.wrote && cursor.upTo.tag === caller.latestTag) {
    return { head: { cursor: since, more: false, reset: false }, entries: {} };
  }
  return pullFrom(services, caller, cursor, since !== '' && !cursor);
}

async function pullFrom(
  services: Services,
  caller: Caller,
  cursor: Cursor | undefined,
  reset: boolean,
): Promise<Page> {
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
  const entries = await readEntries(db, ranges);
  if (!entries) {
    // A write came between the two reads. It is too rare to make every pull pay for a transaction.
    const snapshot = db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute((trx) => pullFrom({ ...services, db: trx }, caller, cursor, reset));
  }

  const full = rowsIn(ranges) >= rowsPerPage;
  const { progress, ...stop } = last ?? { ...after, progress: 0 };
  const head = {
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
  };
  if (entries.activities)
    entries.activities = await withoutPrivateAnswers(services, caller, entries.activities);
  return { head, entries };
}

async function withoutPrivateAnswers(
  { db }: Services,
  { role }: Caller,
  written: string[],
): Promise<string[]> {
  if (readsEveryForm(role)) return written;
  const activities = JSON.parse(`[${written.join()}]`) as Activity[];
  const templateOf = await loadTemplates(db, activities);
  const seen = activities.map((activity) => activityAsSeenBy(role, templateOf(activity), activity));
  return [JSON.stringify(seen).slice(1, -1)];
}

async function noteSync({ db, now }: Services, { userId, lastSyncAt }: Caller): Promise<void> {
  if (lastSyncAt && now().getTime() - Date.parse(lastSyncAt) < lastSyncPrecisionMs) return;
  await db.updateTable('users').set({ lastSyncAt: now().toISOString() }).where('id', '=', userId).execute();
}
