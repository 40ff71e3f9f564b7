import { extname } from 'node:path';
import { Semaphore } from 'async-mutex';
import type { FastifyBaseLogger } from 'fastify';
import { Tinypool } from 'tinypool';
import { Refusal } from '../http/refusal';
import type { PreviewOutcome, PreviewTask } from './previewProcess';

const filesAtOnce = 2;
const longestReadMs = 30_000;

// Run from source, the process is TypeScript. In a build, it is a bundle beside the server's.
const extension = extname(import.meta.url);
const loader = extension === '.ts' ? ['--import', 'tsx'] : [];

/**
 * Reading a file blocks for up to seconds, and a small one can unpack to gigabytes. So previews are made in
 * processes of their own, with bounded memory and time, and the server only passes bytes along.
 */
export interface Previewer {
  /** Gives the preview as JSON. */
  preview(task: PreviewTask): Promise<Buffer>;
  close(): Promise<void>;
}

export function createPreviewer(databaseUrl: string, log: FastifyBaseLogger): Previewer {
  const processes = new Tinypool({
    runtime: 'child_process',
    filename: new URL(`previewProcess${extension}`, import.meta.url).href,
    execArgv: [...loader, '--max-old-space-size=192', '--max-semi-space-size=4'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: filesAtOnce,
    // An admin who corrects a column sends the file again.
    idleTimeout: 30_000,
  });
  const report = (err: Error): void => log.warn({ err }, 'A preview process was stopped');
  processes.on('error', report);
  // Files wait here and not in the pool, so that their time counts from their turn.
  const turns = new Semaphore(filesAtOnce);

  function run(task: PreviewTask): Promise<PreviewOutcome> {
    return processes.run(task, { signal: AbortSignal.timeout(longestReadMs) }).catch((err: Error) => {
      report(err);
      throw new Refusal('too_large', 'This file takes too much time or memory to read. Split it.');
    });
  }

  return {
    async preview(task) {
      const outcome = await turns.runExclusive(() => run(task));
      if ('json' in outcome) return Buffer.from(outcome.json);
      throw 'error' in outcome ? outcome.error : new Refusal(outcome.code, outcome.message);
    },
    close: () => processes.destroy(),
  };
}
