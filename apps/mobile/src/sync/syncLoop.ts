import { failureCodeOf, retryDelayMs } from '@tenon/api-client';
import { syncStatusChanged } from '../redux/syncStatus';
import { keepSummaries } from './cache/opening';
import { attemptsBeforeAlarm, type Amendment, type PendingChange } from './outbox/pendingChange';
import { PhotoUploads } from './photoUploads';
import { checkLostCursor, pull } from './pull';
import { Push } from './push';
import type { Workspace } from './workspace';

const typingPauseMs = 2_000;
/** With the time that a sync takes, a change shows within 30 s where WebSockets are blocked. */
const pollMs = 28_000;

type Timer = ReturnType<typeof setTimeout>;

/** Runs one sync at a time. Once started, it also runs after each write, on a timer, and again after a failure. */
export class SyncLoop {
  private readonly uploads: PhotoUploads;
  private readonly stopping = new AbortController();
  private running: Promise<boolean> = Promise.resolve(true);
  private upcoming: Promise<boolean> | undefined;
  private started = false;
  private nextRun: Timer | undefined;
  private typing: Timer | undefined;

  constructor(private readonly workspace: Workspace) {
    this.uploads = new PhotoUploads(workspace);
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

  /** The same, without waiting for a pause in the typing. */
  nowWithDrafts(): Promise<boolean> {
    this.afterWrite('now');
    return this.now();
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
    const { store, outbox, notes, cacheStore } = this.workspace;
    // After a start, booklets may still be coming from storage.
    await cacheStore.whenIdle();
    if (this.stopping.signal.aborted) return false;
    clearTimeout(this.nextRun);
    const beganOffline = store.getState().syncStatus.offline;
    store.dispatch(syncStatusChanged({ syncing: true }));
    const failure = await this.exchange().then(
      () => null,
      (error: unknown) => ({ error }),
    );
    const lastFailure = failure && failureCodeOf(failure.error);
    const { cursor } = store.getState().cache;
    if (cursor && cursor !== notes.get('lastCursor'))
      await notes.set('lastCursor', cursor).catch(() => undefined);
    if (this.stopping.signal.aborted) return false;
    await keepSummaries(this.workspace);

    const status = store.getState().syncStatus;
    // The system's "offline" can stick, so a sync that begins under it and gets an answer overrules it.
    const offline = status.offline && (!beganOffline || lastFailure === 'no_network');
    const failed = lastFailure !== null && !offline;
    const failures = lastFailure ? status.failures + Number(failed) : 0;
    store.dispatch(syncStatusChanged({ syncing: false, offline, failures, lastFailure, photoUpload: null }));
    const delayMs = failed ? retryDelayMs(failures, failure?.error) : pollMs;
    if (this.started) this.nextRun = setTimeout(() => this.now(), delayMs);
    if (failed) await outbox.amend(countFailure).catch(() => undefined);
    return !lastFailure;
  }

  private async exchange(): Promise<void> {
    const { store, outbox, notes, now } = this.workspace;
    const { signal } = this.stopping;
    const push = new Push(this.workspace, this.uploads, signal);
    const { offline, lastFailure } = store.getState().syncStatus;
    const beingTyped = (change: PendingChange): boolean =>
      this.typing !== undefined && outbox.isDraft(change);
    // A draft that may have been sent takes no more edits, so in a cellar each pause would lengthen the queue.
    const inDoubt = (change: PendingChange): boolean =>
      (offline || lastFailure !== null) && outbox.isDraft(change);

    await checkLostCursor(this.workspace, signal);
    await push
      .words((change) => beingTyped(change) || inDoubt(change))
      .catch(async (error: unknown) => {
        // A server that cannot take our changes may still have other people's.
        if (failureCodeOf(error) === 'internal_error') await pull(this.workspace, signal);
        throw error;
      });
    await pull(this.workspace, signal);
    await push.words(beingTyped);
    // Photos go last, so that on a signal too weak for them, words still travel both ways.
    await push.photos(beingTyped);
    // On a full disk, the sync has worked all the same.
    await notes.set('lastSyncAt', now().toISOString()).catch(() => undefined);
  }
}

/** Kept with each change, so that the banner outlasts a restart. Past the alarm, more would only wear the disk. */
function countFailure({ rejection, attempts }: PendingChange): Amendment | false {
  return !rejection && attempts < attemptsBeforeAlarm && { attempts: attempts + 1 };
}
