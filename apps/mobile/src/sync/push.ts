import { ApiError } from '@tenon/api-client';
import { changesResponseSchema, type ChangeResult } from '@tenon/domain';
import { cacheReplaced } from '../redux/cache';
import { absorbRecords } from './cache/absorb';
import type { ConflictNotice } from './notes';
import { nextBatch } from './outbox/nextBatch';
import { editsOf, photoIdsOf, type PendingChange } from './outbox/pendingChange';
import { uploadPhotos } from './uploadPhotos';
import type { Workspace } from './workspace';

type Answered = ChangeResult & { change: PendingChange };

export class Pusher {
  private readonly uploadedPhotos = new Set<string>();

  constructor(private readonly workspace: Workspace) {}

  /** Sends the queue in order, each change at most once, except those that `postponed` holds. */
  async push(postponed: (change: PendingChange) => boolean, signal: AbortSignal): Promise<void> {
    const { outbox } = this.workspace;
    const rejected = new Set<string>();
    for (;;) {
      const batch = nextBatch(outbox.changes, (change) => rejected.has(change.clientId) || postponed(change));
      if (batch.length === 0) return;
      for (const { clientId } of batch) outbox.drafts.delete(clientId);
      // On a failing disk, sending is what saves the user's work.
      await outbox.flush().catch(() => undefined);
      await uploadPhotos(this.workspace, batch, this.uploadedPhotos, signal);

      const answered = await this.send(batch, signal);
      const refused = answered.filter(
        ({ status, reason }) => status === 'rejected' && reason !== 'held_back',
      );
      const applied = answered.filter(({ status }) => status !== 'rejected');
      await this.takeIn(applied);
      for (const result of refused) {
        rejected.add(result.clientId);
        await this.flag(result);
      }
      if (answered.length < batch.length || applied.length + refused.length === 0) {
        throw new ApiError('bad_reply', 'The reply leaves changes unanswered.');
      }
    }
  }

  /** The results up to the first change that has none, since later ones must not leave the queue before it. */
  private async send(batch: PendingChange[], signal: AbortSignal): Promise<Answered[]> {
    const { api, author } = this.workspace;
    const changes = batch.map(({ clientId, entity, recordId, payload, baseRev }) => ({
      clientId,
      entity,
      recordId,
      payload,
      baseRev,
    }));
    const request = { method: 'POST', url: '/changes', data: { changes, deviceId: author.deviceId }, signal };
    const { results } = await api.call(request, changesResponseSchema);
    const gap = batch.findIndex(({ clientId }, index) => results[index]?.clientId !== clientId);
    return batch
      .slice(0, gap === -1 ? undefined : gap)
      .map((change, index) => ({ ...results[index]!, change }));
  }

  /** A change leaves the queue only after its record, and its conflict if it had one, are stored. */
  private async takeIn(applied: Answered[]): Promise<void> {
    const { store, cacheStore, notes, outbox } = this.workspace;
    const records = applied.flatMap(({ record }) => record ?? []);
    const cache = absorbRecords(store.getState().cache, {
      activities: records.filter((record) => 'answers' in record),
      ratings: records.filter((record) => 'level' in record),
      messages: records.filter((record) => 'body' in record),
    });
    await cacheStore.save(cache);
    for (const result of applied.filter(({ status }) => status === 'conflict')) {
      await notes.set('conflicts', { ...notes.get('conflicts'), [result.clientId]: conflictNotice(result) });
    }
    store.dispatch(cacheReplaced(cache));
    await outbox.remove(applied.map(({ clientId }) => clientId));
  }

  private async flag({ change, reason = 'invalid_change' }: Answered): Promise<void> {
    const { outbox } = this.workspace;
    for (const photoId of photoIdsOf(change)) this.uploadedPhotos.delete(photoId);
    const queued = outbox.changes.find(({ clientId }) => clientId === change.clientId);
    if (queued) await outbox.put({ ...queued, attempts: queued.attempts + 1, rejection: reason });
  }
}

function conflictNotice({ change, record }: Answered): ConflictNotice {
  const { clientId, recordId, subject, createdAt } = change;
  const timeline = record && 'timeline' in record ? record.timeline : [];
  const answers = timeline.find(({ conflict }) => conflict?.clientId === clientId)?.conflict?.answers ?? [];
  return {
    clientId,
    activityId: recordId,
    subject,
    editedAt: createdAt,
    answers: answers.map((answer) => ({ ...answer, ownAnswer: editsOf(change)[answer.questionId] ?? null })),
  };
}
