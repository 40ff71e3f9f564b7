import { userSchema } from '@tenon/domain';
import { useState } from 'react';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useMe } from '../../hooks/usePeople';
import { useAccount, useEngine } from '../../hooks/useServices';
import { useCalendarWords } from './useCalendarWords';

/** Whether e-mails about due dates are on, and why the last try at changing that failed. */
export function useReminders(): { enabled: boolean; toggle(): void; failure: string | undefined } {
  const { api } = useEngine();
  const { sync } = useAccount();
  const { remindersEnabled } = useMe();
  const [wanted, setWanted] = useState(remindersEnabled);
  const { run, busy, failure } = useOnlineAction(async () => {
    setWanted(!remindersEnabled);
    await api.call(
      { method: 'PATCH', url: '/me', data: { remindersEnabled: !remindersEnabled } },
      userSchema,
    );
    await sync.now();
  });
  return {
    enabled: busy ? wanted : remindersEnabled,
    toggle: () => void (busy || run()),
    failure: useCalendarWords().failure(failure),
  };
}
