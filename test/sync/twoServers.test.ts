import { watchLive } from '@tenon/api-client';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { selectMessages } from '../../apps/mobile/src/redux/booklets';
import { startServerProcess } from '../../dev/serverProcess';
import { activityChange } from '../support/changes';
import { startTestServer } from '../support/server';
import { on } from '../support/virtualPhone/faults';
import { VirtualPhone } from '../support/virtualPhone/phone';
import { createScene } from '../support/virtualPhone/scene';

vi.stubGlobal('WebSocket', WebSocket);
const eventually = (check) => vi.waitFor(check, 55_000);

const server = await startTestServer();
afterAll(server.stop);

const environment = { ...server.environment, PORT: undefined, PGAPPNAME: 'tenon-process' };
const [first, second] = await Promise.all([1, 2].map(() => startServerProcess('source', environment)));
afterAll(() => Promise.all([first.stop('SIGKILL'), second.stop('SIGKILL')]));

test('a submission through one server wakes a phone and a console on the other', async () => {
  const { apprentice, tutor, admin, activity } = await createScene(server);
  const writer = await VirtualPhone.signedIn(first.url, apprentice);
  // Its timers are off and its token has expired, so only the live socket can make it renew the token and fetch.
  const reader = await VirtualPhone.signedIn(second.url, tutor);
  await reader.expireAccessToken();
  const onPhone = vi.fn(() => reader.engine.account.sync.now());
  const onConsole = vi.fn();
  const consoleApi = { ...reader.engine.api, accessToken: async () => admin.signedIn.accessToken };
  onTestFinished(watchLive(reader.engine.api, onPhone));
  onTestFinished(watchLive(consoleApi, onConsole));
  await eventually(() => expect(onPhone).toHaveResolvedTimes(2));
  await eventually(() => expect(onConsole).toHaveBeenCalled());
  onConsole.mockClear();

  await writer.writes.answer(activity.id, { hardest: 'The oven' });
  await writer.writes.command(activity.id, 'submit', activity.rev);
  await writer.sync();
  await eventually(() => expect(reader.shown(activity).state).toBe('submitted'));
  await eventually(() => expect(onConsole).toHaveBeenCalled());
});

test('with no live socket, 30 seconds bring the change', async () => {
  const { apprentice, tutor, activity } = await createScene(server);
  const reader = await VirtualPhone.signedIn(second.url, tutor);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  reader.engine.account.sync.start();
  await reader.sync();
  await apprentice.push(activityChange(activity, 'submit', { answers: { hardest: 'The oven' } }));
  vi.advanceTimersByTime(30_000);
  vi.useRealTimers();
  await eventually(() => expect(reader.shown(activity).state).toBe('submitted'));
  await reader.engine.account.sync.stop();
});

test('50 phones lose and repeat nothing when a server is killed and the database connections are cut', async () => {
  const { addPerson, enroll, referent, orgId } = await createScene(server);
  const { pool } = server.services;
  const healthy = [first, second];
  let turn = 0;
  const loadBalancer = on('request', ({ config }, proceed) => {
    config.baseURL = healthy[turn++ % healthy.length].url;
    return proceed();
  });
  const phones = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const apprentice = await addPerson('apprentice', `Apprentice ${index + 1}`);
      const { id: enrollmentId } = await enroll(apprentice);
      const phone = await VirtualPhone.signedIn(first.url, apprentice);
      const [activity] = phone.state.cache.activities[enrollmentId];
      phone.engine.account.sync.start();
      onTestFinished(() => phone.engine.account.sync.stop());
      return Object.assign(phone, { enrollmentId, activity, fault: loadBalancer });
    }),
  );

  const disasters = {
    'A server is killed': () => first.stop('SIGKILL').then(() => healthy.shift()),
    'The connections are cut': () =>
      pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'tenon-process'`),
    'Calm again': () => undefined,
  };
  const written = [];
  for (const [name, strike] of Object.entries(disasters)) {
    const texts = [1, 2].map((number) => `${name} ${number}`);
    written.push(...texts);
    let finished = 0;
    await Promise.all(
      phones.map(async ({ engine, writes, activity, enrollmentId }) => {
        for (const text of texts) {
          await writes.answer(activity.id, { hardest: text });
          await writes.command(activity.id, 'submit', activity.rev);
          await writes.sendMessage(enrollmentId, text);
          if (text === texts[0]) await engine.account.sync.now();
        }
        // Half the phones then have their last requests in flight, and nothing but their own timers to recover.
        if (++finished === phones.length / 2) await strike();
      }),
    );
    await eventually(() => expect(phones.flatMap(({ queue }) => queue)).toHaveLength(0));
  }

  expect(phones.flatMap(({ requests }) => requests).some(({ reply }) => !reply)).toBe(true);
  const { rows } = await pool.query(
    `select array_agg(events.answers ->> 'hardest' order by events.rev) filter (where action = 'save') as answers,
       count(*) filter (where action = 'submit') as submissions
     from activity_events as events join activities on id = activity_id where org_id = $1 group by id`,
    [orgId],
  );
  expect(rows).toEqual(phones.map(() => ({ answers: written, submissions: written.length })));
  const { state } = await VirtualPhone.signedIn(second.url, referent);
  for (const { enrollmentId } of phones) {
    expect(selectMessages(state, enrollmentId).map(({ body }) => body)).toEqual(written);
  }
}, 180_000);
