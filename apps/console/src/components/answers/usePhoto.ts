import { useEffect, useReducer, useState } from 'react';
import { client } from '../../api/client';

interface LoadedPhoto {
  url?: string;
  failed?: boolean;
}

/** Fetches a photo with the admin's token, which an `img` cannot send, and frees it when it is no longer shown. */
export function usePhoto(fileId: string): LoadedPhoto & { retry(): void } {
  const [photo, setPhoto] = useState<LoadedPhoto>({});
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const request = new AbortController();
    const { signal } = request;
    let url = '';
    client.call<Blob>({ url: `/files/${fileId}`, responseType: 'blob', signal }).then(
      (content) => {
        url = URL.createObjectURL(content);
        setPhoto({ url });
      },
      () => {
        if (!signal.aborted) setPhoto({ failed: true });
      },
    );
    return () => {
      request.abort();
      URL.revokeObjectURL(url);
      setPhoto({});
    };
  }, [fileId, attempt]);

  return { ...photo, retry };
}
