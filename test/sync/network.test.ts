import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { selectAlarm, selectUnsent } from '../../apps/mobile/src/redux/attention';
import { syncStatusChanged } from '../../apps/mobile/src/redux/syncStatus';
import { photoUri } from '../support/photo';
import { startTestServer } from '../support/server';
import * as faults from '../support/virtualPhone/faults';
import { createScene } from '../support/virtualPhone/scene';

const { on, nth, offline, refused } = faults;
const server = await startTestServer();
afterAll(server.stop);
const photo = await photoUri();

describe('fault 1: a reply is lost', () => {
  test('each kind of change is applied once, and a later edit is kept without a conflict', async () => {
    const { phone, activity, enrollment, rating, onServer } = await createScene(server);
    await phone.writes.answer(activity.id, { hardest: 'The oven' });
    await phone.writes.command(activity.id, 'submit', activity.rev);
    await phone.writes.rate(rating('Getting there'));
    await phone.writes.sendMessage(enrollment.id, 'Done!');
    expect(await phone.sync(on('request', faults.replyLost))).toBe(false);
    expect(phone.queue).toHaveLength(4);

    await phone.writes.answer(activity.id, { hardest: 'The deck oven' });
    expect(await phone.sync(on('request', faults.sentTwice))).toBe(true);
    expect(await onServer()).toMatchObject({
      activity: { answers: { hardest: 'The deck oven' } },
      actions: ['save', 'submit', 'save'],
      ratings: ['Getting there'],
      messages: ['Done!'],
    });
    expect(phone.queue).toEqual([]);
    expect(selectAlarm(phone.state)).toBeNull();
  });

  test('a photo is stored once', async () => {
    const { phone, activity, onServer } = await createScene(server);
    await phone.writes.attachPhoto(activity.id, 'photo', photo);
    expect(await phone.sync(on('request', faults.replyLost, /files/))).toBe(false);
    expect(await phone.sync(on('request', faults.sentTwice))).toBe(true);
    expect(await onServer()).toMatchObject({
      actions: ['save'],
      files: [phone.shown(activity).answers.photo],
    });
  });
});

describe('fault 3: a 200 that is not our reply', () => {
  test.each([
    ['a Wi-Fi login page', faults.loginPage, ['One', 'Two', 'Three']],
    ['cut JSON', faults.replyCut, ['One', 'Two', 'Three']],
    ['an empty object', faults.answered(200, '{}'), ['One', 'Two', 'Three']],
    ['a result missing', faults.resultMissing(1), ['Two', 'Three']],
  ])('with %s, nothing leaves the queue unacknowledged', async (_, fault, left) => {
    const { phone, enrollment, onServer } = await createScene(server);
    for (const body of ['One', 'Two', 'Three']) await phone.writes.sendMessage(enrollment.id, body);
    expect(await phone.sync(on('request', fault))).toBe(false);
    expect(phone.queue.map(({ payload }) => payload.body)).toEqual(left);
    await phone.sync();
    expect((await onServer()).messages).toEqual(['One', 'Two', 'Three']);
  });

  test('a login page neither empties the booklet nor signs anyone out', async () => {
    const { phone, activity } = await createScene(server);
    for (const status of [200, 401, 403]) {
      expect(await phone.sync(on('request', faults.answered(status, '<html>Log in</html>')))).toBe(false);
    }
    expect(phone.shown(activity)).toBeDefined();
  });
});

