import type { FastifyBaseLogger } from 'fastify';
import { pino, type LevelWithSilent } from 'pino';

export function createLog(level: LevelWithSilent): FastifyBaseLogger {
  return pino({
    level,
    serializers: {
      // PostgreSQL's errors quote whole rows in their other fields, answers included.
      err: ({ name, message, stack, code }: Error & { code?: string }) => ({ name, message, stack, code }),
    },
  });
}
