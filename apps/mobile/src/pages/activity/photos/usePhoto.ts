import { failureCodeOf } from '@tenon/api-client';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useDevice, useEngine } from '../../../hooks/useServices';
import { photoFileName } from '../../../infrastructure/device';
import { fetchFile } from '../../../infrastructure/fetchFile';

type Absence = 'loading' | 'offline' | 'failed';

interface ShownPhoto {
  uri?: string;
  /** Why there is no address yet. */
  absence: Absence;
  retry(): void;
}

/** A photo is fetched once. From then on, as for one taken here, the phone's copy shows with no connection. */
export function usePhoto(fileId: string): ShownPhoto {
  const { downloads, photoFiles } = useDevice();
  const { api, store } = useEngine();
  const [uri, setUri] = useState<string>();
  const [failure, setFailure] = useState<{ absence: Absence; lastSyncAt: string | null }>();
  // The next sync that works proves the connection, so that is when to try again.
  const failed = useAppSelector(({ notes }) => failure?.lastSyncAt === notes.lastSyncAt && failure.absence);

  useEffect(() => {
    if (failed) return;
    const leaving = new AbortController();
    const name = photoFileName(fileId);
    const locate = async (): Promise<string> =>
      (await downloads.uriOf(name)) ??
      (await photoFiles.uriOf(fileId)) ??
      downloads.save(name, await fetchFile(api, `/files/${fileId}`, leaving.signal));
    locate().then(setUri, (error: unknown) =>
      setFailure({
        absence: failureCodeOf(error) === 'no_network' ? 'offline' : 'failed',
        lastSyncAt: store.getState().notes.lastSyncAt,
      }),
    );
    return () => leaving.abort();
  }, [api, store, downloads, photoFiles, fileId, failed]);

  return { uri, absence: failed || 'loading', retry: () => setFailure(undefined) };
}
