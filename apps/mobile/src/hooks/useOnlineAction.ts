import { failureCodeOf, type FailureCode } from '@tenon/api-client';
import { useState } from 'react';

interface OnlineAction {
  run(): Promise<void>;
  busy: boolean;
  /** Why the last run failed. */
  failure: FailureCode | null;
}

/** For the few actions that cannot be queued, since they need the server's answer. */
export function useOnlineAction(action: () => Promise<unknown>): OnlineAction {
  const [status, setStatus] = useState<Omit<OnlineAction, 'run'>>({ busy: false, failure: null });

  async function run(): Promise<void> {
    setStatus({ busy: true, failure: null });
    setStatus({ busy: false, failure: await action().then(() => null, failureCodeOf) });
  }

  return { ...status, run };
}
