import { parseCrontab, run, type Runner, type TaskList } from 'graphile-worker';
import { pruneSignInData } from '../auth/erase';
import { issueNewCode } from '../auth/newCode';
import { createMailTask } from '../mail/send';
import { smtpDelivery } from '../mail/smtp';
import { queueDigests } from '../reminders/digests';
import type { Services } from '../services';
import { pruneSyncData } from '../sync/prune';
import { jobLogger } from './logger';

const timetable = `
  * * * * * sendMail ?max=1
  2 * * * * queueDigests ?fill=1h&max=1
  11 3 * * * pruneSignInData ?fill=1d
  17 3 * * * pruneSyncData ?fill=1d
`;

export function startJobs(services: Services, crontab: string = timetable): Promise<Runner> {
  const taskList: TaskList = {
    issueNewCode: (job) => issueNewCode(services, job),
    pruneSignInData: () => pruneSignInData(services),
    pruneSyncData: () => pruneSyncData(services),
    queueDigests: () => queueDigests(services),
    sendMail: createMailTask(services, smtpDelivery(services.settings)),
  };
  return run({
    pgPool: services.pool,
    logger: jobLogger(services.log),
    noHandleSignals: true,
    concurrency: 3,
    taskList,
    parsedCronItems: parseCrontab(crontab),
  });
}
