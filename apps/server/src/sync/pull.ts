import { activityAsSeenBy, type Activity, type SyncResponse } from '@tenon/domain';
import type { Caller } from '../auth/access';
import { withSupportUrl } from '../organizations/read';
import type { Services } from '../services';
import { loadTemplates } from '../templates/versions';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';
import { readPage } from './pullQuery';

const lastSyncPrecisionMs = 10 * 60_000;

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
  const { latest, cursorKnown, stop, organization, activities, ...lists } = await readPage(
    services.db,
    caller,
    cursor,
  );
  if (cursor && !cursorKnown) return pullFrom(services, caller, undefined, true);

  const upTo = cursor?.paging ? cursor.upTo : latest;
  const since = cursor?.paging?.since ?? cursor?.upTo.value ?? 0;
  const wrote = cursor?.paging && cursor.wrote;
  return {
    cursor: encodeCursor({ upTo, paging: stop ? { since, after: stop.position } : undefined, wrote }),
    // What changed between the pages is still to come.
    more: stop !== null || upTo.value < latest.value,
    reset,
    progress: stop?.progress,
    organization: organization?.map((record) => withSupportUrl(services, record))[0],
    activities: activities ? await withoutPrivateAnswers(services, caller, activities) : undefined,
    ...Object.fromEntries(Object.entries(lists).filter(([, records]) => records !== null)),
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
