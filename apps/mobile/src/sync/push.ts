import { ApiError, failureCodeOf, isUnacceptable } from '@tenon/api-client';
import {
  changesResponseSchema,
  messageFrom,
  ratingFrom,
  type Author,
  type ChangeResult,
  type ChangesResponse,
} from '@tenon/domain';
import { cacheReplaced } from '../redux/cache';
import { selectAuthor } from '../redux/lookups';
import { absorbRecords } from './cache/absorb';
import { nextBatch } from './outbox/nextBatch';
import { photoIdsOf, type PendingChange } from './outbox/pendingChange';
import type { PhotoUploads } from './photoUploads';
import type { Workspace } from './workspace';

type Answered = ChangeResult & { change: PendingChange };
type Postponed = (change: PendingChange) => boolean;

const hasPhotos = (change: PendingChange): boolean => photoIdsOf(change).length > 0;

/** The sending half of one sync. It gives each change at most one attempt, in its record's order. */
export class Push {
  private readonly rejected = new Set<string>();

  constructor(
    private readonly workspace: Workspace,
    private readonly uploads: PhotoUploads,
    private readonly signal: AbortSignal,
  ) {}

  /** Sends all that need not wait for a photo. */
  words(postponed: Postponed): Promise<void> {
    return this.drain((change) => postponed(change) || hasPhotos(change));
  }

  /** Sends one activity at a time, so that a photo that will not go holds back no other activity. */
  async photos(postponed: Postponed): Promise<void> {
    const failures: unknown[] = [];
    for (const id of new Set(
      this.workspace.outbox.changes.filter(hasPhotos).map(({ recordId }) => recordId),
    )) {
      await this.drain((change) => postponed(change) || change.recordId !== id).catch((error: unknown) =>
        failures.push(error),
      );
    }
    if (failures.length > 0) throw failures[0];
  }

  private async drain(postponed: Postponed): Promise<void> {
    const { outbox } = this.workspace;
    for (;;) {
      // On a failing disk, sending is what saves the user's work.
      await outbox.flush().catch(() => undefined);
      const batch = nextBatch(outbox, (change) => this.rejected.has(change.clientId) || postponed(change));
      if (batch.length === 0) return;
      outbox.seal(batch);
      for (const change of batch.filter(hasPhotos)) await this.uploads.sendAheadOf(change, this.signal);
      await this.deliver(batch);
    }
  }

  private async deliver(batch: PendingChange[]): Promise<void> {
    let reply: ChangesResponse;
    try {
      reply = await this.send(batch);
    } catch (error) {
      if (!isUnacceptable(error)) throw error;
      // A request refused as a whole is halved until it passes, or until the change at fault is alone.
      if (batch.length > 1) return this.deliver(batch.slice(0, batch.length >> 1));
      return this.flag(batch[0]!, failureCodeOf(error) === 'too_large' ? 'too_long' : 'invalid_change');
    }

    const answered = matchResults(batch, reply.results);
    const applied = answered.filter(({ status }) => status !== 'rejected');
    const refused = answered.filter(({ status, reason }) => status === 'rejected' && reason !== 'held_back');
    if (applied.length > 0) await this.takeIn(applied, reply.cursor);
    for (const { change, reason = 'invalid_change' } of refused) await this.flag(change, reason);
    if (answered.length < batch.length || applied.length + refused.length === 0) {
      throw new ApiError('bad_reply', 'The reply leaves changes unanswered.');
    }
  }

  private send(batch: PendingChange[]): Promise<ChangesResponse> {
    const { api, store, deviceId } = this.workspace;
    const changes = batch.map(({ clientId, entity, recordId, payload, baseRev }) => ({
      clientId,
      entity,
      recordId,
      payload,
      baseRev,
    }));
    const data = { changes, deviceId, cursor: store.getState().cache.cursor, brief: true };
    return api.call({ method: 'POST', url: '/changes', data, signal: this.signal }, changesResponseSchema);
  }

  /** A change leaves the queue only after its record, and its conflict if it had one, are stored. */
  private async takeIn(applied: Answered[], cursor: string | undefined): Promise<void> {
    const { store, cacheStore, notes, outbox } = this.workspace;
    const held = store.getState().cache;
    const author = selectAuthor(store.getState())!;
    const records = applied.flatMap((answered) => recordOf(answered, author) ?? []);
    const cache = absorbRecords(
      { ...held, cursor: cursor ?? held.cursor },
      {
        activities: records.filter((record) => 'answers' in record),
        ratings: records.filter((record) => 'level' in record),
        messages: records.filter((record) => 'body' in record),
      },
    );
    await cacheStore.save(cache);
    for (const { clientId, change } of applied.filter(({ status }) => status === 'conflict')) {
      const notice = { activityId: change.recordId, editedAt: change.createdAt };
      await notes.set('conflicts', { ...notes.get('conflicts'), [clientId]: notice });
    }
    store.dispatch(cacheReplaced(cache));
    await outbox.remove(applied.map(({ clientId }) => clientId));
  }

  private async flag(change: PendingChange, reason: string): Promise<void> {
    this.rejected.add(change.clientId);
    this.uploads.forget(change);
    await this.workspace.outbox
      .amend(
        ({ clientId, rejection, attempts }) =>
          clientId === change.clientId && { rejection: reason, attempts: rejection ? attempts + 1 : 1 },
      )
      // Should the flag not be stored, the server will give it again.
      .catch(() => undefined);
  }
}

function recordOf({ record, arrival, change }: Answered, author: Author): ChangeResult['record'] {
  if (!arrival || change.entity === 'activity') return record;
  return change.entity === 'rating'
    ? ratingFrom(change, author, arrival)
    : messageFrom(change, author, arrival);
}

/** The results up to the first change that has none, since later ones must not leave the queue before it. */
function matchResults(batch: PendingChange[], results: ChangeResult[]): Answered[] {
  const gap = batch.findIndex(({ clientId }, index) => results[index]?.clientId !== clientId);
  return batch
    .slice(0, gap === -1 ? undefined : gap)
    .map((change, index) => ({ ...results[index]!, change }));
}
