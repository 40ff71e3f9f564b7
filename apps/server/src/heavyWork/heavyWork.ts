import { extname } from 'node:path';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { Tinypool } from 'tinypool';
import { Refusal } from '../http/refusal';
import type { PreviewOutcome, PreviewTask } from './previewTask';
import type { RecordTask } from './recordTask';
import { createTurns } from './turns';

const longestTaskMs = 30_000;

// Run from source, a task is TypeScript. In a build, it is a bundle beside the server's.
const extension = extname(import.meta.url);
const loader = extension === '.ts' ? ['--import', 'tsx'] : [];

/**
 * Reading a file or drawing a record blocks for up to seconds, and needs libraries as large as the server.
 * So both are done in a process of their own, with bounded memory and time, and the server only passes bytes along.
 */
export interface HeavyWork {
  /** Gives the preview as JSON. */
  preview(request: FastifyRequest, task: PreviewTask): Promise<Buffer>;
  drawRecord(request: FastifyRequest, task: RecordTask): Promise<Buffer>;
  close(): Promise<void>;
}

export function createHeavyWork(databaseUrl: string, log: FastifyBaseLogger): HeavyWork {
  const pool = new Tinypool({
    runtime: 'child_process',
    execArgv: [...loader, '--max-old-space-size=320', '--max-semi-space-size=2', '--heap-growing-percent=30'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    // An admin who corrects a column sends the file again, and a cohort asks for its records together.
    idleTimeout: 30_000,
    maxMemoryLimitBeforeRecycle: 48 * 2 ** 20,
  });
  const report = (err: Error): void => log.warn({ err }, 'The process for heavy work was stopped');
  // A task would go on waiting for a process that died while starting.
  pool.on('error', report).on('error', () => pool.cancelPendingTasks());
  // Tasks wait here and not in the pool, so that their time counts from their turn.
  const inTurn = createTurns();
  let loaded: string | undefined;

  async function run<Result>(module: 'previewTask' | 'recordTask', task: object): Promise<Result> {
    // Only a new process gives back the memory of the other task's libraries.
    if (module !== loaded) await pool.recycleWorkers();
    loaded = module;
    const filename = new URL(module + extension, import.meta.url).href;
    return pool.run(task, { filename, signal: AbortSignal.timeout(longestTaskMs) });
  }

  return {
    async preview(request, task) {
      const outcome = await inTurn(request, () =>
        run<PreviewOutcome>('previewTask', { ...task, orgId: request.caller.orgId }).catch((err: Error) => {
          report(err);
          throw new Refusal('too_large', 'This file takes too much time or memory to read. Split it.');
        }),
      );
      if ('json' in outcome) return Buffer.from(outcome.json);
      throw 'error' in outcome ? outcome.error : new Refusal(outcome.code, outcome.message);
    },
    drawRecord: async (request, task) =>
      Buffer.from(await inTurn(request, () => run<Uint8Array>('recordTask', task))),
    close: () => pool.destroy(),
  };
}
