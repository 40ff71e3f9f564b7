import { failureCodeOf, type FailureCode } from '@tenon/api-client';
import { useState } from 'react';

interface OnlineAction<Input extends unknown[] = []> {
  run(...input: Input): Promise<void>;
  busy: boolean;
  /** Why the last run failed. */
  failure: FailureCode | null;
}

/** For the few actions that cannot be queued, since they need the server's answer. */
export function useOnlineAction<Input extends unknown[] = []>(
  action: (...input: Input) => Promise<unknown>,
): OnlineAction<Input> {
  const [status, setStatus] = useState<Omit<OnlineAction, 'run'>>({ busy: false, failure: null });

  async function run(...input: Input): Promise<void> {
    setStatus({ busy: true, failure: null });
    setStatus({ busy: false, failure: await action(...input).then(() => null, failureCodeOf) });
  }

  return { ...status, run };
}
