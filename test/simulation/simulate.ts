import { startTestServer } from '../support/server';
import { problemKinds } from './checks';
import { runOnce } from './run';

/** Each may hold two of the server's ten connections. */
const runsAtOnce = 4;

export async function startSimulationServer() {
  const server = await startTestServer();
  // No run cuts the power, so waiting for the disk would only slow them down.
  await server.services.pool.query(`alter database ${server.database} set synchronous_commit = off`);
  await server.restart();
  return server;
}

/** Plays the seeds from `seed` on, each in an organization of its own, and returns the line that sums them up. */
export async function simulate(server, { runs, seed }, onRun) {
  const totals = Object.fromEntries(['runs', ...problemKinds].map((name) => [name, 0]));
  const summary = () =>
    Object.entries(totals)
      .map((total) => total.join('='))
      .join(' ');
  const seeds = Array.from({ length: runs }, (_, index) => seed + index).values();

  async function playRemainingSeeds() {
    for (const next of seeds) {
      const run = await runOnce(server, next);
      totals.runs++;
      for (const [kind] of run.problems) totals[kind]++;
      onRun(run, totals.runs, summary());
    }
  }
  await Promise.all(Array.from({ length: runsAtOnce }, playRemainingSeeds));
  return summary();
}

export function describeRun({ seed, steps, problems }) {
  return [
    `Seed ${seed}. Replay it with: npm run simulate -- --runs 1 --seed ${seed}`,
    ...steps.map((step, index) => `${String(index + 1).padStart(4)}. ${step}`),
    ...problems.map(([kind, sentence]) => `  ${kind}: ${sentence}`),
  ].join('\n');
}
