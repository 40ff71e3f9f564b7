import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { limits } from '@tenon/domain';
import { Semaphore } from 'async-mutex';
import { refuseFile } from '../table/refusals';
import { mostLines } from '../table/sheet';
import type { OpenedFile, OpenReply, OpenRequest } from './protocol';

// Run from source, the openers are TypeScript. In a build, they are bundles beside the server's.
const extension = extname(import.meta.url);
const loader = extension === '.ts' ? ['--import', 'tsx'] : [];

const zipSignature = 'PK\x03\x04';
const turns = new Semaphore(2);

function askOpener(request: OpenRequest): Promise<OpenReply> {
  const name = request.content.toString('latin1', 0, 4) === zipSignature ? 'workbookOpener' : 'textOpener';
  const opener = fork(new URL(name + extension, import.meta.url), {
    execArgv: [...loader, '--max-old-space-size=160'],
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
