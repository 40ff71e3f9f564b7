import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Message } from '@tenon/domain';
import { selectAuthor } from './lookups';
import type { AppState } from './store';

const countUnread = weakMapMemoize(
  (messages: Message[] | undefined, readUpTo: number, userId: string | undefined) =>
    messages?.filter(({ sequence, authorId }) => sequence > readUpTo && authorId !== userId).length ?? 0,
);

/** How many of a thread's messages from others have not been read on this phone. */
export function selectUnreadCount(state: AppState, enrollmentId: string): number {
  const readUpTo = state.notes.messagesReadUpTo[enrollmentId] ?? 0;
  return countUnread(state.cache.messages[enrollmentId], readUpTo, selectAuthor(state)?.userId);
}
