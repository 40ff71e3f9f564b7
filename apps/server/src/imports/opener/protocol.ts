import type { FileFailure } from '../table/refusals';
import type { Sheet } from '../table/sheet';

/** The limits come with the request, so that an opener starts without loading the domain package. */
export interface OpenRequest {
  content: Buffer;
  encoding?: string;
  maxBytes: number;
  maxRows: number;
}

export type OpenedFile = { text: string } | { sheets: Sheet[] };
export type OpenReply = OpenedFile | { failure: FileFailure };

/** Makes this process an opener, which answers the server's one request. A file that `open` throws on is unreadable. */
export function serveOneFile(open: (request: OpenRequest) => Promise<OpenReply>): void {
  process.once('message', async (request: OpenRequest) => {
    process.send?.(await open(request).catch((): OpenReply => ({ failure: 'format' })));
  });
}
