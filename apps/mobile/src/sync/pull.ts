import { syncResponseSchema, type SyncResponse } from '@tenon/domain';
import { cacheReplaced } from '../redux/cache';
import { syncStatusChanged } from '../redux/syncStatus';
import { absorbPage } from './cache/absorb';
import type { Workspace } from './workspace';

// This much tells our reply from a Wi-Fi login page. Checking each record too would slow a first sync.
const pageSchema = syncResponseSchema.pick({ cursor: true, more: true, reset: true }).loose();

/** Fetches pages until there are no more. Each is stored with its cursor, so a cut pull resumes. */
export async function pull(
  { api, store, cacheStore, notes, author }: Workspace,
  signal: AbortSignal,
): Promise<void> {
  for (let more = true; more;) {
    const { cache } = store.getState();
    const page: SyncResponse = await api.call(
      { url: '/sync', params: { since: cache.cursor }, signal },
      pageSchema,
    );
    more = page.more;
    if (page.cursor === cache.cursor && !more) return;
    if (page.reset) await notes.set('serverRestored', true);
    const absorbed = absorbPage(cache, page, author.userId);
    await cacheStore.save(absorbed);
    store.dispatch(cacheReplaced(absorbed));
    store.dispatch(syncStatusChanged({ pullProgress: page.progress ?? null }));
  }
}
