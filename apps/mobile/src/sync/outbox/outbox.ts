import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../../infrastructure/storage';
import { outboxActions } from '../../redux/outbox';
import type { AppStore } from '../../redux/store';
import { parseStored, readFolder } from '../folder';
import type { KeptPhotos } from './keptPhotos';
import { isPendingChange, photoIdsOf, type Amendment, type PendingChange } from './pendingChange';

/** The queue of changes: one stored key each, mirrored in the app's state. */
export class Outbox {
  /** By activity, the `clientId` of a save that has certainly never left this phone, and so may take more edits. */
  readonly drafts = new Map<string, string>();
  /** A change is never mutated, so this tells whether its present version is the one on disk. */
  private readonly stored = new WeakSet<PendingChange>();
  private readonly turn = new Mutex();

  constructor(
    private readonly store: AppStore,
    private readonly storage: KeyValueStore,
    private readonly photos: KeptPhotos,
  ) {}

  /** Throws if the storage does, since sending only a part of the queue would send it out of order. */
  async read(): Promise<{ changes: PendingChange[]; damaged: Record<string, string> }> {
    const changes: PendingChange[] = [];
    const damaged: Record<string, string> = {};
    for (const [key, text] of await readFolder(this.storage)) {
      const change = parseStored(text);
      if (isPendingChange(change) && change.clientId === key) changes.push(change);
      else damaged[key] = text ?? '';
    }
    for (const change of changes) this.stored.add(change);
    return { changes: changes.sort((one, other) => one.position - other.position), damaged };
  }

  get changes(): PendingChange[] {
    return this.store.getState().outbox.changes;
  }

  isDraft({ recordId, clientId }: PendingChange): boolean {
    return this.drafts.get(recordId) === clientId;
  }

  isStored(change: PendingChange): boolean {
    return this.stored.has(change);
  }

  /** Adds a change or replaces a draft. It shows at once, and the promise settles when it is stored. */
  put(change: PendingChange): Promise<void> {
    this.store.dispatch(outboxActions.put(change));
    return this.flush();
  }

  /** Amends the queue as it is now, so that a change which has left it meanwhile is not brought back. */
  async amend(amendmentOf: (change: PendingChange) => Amendment | false): Promise<void> {
    const amendments = this.changes.flatMap((change) => {
      const amendment = amendmentOf(change);
      return amendment ? [[change.clientId, amendment] as const] : [];
    });
    if (amendments.length === 0) return;
    this.store.dispatch(outboxActions.amended(Object.fromEntries(amendments)));
    await this.flush();
  }

  /** Stores what is not stored yet, in order. Keystrokes that come faster than the disk share a write. */
  flush(): Promise<void> {
    return this.turn.runExclusive(async () => {
      for (const change of this.changes.filter((queued) => !this.isStored(queued))) {
        await this.storage.setItem(change.clientId, JSON.stringify(change)).catch((error: unknown) => {
          this.reportFailing(true);
          throw error;
        });
        this.stored.add(change);
      }
      this.reportFailing(false);
    });
  }

  /** Takes changes out, oldest first, with the photos that no other change names. */
  remove(clientIds: string[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      const leaving = this.changes.filter(({ clientId }) => clientIds.includes(clientId));
      this.seal(leaving);
      for (const clientId of clientIds) await this.storage.removeItem(clientId);
      this.store.dispatch(outboxActions.removed(clientIds));
      if (this.changes.every((change) => this.isStored(change))) this.reportFailing(false);
      await this.releasePhotos(leaving.flatMap(photoIdsOf));
    });
  }

  /** These changes take no more edits. */
  seal(changes: PendingChange[]): void {
    for (const change of changes) if (this.isDraft(change)) this.drafts.delete(change.recordId);
  }

  async releasePhotos(photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
      if (!this.changes.flatMap(photoIdsOf).includes(photoId)) await this.photos.remove(photoId);
    }
  }

  private reportFailing(failing: boolean): void {
    if (this.store.getState().outbox.storageFailing !== failing) {
      this.store.dispatch(outboxActions.storageFailing(failing));
    }
  }
}
