import { randomUUID } from 'node:crypto';
import { syncResponseSchema } from '@tenon/domain';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { Engine } from '../../apps/mobile/src/sync/engine';
import { createMemoryDevice } from '../../dev/memoryDevice';
import { startMemoryServer } from '../../dev/memoryServer/server';
import { samplePassword } from '../../dev/people';
import { daysFromNow, invite, newPassword } from '../support/accounts';
import { createCenter } from '../support/center';
import { activityChange, messageChange, ratingChange } from '../support/changes';
import { httpClient, multipart } from '../support/http';
import { photoOf } from '../support/photo';
import { startTestServer } from '../support/server';

const real = await startTestServer();
afterAll(real.stop);

/** Sets a center up on the real server and, for the in-memory one, hands it a copy. */
async function setUp(kind, { closed = false } = {}) {
  const center = await createCenter(real);
  const { activity } = await center.distribute();
  const invited = await invite(real, center.admin);
  real.clock.now = daysFromNow(-15);
  const expired = await invite(real, center.admin);
  real.clock.now = undefined;
  const classmate = await center.addPerson('apprentice', 'Noah Garcia');
  for (const person of [invited, expired, classmate]) await center.enroll(person, { tutorIds: [] });
  await center.admin.patch(`/admin/cohorts/${center.cohort.id}`, { closed });

  let server = real;
  if (kind === 'in-memory') {
    server = await startMemoryServer(await center.referent.get('/sync'), [
      { ...invited, expiresAt: daysFromNow(14).toISOString() },
      { ...expired, expiresAt: daysFromNow(-1).toISOString() },
    ]);
    onTestFinished(server.stop);
  }

  const anonymous = httpClient(server.url);
  async function logIn({ email }) {
    const signedIn = await anonymous.post('/auth/login', { email, password: samplePassword });
    const client = httpClient(server.url, signedIn.accessToken);
    return {
      ...client,
      signedIn,
      push: async (...changes) => (await client.post('/changes', { changes })).results,
    };
  }
  return { ...center, server, activity, invited, expired, classmate, anonymous, logIn };
}

