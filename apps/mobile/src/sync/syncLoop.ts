import { failureCodeOf, retryDelayMs } from '@tenon/api-client';
import { syncStatusChanged } from '../redux/syncStatus';
import { photoIdsOf, type PendingChange } from './outbox/pendingChange';
import { pull } from './pull';
import { Pusher } from './push';
import type { Workspace } from './workspace';

const typingPauseMs = 2_000;
const pollMs = 30_000;

type Timer = ReturnType<typeof setTimeout>;

/** Runs one sync at a time. Once started, it also runs after each write, on a timer, and again after a failure. */
export class SyncLoop {
  private readonly pusher: Pusher;
  private readonly stopping = new AbortController();
  private running: Promise<boolean> = Promise.resolve(true);
  private upcoming: Promise<boolean> | undefined;
  private started = false;
  private nextRun: Timer | undefined;
  private typing: Timer | undefined;

  constructor(private readonly workspace: Workspace) {
    this.pusher = new Pusher(workspace);
  }

  start(): void {
    this.started = true;
    void this.now();
  }

  async stop(): Promise<void> {
    this.started = false;
    this.stopping.abort();
    clearTimeout(this.nextRun);
    clearTimeout(this.typing);
    await (this.upcoming ?? this.running);
  }

  /** Resolves, with whether it succeeded, after a sync that began no sooner than this call. It never rejects. */
  now(): Promise<boolean> {
    this.upcoming ??= this.running.then(() => {
      this.upcoming = undefined;
      return (this.running = this.run());
    });
    return this.upcoming;
  }

  /** A draft stays on the phone while its author types, so that the history does not grow with keystrokes. */
  afterWrite(urgency: 'now' | 'afterPause'): void {
    if (!this.started) return;
    clearTimeout(this.typing);
    this.typing =
      urgency === 'afterPause' ? setTimeout(() => this.afterWrite('now'), typingPauseMs) : undefined;
    if (urgency === 'now') void this.now();
  }

  private async run(): Promise<boolean> {
    const { store } = this.workspace;
    if (this.stopping.signal.aborted) return false;
    clearTimeout(this.nextRun);
    store.dispatch(syncStatusChanged({ syncing: true }));
    const lastFailure = await this.exchange().then(() => null, failureCodeOf);

    const status = store.getState().syncStatus;
    // The system's "offline" can stick, so a sync that works overrules it.
    const offline = status.offline && lastFailure === 'no_network';
    const failures = lastFailure ? status.failures + Number(!offline) : 0;
    store.dispatch(syncStatusChanged({ syncing: false, offline, failures, lastFailure, photoUpload: null }));
    if (this.started) {
      this.nextRun = setTimeout(() => this.now(), lastFailure && !offline ? retryDelayMs(failures) : pollMs);
    }
    return !lastFailure;
  }

  private async exchange(): Promise<void> {
    const { outbox, notes, now } = this.workspace;
    const { signal } = this.stopping;
    const beingTyped = ({ clientId }: PendingChange): boolean =>
      this.typing !== undefined && outbox.drafts.has(clientId);
    // Photos go last, so that on a signal too weak for them, words still travel both ways.
    await this.pusher.push((change) => beingTyped(change) || photoIdsOf(change).length > 0, signal);
    await pull(this.workspace, signal);
    const recordsWithPhotos = new Set(
      outbox.changes.filter((change) => photoIdsOf(change).length > 0).map(({ recordId }) => recordId),
    );
    await this.pusher.push((change) => beingTyped(change) || !recordsWithPhotos.has(change.recordId), signal);
    await notes.set('lastSyncAt', now().toISOString());
  }
}
