import { createLog } from '../../apps/server/src/log';
import { startServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { prepareSite } from '../../dev/site';

/** The real server, in this process. Set `clock.now` to a Date to stop its time. */
export async function startTestServer(overrides) {
  return startServerOn(await prepareSite(overrides));
}

export async function startServerOn({ url, database, environment, inbox, clear }) {
  const clock = { now: undefined };
  // No timetable, so that no test depends on the hour at which it runs.
  const time = { now: () => clock.now ?? new Date(), crontab: '' };
  const start = () => startServer(readSettings(environment), createLog('error'), time);
  let running = await start();

  return {
    url,
    database,
    environment,
    inbox,
    clock,
    get services() {
      return running.services;
    },
    async restart(whileStopped) {
      await running.stop();
      await whileStopped?.();
      running = await start();
    },
    async stop() {
      await running.stop();
      await clear();
    },
  };
}
