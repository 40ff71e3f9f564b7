import { fork } from 'node:child_process';
import { limits } from '@tenon/domain';
import { Semaphore } from 'async-mutex';
import { refuseFile, type FileFailure } from '../table/refusals';
import { mostLines, type Sheet } from '../table/sheet';

export interface OpenRequest {
  content: Buffer;
  encoding?: string;
  maxBytes: number;
  maxRows: number;
}

type OpenedFile = { text: string } | { sheets: Sheet[] };
export type OpenReply = OpenedFile | { failure: FileFailure };

const turns = new Semaphore(2);

function askOpener(request: OpenRequest): Promise<OpenReply> {
  const opener = fork(new URL('./openerProcess.js', import.meta.url), {
    execArgv: ['--max-old-space-size=160'],
    timeout: 20_000,
    serialization: 'advanced',
    stdio: 'ignore',
    env: {},
  });
  return new Promise<OpenReply>((resolve, reject) => {
    opener.once('message', resolve).on('error', reject);
    // It ends on a signal when it runs out of memory or time.
    opener.once('close', (code, signal) =>
      signal ? resolve({ failure: 'size' }) : reject(new Error(`The file opener exited with code ${code}.`)),
    );
    opener.send(request);
  }).finally(() => opener.kill());
}

/**
 * A workbook's sheets, or the text of any other file. The libraries block while they work, and a small file can
 * unpack to gigabytes, so they run in a process of their own with bounded memory and time.
 */
export async function openFile(content: Buffer, encoding?: string): Promise<OpenedFile> {
  const request = { content, encoding, maxBytes: limits.importBytes, maxRows: mostLines };
  const reply = await turns.runExclusive(() => askOpener(request));
  if ('failure' in reply) throw refuseFile(reply.failure);
  return reply;
}