describe('fault 5: something is stuck', () => {
  test('a rejected head holds back only its record, is tried five times, and then waits for the user', async () => {
    const { phoneOf, tutor, admin, addPerson, enroll, activity, enrollment, onServer } =
      await createScene(server);
    const other = await enroll(await addPerson('apprentice', 'Tom Girard'));
    const phone = await phoneOf(tutor);
    await phone.writes.answer(activity.id, { advice: 'Slow down' });
    await phone.writes.command(activity.id, 'submit', activity.rev);
    await phone.writes.sendMessage(other.id, 'Hello Tom');
    await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [] });

    for (let count = 0; count < 6; count++) expect(await phone.sync()).toBe(true);
    expect(phone.queue).toMatchObject([
      { rejection: 'not_found', attempts: 5 },
      { payload: { action: 'submit' } },
    ]);

    await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [tutor.id] });
    await phone.writes.retry(phone.queue[0].clientId);
    await phone.sync();
    expect((await onServer()).actions).toEqual(['save', 'submit']);
  });

  test('after a request that hangs, the queue drains with no network event', async () => {
    const { phone, enrollment, onServer } = await createScene(server);
    const silent = createServer().listen(0, '127.0.0.1');
    await once(silent, 'listening');
    onTestFinished(() => phone.engine.account.sync.stop().then(() => silent.close().closeAllConnections()));
    const hang = ({ config }, proceed) => {
      expect(config.timeout).toBeGreaterThan(0);
      Object.assign(config, { baseURL: `http://127.0.0.1:${silent.address().port}`, timeout: 20 });
      return proceed();
    };
    await phone.writes.sendMessage(enrollment.id, 'Still here');
    phone.fault = on('request', nth(1, hang));
    phone.engine.account.sync.start();
    await vi.waitFor(() => expect(phone.queue).toEqual([]), 30_000);
    expect((await onServer()).messages).toEqual(['Still here']);
  });

  test('five failures raise the banner, even across a restart, and time known to be offline counts none', async () => {
    const { phone, enrollment } = await createScene(server);
    await phone.writes.sendMessage(enrollment.id, 'Anyone there?');
    phone.engine.store.dispatch(syncStatusChanged({ offline: true }));
    for (let count = 0; count < 6; count++) await phone.sync(offline);
    expect(phone.queue).toMatchObject([{ attempts: 0 }]);

    for (const code of ['too_many_attempts', 'internal_error', 'unavailable', 'unavailable', 'unavailable']) {
      await phone.launch();
      expect(selectAlarm(phone.state)).toBeNull();
      await phone.sync(on('request', refused(code)));
    }
    expect(selectAlarm(phone.state)).toBe('failing');
    await phone.sync();
    expect([phone.queue, selectAlarm(phone.state)]).toEqual([[], null]);
  });

  test('"offline" outlasts the sync that was under way, and gives way to one that works in spite of it', async () => {
    const { phone } = await createScene(server);
    const loseSignal = () => phone.engine.store.dispatch(syncStatusChanged({ offline: true }));
    await phone.sync(on('request', (_, proceed) => proceed().finally(loseSignal)));
    expect(phone.state.syncStatus.offline).toBe(true);
    await phone.sync();
    expect(phone.state.syncStatus.offline).toBe(false);
  });

  test('a proxy with a size limit passes all but the change that is too large by itself', async () => {
    const { phone, activity, enrollment, onServer } = await createScene(server);
    const bodies = ['a', 'b', 'c', 'd', 'e'].map((letter) => letter.repeat(1_500));
    await phone.writes.answer(activity.id, { hardest: 'x'.repeat(9_000) });
    for (const body of bodies) await phone.writes.sendMessage(enrollment.id, body);
    const proxy = (request, proceed) =>
      request.config.data.length > 5_000 ? faults.answered(413, '<h1>Too large</h1>')(request) : proceed();
    expect(await phone.sync(on('request', proxy, /changes/))).toBe(true);
    expect((await onServer()).messages).toEqual(bodies);
    expect(selectUnsent(phone.state).refused).toMatchObject([[{ rejection: 'too_long' }]]);
  });

  test('a queue longer than one request goes whole and in order', async () => {
    const { phone, enrollment, onServer } = await createScene(server);
    const bodies = Array.from({ length: 520 }, (_, index) => `Note ${index}`);
    await Promise.all(bodies.map((body) => phone.writes.sendMessage(enrollment.id, body)));
    await phone.sync();
    expect((await onServer()).messages).toEqual(bodies);
  });

  test('typing with no signal does not lengthen the queue at each pause', async () => {
    const { phone, activity, onServer } = await createScene(server);
    for (let pause = 1; pause <= 20; pause++) {
      await phone.writes.answer(activity.id, { hardest: `Sentence ${pause}` });
      await phone.sync(offline);
    }
    expect(phone.queue).toHaveLength(2);
    await phone.sync();
    expect((await onServer()).activity.answers).toEqual({ hardest: 'Sentence 20' });
  });
});

test.each([-1, 1])('fault 12: U+0000, half an emoji and a clock %i year off are synced', async (years) => {
  const { phone, activity, enrollment, rating, onServer } = await createScene(server);
  const text = 'Hot\0 oven \uD83D';
  phone.clockErrorMs = years * 365 * 24 * 3_600_000;
  await phone.writes.answer(activity.id, { hardest: text });
  await phone.writes.command(activity.id, 'submit', activity.rev, text);
  await phone.writes.rate(rating(text));
  await phone.writes.sendMessage(enrollment.id, text);
  await phone.sync();
  const mended = 'Hot oven \uFFFD';
  expect(await onServer()).toMatchObject({
    activity: { state: 'submitted', answers: { hardest: mended } },
    ratings: [mended],
    messages: [mended],
  });
  expect(Date.parse(phone.state.cache.ratings[enrollment.id][0].ratedAt)).toBeLessThanOrEqual(Date.now());
});
