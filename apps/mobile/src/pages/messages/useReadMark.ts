import type { Message } from '@tenon/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount, useEngine } from '../../hooks/useServices';
import { selectUnread } from '../../redux/unread';
import { isQueued } from '../../sync/overlay';

/** Marks the thread as read while it is on screen. Gives the first message that was unread when it opened. */
export function useReadMark(enrollmentId: string, messages: Message[]): string | undefined {
  const { store } = useEngine();
  const { notes } = useAccount();
  const [firstUnreadId] = useState(() => selectUnread(store.getState(), enrollmentId)[0]?.id);
  const latest = messages.findLast((message) => !isQueued(message))?.sequence ?? 0;

  useEffect(() => {
    function markRead(): void {
      if (AppState.currentState === 'background') return;
      // If this cannot be stored, the messages only count as unread again at the next start.
      notes
        .set('messagesReadUpTo', { ...notes.get('messagesReadUpTo'), [enrollmentId]: latest })
        .catch(() => undefined);
    }
    markRead();
    const watch = AppState.addEventListener('change', markRead);
    return () => watch.remove();
  }, [notes, enrollmentId, latest]);

  return firstUnreadId;
}
