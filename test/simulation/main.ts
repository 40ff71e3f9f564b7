import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../../apps/server/src/command';
import { describeRun, simulate, startSimulationServer } from './simulate';

const runsPerProgressLine = 250;

const optionsSchema = z.object({
  runs: z.coerce.number().int().min(1).default(200),
  seed: z.coerce.number().int().min(0).default(1),
});

await runCommand(async () => {
  const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
  const options = optionsSchema.safeParse(values).data;
  if (!options) throw new Error('Give whole numbers: npm run simulate -- --runs 200 --seed 1');

  const server = await startSimulationServer();
  const summary = await simulate(server, options, (run, played, soFar) => {
    if (run.problems.length > 0) process.exitCode = 1;
    if (run.problems.length > 0 || options.runs === 1) console.log(describeRun(run));
    if (played % runsPerProgressLine === 0 && played < options.runs) console.log(soFar);
  }).finally(server.stop);
  console.log(summary);
});
