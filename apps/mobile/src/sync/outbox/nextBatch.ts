import { limits } from '@tenon/domain';
import type { Outbox } from './outbox';
import { awaitsUser, editsOf, isCommand, type PendingChange } from './pendingChange';

/** In characters. It is well under what the server takes, so that a weak signal can carry it in time. */
export const batchLength: number = limits.changesRequestBytes / 8;

/**
 * A rejected save goes again without the questions that have been edited since, so it cannot block its remedy.
 * It keeps its `clientId`: should an earlier, fuller attempt arrive after all, only one of them is applied.
 */
function withoutSuperseded(change: PendingChange, later: PendingChange[]): PendingChange {
  if (change.entity !== 'activity' || !change.payload.answers) return change;
  const fresh = later.filter(({ recordId }) => recordId === change.recordId).map(editsOf);
  const answers = Object.entries(change.payload.answers).filter(
    ([id]) => !fresh.some((edits) => id in edits),
  );
  return { ...change, payload: { ...change.payload, answers: Object.fromEntries(answers) } };
}

/**
 * The changes for the next request, in order. One that has to wait, being `postponed` or rejected,
 * holds back the later changes to its record and no others.
 */
export function nextBatch(outbox: Outbox, postponed: (change: PendingChange) => boolean): PendingChange[] {
  const queue = outbox.changes;
  const batch: PendingChange[] = [];
  const heldRecords = new Set<string>();
  let length = 0;
  for (const [index, change] of queue.entries()) {
    if (heldRecords.has(change.recordId)) continue;
    if (postponed(change) || awaitsUser(change)) {
      if (!(change.rejection && isCommand(change))) heldRecords.add(change.recordId);
      continue;
    }
    length += JSON.stringify({ ...change, subject: undefined }).length;
    if (batch.length === limits.changesPerRequest || (batch.length > 0 && length > batchLength)) break;
    // An edit that is not stored could yet be lost, so it supersedes nothing.
    const later = change.rejection && queue.slice(index + 1).filter((fresh) => outbox.isStored(fresh));
    batch.push(later ? withoutSuperseded(change, later) : change);
  }
  return batch;
}
