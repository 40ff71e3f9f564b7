import { dayIn } from '@tenon/domain';
import { cacheReplaced } from '../../redux/cache';
import { selectAuthor } from '../../redux/lookups';
import { selectStandings } from '../../redux/standings';
import type { Workspace } from '../workspace';
import type { Cache, Summaries } from './cache';
import type { CacheStore } from './cacheStore';

// A tutor's or referent's list opens on stored summaries, so that a start does not wait for every booklet.

const bookletsAtOnce = 5;

function afterNextFew(unopened: Summaries, chosenId?: string | null): Summaries {
  const others = Object.entries(unopened).filter(([id]) => id !== chosenId);
  return Object.fromEntries(others.slice(bookletsAtOnce));
}

/** Enough of the stored copy for the first screen. */
export async function openFirstBooklets(cacheStore: CacheStore): Promise<Cache> {
  return cacheStore.load(afterNextFew(await cacheStore.loadSummaries()));
}

/** Reads a few at a time, so that the screen keeps answering. The one that the user chooses comes next. */
export function openOtherBooklets({ cacheStore, store }: Workspace): Promise<void> {
  return cacheStore.keepDuring(async () => {
    while (Object.keys(store.getState().cache.unopened).length > 0) {
      const { cache, notes } = store.getState();
      const fuller = await cacheStore.load(afterNextFew(cache.unopened, notes.chosenEnrollmentId));
      store.dispatch(cacheReplaced(fuller));
    }
  });
}

export async function keepSummaries({ cacheStore, store, now }: Workspace): Promise<void> {
  const state = store.getState();
  const { organization } = state.cache;
  const role = selectAuthor(state)?.role;
  if (!organization || !role || role === 'apprentice') return;
  const standings = selectStandings(state, role, dayIn(organization.timeZone, now()));
  await cacheStore.saveSummaries(
    Object.fromEntries(standings.map(({ id, booklet, ...summary }) => [id, summary])),
  );
}
