import { Mutex } from 'async-mutex';
import type { KeyValueStore, PhotoFiles } from '../../infrastructure/storage';
import { outboxActions } from '../../redux/outbox';
import type { AppStore } from '../../redux/store';
import { parseStored, readFolder } from '../folder';
import { isPendingChange, photoIdsOf, type PendingChange } from './pendingChange';

/** The queue of changes: one stored key each, mirrored in the app's state. */
export class Outbox {
  /** The changes that have certainly never left this phone, and so may still take more edits. */
  readonly drafts = new Set<string>();
  private readonly unstored = new Set<string>();
  private readonly turn = new Mutex();

  constructor(
    private readonly store: AppStore,
    private readonly storage: KeyValueStore,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /** Throws if the storage does, since sending only a part of the queue would send it out of order. */
  async read(): Promise<{ changes: PendingChange[]; damaged: Record<string, string> }> {
    const changes: PendingChange[] = [];
    const damaged: Record<string, string> = {};
    for (const [key, text] of await readFolder(this.storage)) {
      const change = parseStored(text);
      if (isPendingChange(change)) changes.push(change);
      else damaged[key] = text ?? '';
    }
    return { changes: changes.sort((one, other) => one.position - other.position), damaged };
  }

  get changes(): PendingChange[] {
    return this.store.getState().outbox.changes;
  }

  /** Adds or replaces a change. It shows at once, and the promise settles when it is stored. */
  put(change: PendingChange): Promise<void> {
    this.store.dispatch(outboxActions.put(change));
    this.unstored.add(change.clientId);
    return this.flush();
  }

  /** Stores what is not stored yet, in order. Keystrokes that come faster than the disk share a write. */
  flush(): Promise<void> {
    return this.turn.runExclusive(async () => {
      for (const { clientId } of this.changes.filter((change) => this.unstored.has(change.clientId))) {
        this.unstored.delete(clientId);
        const latest = this.changes.find((change) => change.clientId === clientId);
        if (!latest) continue;
        await this.storage.setItem(clientId, JSON.stringify(latest)).catch((error: unknown) => {
          this.unstored.add(clientId);
          this.store.dispatch(outboxActions.storageFailing(true));
          throw error;
        });
      }
      if (this.store.getState().outbox.storageFailing)
        this.store.dispatch(outboxActions.storageFailing(false));
    });
  }

  /** Takes changes out, oldest first, with the photos that no other change names. */
  remove(clientIds: string[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      const photoIds = this.changes
        .filter(({ clientId }) => clientIds.includes(clientId))
        .flatMap(photoIdsOf);
      for (const clientId of clientIds) this.drafts.delete(clientId);
      for (const clientId of clientIds) await this.storage.removeItem(clientId);
      this.store.dispatch(outboxActions.removed(clientIds));
      await this.releasePhotos(photoIds);
    });
  }

  async releasePhotos(photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
      if (!this.changes.flatMap(photoIdsOf).includes(photoId)) await this.photoFiles.remove(photoId);
    }
  }
}
