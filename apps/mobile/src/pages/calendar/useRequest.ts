import { failureCodeOf, type ApiClient } from '@tenon/api-client';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useServices';

interface Request {
  busy: boolean;
  /** Why the last one failed, in words. */
  failure: string | undefined;
  run(work: (api: ApiClient) => Promise<unknown>): Promise<void>;
}

/** For what only the server can do, and so cannot wait in the queue. */
export function useRequest(): Request {
  const { t } = useTranslation();
  const { api } = useEngine();
  const [state, setState] = useState<'idle' | 'busy' | 'offline' | 'failed'>('idle');
  const run = useCallback<Request['run']>(
    (work) => {
      setState('busy');
      return work(api).then(
        () => setState('idle'),
        (error) => setState(failureCodeOf(error) === 'no_network' ? 'offline' : 'failed'),
      );
    },
    [api],
  );
  const failed = state === 'offline' || state === 'failed';
  return { busy: state === 'busy', failure: failed ? t(`calendar.${state}`) : undefined, run };
}
