import type { ApiClient } from '@tenon/api-client';
import type { FileContent } from './device';

/** Fetches a photo or a record like any other call, so that a lapsed token is renewed on the way. */
export async function fetchFile(api: ApiClient, url: string, signal?: AbortSignal): Promise<FileContent> {
  return new Uint8Array(await api.call<ArrayBuffer>({ url, signal, responseType: 'arraybuffer' }));
}
