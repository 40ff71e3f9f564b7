import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useDevice, useEngine } from '../../../hooks/useServices';
import { photoIdsOf } from '../../../sync/outbox/pendingChange';

interface ShownPhoto {
  source: ImageSource | null;
  status: 'local' | 'refused' | 'attached' | 'unavailable';
  onError(): void;
}

/** The phone's own file until it is sent. After that the server's, which the image cache keeps for use offline. */
export function usePhotoSource(fileId: string): ShownPhoto {
  const { apiUrl, photoFiles } = useDevice();
  const { api, store } = useEngine();
  const [source, setSource] = useState<ImageSource | null>(null);
  const [failure, setFailure] = useState<{ lastSyncAt: string | null }>();
  const queued = useAppSelector(({ outbox }) => {
    const change = outbox.changes.find((queued) => photoIdsOf(queued).includes(fileId));
    return change && !outbox.storageFailing && (change.rejection ? 'refused' : 'local');
  });
  // The next sync that works proves the connection and renews the token, so that is when to try again.
  const failed = useAppSelector(({ notes }) => failure?.lastSyncAt === notes.lastSyncAt);

  useEffect(() => {
    async function locate(): Promise<ImageSource> {
      const uri = await photoFiles.uriOf(fileId);
      if (uri) return { uri };
      const headers = { Authorization: `Bearer ${await api.accessToken()}` };
      return { uri: `${apiUrl}/files/${fileId}`, headers, cacheKey: fileId };
    }
    if (failed) setSource(null);
    else locate().then(setSource, () => setSource(null));
  }, [api, apiUrl, photoFiles, fileId, queued, failed]);

  return {
    source,
    status: failed ? 'unavailable' : queued || 'attached',
    onError: () => setFailure({ lastSyncAt: store.getState().notes.lastSyncAt }),
  };
}
