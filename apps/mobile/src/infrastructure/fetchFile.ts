import type { ApiClient } from '@tenon/api-client';
import type { AxiosResponseTransformer } from 'axios';
import { z } from 'zod';
import type { FileContent } from './device';

const fileTypes = ['image/jpeg', 'application/pdf'];

// A Wi-Fi login page answers 200 too, and must not be kept as a photo.
const transformResponse: AxiosResponseTransformer = (body: ArrayBuffer, headers) =>
  fileTypes.includes(String(headers['content-type']))
    ? new Uint8Array(body)
    : JSON.parse(new TextDecoder().decode(body));

/** Fetches a photo or a record like any other call, so that a lapsed token is renewed on the way. */
export function fetchFile(api: ApiClient, url: string, signal?: AbortSignal): Promise<FileContent> {
  return api.call({ url, signal, responseType: 'arraybuffer', transformResponse }, z.instanceof(Uint8Array));
}
