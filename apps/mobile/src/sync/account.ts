import type { ApiClient } from '@tenon/api-client';
import type { User } from '@tenon/domain';
import type { DeviceStorage, KeyValueStore } from '../infrastructure/storage';
import { accountOpened } from '../redux/session';
import type { AppStore } from '../redux/store';
import { CacheStore } from './cache/cacheStore';
import { openFirstBooklets, openOtherBooklets } from './cache/opening';
import { emptyFolder, folder } from './folder';
import { NoteStore } from './notes';
import { KeptPhotos } from './outbox/keptPhotos';
import { Outbox } from './outbox/outbox';
import { photoIdsOf } from './outbox/pendingChange';
import { SyncLoop } from './syncLoop';
import { Writes } from './writes';

/** A signed-in user's data on this phone. No other account can see or send it. */
export interface Account {
  writes: Writes;
  sync: SyncLoop;
  notes: NoteStore;
  /** Settles once every write so far is stored, and sends drafts without waiting for a pause. */
  saveDrafts(): Promise<void>;
  /** The cache always goes. Unsent work can stay for this user's return. */
  close(unsentWork: 'keep' | 'drop'): Promise<void>;
}

export interface AccountOptions extends DeviceStorage {
  api: ApiClient;
  store: AppStore;
  deviceId: string;
  now(): Date;
}

/** The cache can be fetched again and the user's work cannot, so on a full disk the cache makes room. */
function withPriorityOver(cacheStore: CacheStore, storage: KeyValueStore): KeyValueStore {
  return {
    ...storage,
    setItem: (key, value) =>
      storage.setItem(key, value).catch(async () => {
        await cacheStore.evict();
        await storage.setItem(key, value);
      }),
  };
}

export async function wipeAccount(userId: string, { storage, photoFiles }: DeviceStorage): Promise<void> {
  const home = folder(storage, userId);
  await new KeptPhotos(folder(home, 'photos'), photoFiles).removeAllBut([]);
  await emptyFolder(home);
}

/** Reads an account from storage. `show` puts it on screen. */
export async function loadAccount(
  user: User,
  options: AccountOptions,
): Promise<Account & { show(): Promise<void> }> {
  const { store, photoFiles, deviceId } = options;
  const home = folder(options.storage, user.id);
  const cacheStore = new CacheStore(folder(home, 'cache'), options.newId);
  const ownWork = withPriorityOver(cacheStore, home);
  const keptPhotos = new KeptPhotos(folder(ownWork, 'photos'), photoFiles);
  const outbox = new Outbox(store, folder(ownWork, 'queue'), keptPhotos);
  const notes = new NoteStore(store, folder(ownWork, 'notes'));
  const workspace = { ...options, userId: user.id, outbox, keptPhotos, cacheStore, notes };
  const sync = new SyncLoop(workspace);
  const [queue, storedNotes, firstBooklets] = await Promise.all([
    outbox.read(),
    notes.read(),
    openFirstBooklets(cacheStore),
  ]);
  // A photo that was being taken needs its form at once, whichever booklet that is in.
  const cache = storedNotes.awaitedPhoto ? await cacheStore.load({}) : firstBooklets;
  // Tidying can wait for the next start if it fails.
  await keptPhotos.removeAllBut(queue.changes.flatMap(photoIdsOf)).catch(() => undefined);

  return {
    writes: new Writes(workspace, (urgency) => sync.afterWrite(urgency)),
    sync,
    notes,
    async show() {
      store.dispatch(accountOpened({ user, deviceId, cache, notes: storedNotes, ...queue }));
      await openOtherBooklets(workspace);
    },
    saveDrafts() {
      sync.afterWrite('now');
      return outbox.flush();
    },
    async close(unsentWork) {
      await sync.stop();
      await notes.close();
      await cacheStore.evict();
      if (unsentWork === 'keep') return outbox.flush();
      await outbox.remove(outbox.changes.map(({ clientId }) => clientId));
      await wipeAccount(user.id, options);
    },
  };
}
