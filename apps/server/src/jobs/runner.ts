import { run, type Runner, type TaskList } from 'graphile-worker';
import type { Services } from '../services';
import { pruneSyncData } from '../sync/prune';
import { jobLogger } from './logger';

export function startJobs(services: Services): Promise<Runner> {
  const taskList: TaskList = {
    pruneSyncData: () => pruneSyncData(services),
  };
  const crontab = `
    17 3 * * * pruneSyncData ?fill=1d
  `;
  return run({
    pgPool: services.pool,
    logger: jobLogger(services.log),
    noHandleSignals: true,
    concurrency: 3,
    taskList,
    crontab,
  });
}
