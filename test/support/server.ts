import { randomBytes } from 'node:crypto';
import { createLog } from '../../apps/server/src/log';
import { startServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { createDatabase, dropDatabase } from '../../dev/database';
import { freePort } from '../../dev/ports';
import { startInbox } from './inbox';

/** What a server needs around it: an empty database, an SMTP inbox, and the settings that name them. */
export async function prepareSite(overrides = {}) {
  const database = `tenon_test_${randomBytes(6).toString('hex')}`;
  const [inbox, port] = await Promise.all([startInbox(), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: await createDatabase(database),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Tenon <tenon@example.org>',
    PUBLIC_URL: url,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PORT: String(port),
    ...overrides,
  };
  return {
    url,
    database,
    environment,
    inbox,
    clear: () => Promise.all([inbox.stop(), dropDatabase(database)]),
  };
}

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
