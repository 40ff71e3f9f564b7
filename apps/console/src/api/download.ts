import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { notifyFailure } from '../components/notify';
import { client } from './client';

function saveFile(content: Blob, fileName: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Downloads a file that needs the admin's token, which a plain link cannot send. A failure is shown. */
export function useDownload(): {
  download(request: AxiosRequestConfig, fileName: string): void;
  downloading: boolean;
} {
  const [downloading, setDownloading] = useState(false);
  function download(request: AxiosRequestConfig, fileName: string): void {
    setDownloading(true);
    client
      .call<Blob>({ ...request, responseType: 'blob' })
      .then((content) => saveFile(content, fileName), notifyFailure)
      .finally(() => setDownloading(false));
  }
  return { download, downloading };
}
