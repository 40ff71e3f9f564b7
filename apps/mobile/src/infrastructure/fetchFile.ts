import type { ApiClient } from '@tenon/api-client';
import type { FileContent } from './device';

/** Fetches a photo or a record like any other call, so that a lapsed token is renewed on the way. */
export function fetchFile(api: ApiClient, url: string, signal?: AbortSignal): Promise<FileContent> {
  return api.call({
    url,
    signal,
    responseType: 'arraybuffer',
    transformResponse: (body: ArrayBuffer, _headers, status) =>
      status === 200 ? new Uint8Array(body) : JSON.parse(new TextDecoder().decode(body)),
  });
}
