import { ApiError } from './errors';

const firstDelayMs = 1_000;
const longestDelayMs = 30_000;
/** A proxy that asks for an hour must not keep work on a phone for that long. */
const longestAskedMs = 5 * 60_000;

/**
 * Doubles with each failure up to a cap, and is jittered so that clients don't all come back together.
 * It comes on top of the wait that the server asked for, if any.
 */
export function retryDelayMs(failures: number, error?: unknown): number {
  const askedMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1_000 : 0;
  const backOffMs = Math.min(longestDelayMs, firstDelayMs * 2 ** (failures - 1));
  return Math.min(longestAskedMs, askedMs) + backOffMs * (0.5 + Math.random() / 2);
}
