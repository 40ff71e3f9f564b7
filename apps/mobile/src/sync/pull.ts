import { syncResponseSchema, type SyncResponse } from '@tenon/domain';
import { cacheReplaced } from '../redux/cache';
import { syncStatusChanged } from '../redux/syncStatus';
import { absorbPage } from './cache/absorb';
import type { Cache } from './cache/cache';
import type { Workspace } from './workspace';

// This much tells our reply from a Wi-Fi login page. Checking each record too would slow a first sync.
const pageSchema = syncResponseSchema.pick({ cursor: true, more: true, reset: true }).loose();

/** The server forgets cursors some time after this, which is no sign of a restore. */
const cursorLifeMs = 180 * 24 * 3_600_000;

async function noteRestore({ notes, outbox }: Workspace): Promise<void> {
  await notes.set('serverRestored', true);
  // The revisions that the queue began from may be among those lost, and their numbers given out again.
  await outbox.amend(() => ({ baseRev: 0 }));
}

/** A restore also ends recent sign-ins, which drops the cache: the cursor that it had is then tried once. */
export async function checkLostCursor(workspace: Workspace, signal: AbortSignal): Promise<void> {
  const { api, store, notes, now } = workspace;
  const since = notes.get('lastCursor');
  const tooOld = now().getTime() - Date.parse(notes.get('lastSyncAt') ?? '') > cursorLifeMs;
  if (store.getState().cache.cursor || !since || tooOld) return;
  const { reset } = await api.call({ url: '/sync', params: { since }, signal }, pageSchema);
  if (reset) await noteRestore(workspace);
  await notes.set('lastCursor', '').catch(() => undefined);
}

/** Fetches pages until there are no more. Each is stored with its cursor, so a cut pull resumes. */
export async function pull(workspace: Workspace, signal: AbortSignal): Promise<void> {
  const { api, store, cacheStore, outbox, userId } = workspace;
  const fetchPage = (since: string): Promise<SyncResponse> =>
    api.call({ url: '/sync', params: { since }, signal }, pageSchema);
  let coming = fetchPage(store.getState().cache.cursor);
  for (let more = true; more;) {
    const { cache } = store.getState();
    const page = await coming;
    more = page.more;
    // The next page travels while this one is stored. Its failure is thrown when its turn comes.
    if (more) (coming = fetchPage(page.cursor)).catch(() => undefined);
    // With nothing new this writes nothing, unless a full disk has evicted the copy.
    if (page.cursor === cache.cursor && !more && cache.complete) return cacheStore.save(cache);
    if (page.reset) await noteRestore(workspace);
    const erased = erasedBooklets(cache, page);
    await outbox.amend(
      ({ subject }) => erased.has(subject.enrollmentId) && { subject: { ...subject, apprenticeName: '' } },
    );
    const absorbed = absorbPage(cache, page, userId);
    await cacheStore.save(absorbed);
    store.dispatch(cacheReplaced(absorbed));
    store.dispatch(syncStatusChanged({ pullProgress: page.progress ?? null }));
  }
}

/** The booklets whose apprentice this page says was deleted, and whose name the queue may no longer hold. */
function erasedBooklets({ enrollments }: Cache, { users = [] }: SyncResponse): Set<string> {
  const deleted = new Set(users.filter((user) => user.deleted).map(({ id }) => id));
  return new Set(enrollments.filter(({ apprenticeId }) => deleted.has(apprenticeId)).map(({ id }) => id));
}
