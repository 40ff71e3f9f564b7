const firstDelayMs = 1_000;
const longestDelayMs = 30_000;

/** Doubles with each failure up to a cap, and is jittered so that clients don't all come back together. */
export function retryDelayMs(failures: number): number {
  return Math.min(longestDelayMs, firstDelayMs * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
}
