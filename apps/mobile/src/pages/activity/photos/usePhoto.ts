import { failureCodeOf } from '@tenon/api-client';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useDevice, useEngine } from '../../../hooks/useServices';
import { locatePhoto } from './photoCopies';

type Absence = 'loading' | 'offline' | 'failed';

interface ShownPhoto {
  uri?: string;
  /** Why there is no address yet. */
  absence: Absence;
  retry(): void;
}

export function usePhoto(fileId: string): ShownPhoto {
  const device = useDevice();
  const { api, store } = useEngine();
  const [uri, setUri] = useState<string>();
  const [failure, setFailure] = useState<{ absence: Absence; lastSyncAt: string | null }>();
  // The next sync that works proves the connection, so that is when to try again.
  const failed = useAppSelector(({ notes }) => failure?.lastSyncAt === notes.lastSyncAt && failure.absence);

  useEffect(() => {
    if (failed) return;
    const leaving = new AbortController();
    locatePhoto(device, api, fileId, leaving.signal).then(setUri, (error: unknown) =>
      setFailure({
        absence: failureCodeOf(error) === 'no_network' ? 'offline' : 'failed',
        lastSyncAt: store.getState().notes.lastSyncAt,
      }),
    );
    return () => leaving.abort();
  }, [device, api, store, fileId, failed]);

  return { uri, absence: failed || 'loading', retry: () => setFailure(undefined) };
}
