import {
  applyAction,
  compareMessages,
  messageFrom,
  ratingFrom,
  withEdits,
  type Activity,
  type Arrival,
  type Author,
  type Message,
  type Rating,
  type Template,
} from '@tenon/domain';
import { editsOf, type PendingChange } from './outbox/pendingChange';

/** Above any sequence that a server gives, so that what is still queued sorts last. */
const firstQueuedSequence = 2 ** 52;

export function isQueued({ sequence }: Rating | Message): boolean {
  return sequence >= firstQueuedSequence;
}

function expectedArrival({ createdAt, position }: PendingChange): Arrival {
  return { at: createdAt, sequence: firstQueuedSequence + position };
}

/** The activity as it will be once its queued changes are applied. It keeps the server's `rev`. */
export function overlayActivity(
  held: Activity,
  template: Template,
  changes: PendingChange[],
  author: Author,
): Activity {
  let activity = held;
  for (const change of changes) {
    if (change.entity !== 'activity') continue;
    // The server settles conflicts. Until then, the user sees what they typed.
    const unopposed = { ...change, baseRev: activity.rev };
    const outcome = applyAction({ activity, template, change: unopposed, author, at: change.createdAt });
    if (outcome.status !== 'rejected' && !change.rejection) activity = outcome.activity;
    else if (activity.state !== 'validated')
      activity = { ...activity, answers: withEdits(activity.answers, editsOf(change)) };
  }
  return activity === held ? held : { ...activity, rev: held.rev };
}

/** A change can be in both places for a while, when its reply was lost or has only just come. */
function notYetHeld(held: { id: string }[], changes: PendingChange[]): PendingChange[] {
  const heldIds = new Set(changes.length > 0 ? held.map(({ id }) => id) : []);
  return changes.filter(({ recordId }) => !heldIds.has(recordId));
}

export function overlayRatings(held: Rating[], changes: PendingChange[], author: Author): Rating[] {
  return held.concat(
    notYetHeld(held, changes).flatMap((change) =>
      change.entity === 'rating' && !change.rejection
        ? ratingFrom(change, author, expectedArrival(change))
        : [],
    ),
  );
}

/** The thread in order. A rejected message stays in it, to be shown as failed. */
export function overlayMessages(held: Message[], changes: PendingChange[], author: Author): Message[] {
  const queued = notYetHeld(held, changes).flatMap((change) =>
    change.entity === 'message' ? messageFrom(change, author, expectedArrival(change)) : [],
  );
  return held.concat(queued).sort(compareMessages);
}
