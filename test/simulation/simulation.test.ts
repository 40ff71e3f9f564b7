import { afterAll, expect, test } from 'vitest';
import { runOnce } from './run';
import { describeRun, simulate, startSimulationServer } from './simulate';

const server = await startSimulationServer();
afterAll(server.stop);

test('random work under random faults keeps the promise', async () => {
  const failures = [];
  const summary = await simulate(server, { runs: 20, seed: 1 }, (run) => {
    if (run.problems.length > 0) failures.push(describeRun(run));
  });
  expect(summary, failures.join('\n')).toBe('runs=20 lost=0 duplicated=0 diverged=0 leaked=0');
});

test('a seed replays step for step', async () => {
  const [first, second] = await Promise.all([runOnce(server, 21), runOnce(server, 21)]);
  expect(second).toEqual(first);
});
