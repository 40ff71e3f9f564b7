import type { Message } from '@tenon/domain';
import { attemptsBeforeAlarm, type PendingChange } from '../../sync/outbox/pendingChange';
import { isQueued } from '../../sync/overlay';

export type Delivery = 'queued' | 'sent' | 'failed';

export interface ThreadLine {
  message: Message;
  /**
   * The latest time among the messages above it. A thread is in order of arrival, so one written offline may be
   * older than these, and day separators must not go back for it.
   */
  reached: string | undefined;
  followsSameAuthor: boolean;
}

/** Newest first, as an inverted list wants it. */
export function threadOf(messages: Message[]): ThreadLine[] {
  let reached: string | undefined;
  const lines = messages.map((message, index) => {
    const line = { message, reached, followsSameAuthor: messages[index - 1]?.authorId === message.authorId };
    if (!reached || message.sentAt > reached) reached = message.sentAt;
    return line;
  });
  return lines.reverse();
}

export function deliveryOf(message: Message, outbox: PendingChange[]): Delivery {
  if (!isQueued(message)) return 'sent';
  const change = outbox.find(({ clientId }) => clientId === message.clientId);
  return change && (change.rejection || change.attempts >= attemptsBeforeAlarm) ? 'failed' : 'queued';
}
