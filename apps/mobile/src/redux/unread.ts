import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareMessages, type Message } from '@tenon/domain';
import { selectAuthor } from './lookups';
import type { AppState } from './store';

const unreadAmong = weakMapMemoize((messages: Message[] = [], readUpTo?: number, userId?: string) => {
  const isOwn = ({ authorId }: Message): boolean => authorId === userId;
  // On a new phone, what the user has already replied to is not news.
  const mark = readUpTo ?? messages.filter(isOwn).reduce((last, { sequence }) => Math.max(last, sequence), 0);
  return messages.filter((message) => message.sequence > mark && !isOwn(message)).sort(compareMessages);
});

/** A thread's messages from others that have not been read on this phone, oldest first. */
export function selectUnread(state: AppState, enrollmentId: string): Message[] {
  const { cache, notes } = state;
  return unreadAmong(
    cache.messages[enrollmentId],
    notes.messagesReadUpTo[enrollmentId],
    selectAuthor(state)?.userId,
  );
}

export function selectUnreadCount(state: AppState, enrollmentId: string): number {
  return selectUnread(state, enrollmentId).length;
}
