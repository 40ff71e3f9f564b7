import { limits } from '@tenon/domain';
import { attemptsBeforeAlarm, editsOf, isCommand, type PendingChange } from './pendingChange';

/** In characters, each of which takes at most three bytes. */
export const batchLength: number = Math.floor(limits.changesRequestBytes / 3) - 1_000;

function retriesByItself(change: PendingChange): boolean {
  if (change.attempts >= attemptsBeforeAlarm) return false;
  if (change.entity !== 'activity' || change.payload.action === 'save') return true;
  // A review is a judgment of what was on screen, and a form being mended must not submit itself half-way.
  return change.payload.action === 'submit' && change.rejection !== 'required_missing';
}

/** A rejected save goes again without the questions that have been edited since, so it cannot block its remedy. */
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
export function nextBatch(
  queue: PendingChange[],
  postponed: (change: PendingChange) => boolean,
): PendingChange[] {
  const batch: PendingChange[] = [];
  const heldRecords = new Set<string>();
  let length = 0;
  for (const [index, change] of queue.entries()) {
    if (heldRecords.has(change.recordId)) continue;
    if (postponed(change) || (change.rejection && !retriesByItself(change))) {
      if (!(change.rejection && isCommand(change))) heldRecords.add(change.recordId);
      continue;
    }
    length += JSON.stringify({ ...change, subject: undefined }).length;
    if (batch.length === limits.changesPerRequest || (batch.length > 0 && length > batchLength)) break;
    batch.push(change.rejection ? withoutSuperseded(change, queue.slice(index + 1)) : change);
  }
  return batch;
}
