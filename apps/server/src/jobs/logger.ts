import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

/** Passes on the queue's problems without their details, which hold the job's payload. */
export function jobLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });
}
