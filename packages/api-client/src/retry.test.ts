import { expect, test } from 'vitest';
import { ApiError } from './errors';
import { retryDelayMs } from './retry';

test.each([
  [1, undefined, 500, 1_000],
  [20, undefined, 15_000, 30_000],
  [1, 40, 40_500, 41_000],
  [1, 3_600, 300_500, 301_000],
])('after %i failures and a Retry-After of %s s, the wait is %i to %i ms', (failures, asked, least, most) => {
  const delayMs = retryDelayMs(failures, new ApiError('unavailable', 'Busy', 503, asked));
  expect(delayMs).toBeGreaterThanOrEqual(least);
  expect(delayMs).toBeLessThanOrEqual(most);
});