describe.each(['real', 'in-memory'])('the %s server', (kind) => {
  test('redeems an invitation once, then signs in and refreshes', async () => {
    const { server, anonymous, invited, expired } = await setUp(kind);
    const post = async (route, payload) => (await anonymous.send('POST', `/auth/${route}`, payload)).body;
    const redeem = ({ email, code }, password = newPassword) => post('redeem', { email, code, password });

    expect(await redeem({ ...invited, code: expired.code })).toMatchObject({ error: 'invalid_credentials' });
    expect(await redeem(expired)).toMatchObject({ error: 'code_expired' });
    expect(await redeem(invited, 'short')).toMatchObject({ error: 'weak_password' });
    expect(await redeem(invited)).toMatchObject({ user: { id: invited.id, status: 'active' } });
    expect(await redeem(invited, 'another long phrase')).toMatchObject({ error: 'code_used' });

    expect(await post('login', { email: invited.email, password: 'wrong' })).toMatchObject({
      error: 'invalid_credentials',
    });
    const { refreshToken } = await post('login', {
      email: invited.email.toUpperCase(),
      password: newPassword,
    });
    const { accessToken } = await post('refresh', { refreshToken });
    expect((await httpClient(server.url, accessToken).send('GET', '/sync')).status).toBe(200);
    expect((await anonymous.send('GET', '/sync')).status).toBe(401);
  });

  test('applies changes once, and brings only the news to the next pull', async () => {
    const { apprentice, tutor, activity, enrollment, skills, logIn } = await setUp(kind);
    const [writer, reader] = [await logIn(apprentice), await logIn(tutor)];
    const { cursor } = syncResponseSchema.parse(await reader.get('/sync'));
    const changes = [
      activityChange(activity, 'submit', { answers: { hardest: 'The oven' } }),
      ratingChange(enrollment, skills[0], 2),
      messageChange(enrollment, 'Done'),
    ];
    const results = await writer.push(...changes);
    expect(results.map(({ status }) => status)).toEqual(['accepted', 'accepted', 'accepted']);
    expect(await writer.push(...changes)).toEqual(results);

    const [activities, ratings, messages] = results.map(({ record }) => [record]);
    const news = await reader.get(`/sync?since=${cursor}`);
    expect(news).toEqual({
      cursor: expect.any(String),
      more: false,
      reset: false,
      activities,
      ratings,
      messages,
    });
    expect((await reader.get('/sync?since=unknown')).reset).toBe(true);
  });

  test('reports conflicts, and holds back only the record of a rejected change', async () => {
    const { apprentice, activity, enrollment, logIn } = await setUp(kind);
    const [phone, tablet] = [await logIn(apprentice), await logIn(apprentice)];
    await phone.push(
      activityChange(activity, 'save', { answers: { hardest: 'Shaping', goal: 'Bake alone' } }),
    );

    expect(
      await tablet.push(
        activityChange(activity, 'save', { answers: { hardest: 'Scoring', goal: null } }),
        activityChange(activity, 'validate'),
        activityChange(activity, 'submit'),
        messageChange(enrollment, 'Unaffected'),
      ),
    ).toMatchObject([
      { status: 'conflict', record: { answers: { hardest: 'Scoring', goal: 'Bake alone' } } },
      { status: 'rejected', reason: 'not_allowed' },
      { status: 'rejected', reason: 'held_back' },
      { status: 'accepted' },
    ]);
    expect((await phone.send('POST', '/changes', { changes: 'all' })).body.error).toBe('invalid_request');
  });

  test('keeps a booklet and its photos from a classmate', async () => {
    const { apprentice, tutor, classmate, activity, logIn } = await setUp(kind);
    const id = randomUUID();
    const form = multipart(await photoOf().toBuffer(), { id, activityId: activity.id });
    expect(await (await logIn(apprentice)).post('/files', form)).toEqual({ fileId: id });
    expect((await (await logIn(tutor)).send('GET', `/files/${id}`)).status).toBe(200);

    const outsider = await logIn(classmate);
    expect((await outsider.send('GET', `/files/${id}`)).status).toBe(404);
    expect(JSON.stringify(await outsider.get('/sync'))).not.toContain(activity.id);
    expect(await outsider.push(activityChange(activity, 'save'))).toMatchObject([{ reason: 'not_found' }]);
  });

  test('gives the record to the apprentice of a closed cohort only', async () => {
    const running = await setUp(kind);
    expect((await (await running.logIn(running.apprentice)).send('POST', '/record')).body.error).toBe(
      'record_not_ready',
    );

    const { apprentice, tutor, logIn } = await setUp(kind, { closed: true });
    expect((await (await logIn(tutor)).send('POST', '/record')).body.error).toBe('forbidden');
    const graduate = await logIn(apprentice);
    expect(String(await graduate.get((await graduate.post('/record')).url))).toMatch(/^%PDF/);
  });

  test('files one deletion request, however often it is asked', async () => {
    const { tutor, logIn } = await setUp(kind);
    const client = await logIn(tutor);
    const request = await client.post('/deletion-requests');
    expect(request).toMatchObject({ userId: tutor.id, state: 'pending' });
    expect(await client.post('/deletion-requests')).toEqual(request);
    expect((await client.get('/sync')).deletionRequests).toEqual([request]);
  });
});

test('the in-memory server’s switches put the phone through no network, rejection and latency', async () => {
  const { server, apprentice, enrollment, logIn } = await setUp('in-memory');
  const phone = new Engine(server.url, createMemoryDevice());
  await phone.signIn((await logIn(apprentice)).signedIn);
  const { sync, writes } = phone.account;
  await sync.now();
  await writes.sendMessage(enrollment.id, 'Hello');

  server.switches.offline = true;
  await sync.now();
  expect(phone.store.getState().syncStatus.lastFailure).toBe('no_network');

  Object.assign(server.switches, { offline: false, rejectWith: 'not_allowed' });
  await sync.now();
  expect(phone.store.getState().outbox.changes).toMatchObject([{ rejection: 'not_allowed' }]);

  Object.assign(server.switches, { rejectWith: null, latencyMs: 200 });
  await expect(phone.api.call({ url: '/sync', timeout: 10 })).rejects.toMatchObject({ code: 'no_network' });
  await sync.now();
  expect(phone.store.getState().outbox.changes).toEqual([]);
});
