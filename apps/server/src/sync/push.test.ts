import { randomUUID } from 'node:crypto';
import { messageFrom, ratingFrom } from '@tenon/domain';
import { afterAll, expect, test } from 'vitest';
import { createCenter } from '../../../../test/support/center';
import { activityChange, messageChange, ratingChange } from '../../../../test/support/changes';
import { startTestServer } from '../../../../test/support/server';

const server = await startTestServer();
afterAll(server.stop);
const center = await createCenter(server);
const { admin, apprentice, tutor, enrollment, skills, distribute } = center;

const reasonsOf = (results) => results.map(({ reason, status }) => reason ?? status);

test.each([
  ['no changes', {}, /changes/],
  [
    'a record id that is no UUID',
    { changes: [{ ...messageChange(enrollment, 'Hi'), recordId: '7' }] },
    /changes\.0\.recordId/,
  ],
  ['a negative revision', { changes: [{ ...messageChange(enrollment, 'Hi'), baseRev: -1 }] }, /baseRev/],
  ['a device id with U+0000', { changes: [], deviceId: 'a\0' }, /deviceId/],
  ['501 changes', { changes: Array(501).fill(messageChange(enrollment, 'Hi')) }, /500/],
])('a request with %s is refused, and says why', async (_, payload, cause) => {
  expect(await apprentice.send('POST', '/changes', payload)).toMatchObject({
    status: 400,
    body: { error: 'invalid_request', message: expect.stringMatching(cause) },
  });
});

test('a body that is not JSON is refused in the same shape', async () => {
  const headers = {
    authorization: `Bearer ${apprentice.signedIn.accessToken}`,
    'content-type': 'application/json',
  };
  const response = await fetch(`${server.url}/changes`, { method: 'POST', headers, body: '{"changes": [' });
  expect([response.status, (await response.json()).error]).toEqual([400, 'invalid_request']);
});

test('an admin neither pulls nor pushes', async () => {
  expect((await admin.send('GET', '/sync')).status).toBe(403);
  expect((await admin.send('POST', '/changes', { changes: [] })).status).toBe(403);
});

test('nobody writes to, or learns anything of, another’s booklet', async () => {
  const { activity } = await distribute();
  const theirs = messageChange(enrollment, 'Private');
  await apprentice.push(theirs);
  const classmate = await center.addPerson('apprentice', 'Noah Garcia');
  const elsewhere = await createCenter(server);

  for (const [outsider, own, skill] of [
    [classmate, await center.enroll(classmate), skills[0]],
    [elsewhere.referent, elsewhere.enrollment, elsewhere.skills[0]],
  ]) {
    const results = await outsider.push(
      activityChange(activity, 'save', { answers: { goal: 'Mine now' } }),
      messageChange(enrollment, 'Hello'),
      ratingChange(enrollment, skills[0], 4),
      ratingChange(own, skill, 4, { activityId: activity.id }),
      { ...messageChange(own, 'Same id'), recordId: theirs.recordId, clientId: theirs.clientId },
    );
    expect(reasonsOf(results)).toEqual([
      'not_found',
      'not_found',
      'not_found',
      'not_found',
      'invalid_change',
    ]);
    expect(results.filter(({ record }) => record)).toEqual([]);
  }
  expect(reasonsOf(await apprentice.push(ratingChange(enrollment, elsewhere.skills[0], 4)))).toEqual([
    'unknown_skill',
  ]);
});

test('a bad change is rejected by itself, and names its fault', async () => {
  const { activity } = await distribute();
  const results = await apprentice.push(
    messageChange(enrollment, 'x'.repeat(2_001)),
    ratingChange(enrollment, skills[0], 5),
    { ...messageChange(enrollment, 'Hi'), entity: 'cohort' },
    activityChange(activity, 'save', { answers: { goal: 'x'.repeat(20_001) } }),
    messageChange(enrollment, 'x'.repeat(2_000)),
  );
  expect(reasonsOf(results)).toEqual([
    'invalid_change',
    'invalid_change',
    'invalid_change',
    'too_long',
    'accepted',
  ]);
  expect([results[0].message, results[3].message]).toEqual([
    expect.stringContaining('2000'),
    expect.stringContaining('20000'),
  ]);
});

test('an answer may name only a photo that was uploaded', async () => {
  const { activity } = await distribute();
  const results = await apprentice.push(
    activityChange(activity, 'save', { answers: { photo: randomUUID() } }),
  );
  expect(reasonsOf(results)).toEqual(['photo_missing']);
});

test('every action is kept with who did it and what it wrote', async () => {
  const { activity } = await distribute();
  const results = await apprentice.push(
    activityChange(activity, 'save', { answers: { hardest: 'The' } }),
    activityChange(activity, 'save', { answers: { hardest: 'The oven' } }),
    activityChange(activity, 'submit'),
  );
  const [{ record }] = await tutor.push(
    activityChange(results[2].record, 'reopen', { comment: 'Which oven?' }),
  );

  expect(record.timeline.map(({ action }) => action)).toEqual(['save', 'submit', 'reopen']);
  const events = server.services.db
    .selectFrom('activityEvents')
    .selectAll()
    .where('activityId', '=', activity.id);
  expect(await events.orderBy('rev').execute()).toMatchObject([
    { action: 'save', userId: apprentice.id, answers: { hardest: 'The' } },
    { action: 'save', userId: apprentice.id, answers: { hardest: 'The oven' } },
    { action: 'submit', userId: apprentice.id },
    { action: 'reopen', userId: tutor.id, comment: 'Which oven?' },
  ]);
});

test('requests that share a commit each get their own results, and a repeat among them applies once', async () => {
  const changes = Array.from({ length: 30 }, (_, index) => messageChange(enrollment, `Together ${index}`));
  const replies = await Promise.all([...changes, ...changes].map((change) => tutor.push(change)));

  expect(replies.map(([{ status, record }]) => [status, record.body])).toEqual(
    [...changes, ...changes].map(({ payload }) => ['accepted', payload.body]),
  );
  const { messages } = await tutor.get('/sync');
  expect(messages.filter(({ body }) => body.startsWith('Together'))).toHaveLength(30);
  expect(new Set(messages.map(({ sequence }) => sequence)).size).toBe(messages.length);
});

test('one organization’s long write holds up its own writers only', async () => {
  const elsewhere = await createCenter(server);
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  const writes = Array.from({ length: 30 }, () => server.services.writeSynced(center.orgId, () => gate));
  const waiting = apprentice.push(messageChange(enrollment, 'Patient'));

  expect(reasonsOf(await elsewhere.tutor.push(messageChange(elsewhere.enrollment, 'Through')))).toEqual([
    'accepted',
  ]);
  release();
  await Promise.all(writes);
  expect(reasonsOf(await waiting)).toEqual(['accepted']);
});

test('a brief reply gives what the sender needs to make the stored record, and a repeat gets it whole', async () => {
  const rating = ratingChange(enrollment, skills[0], 2);
  const message = messageChange(enrollment, 'From a clock that is years ahead');
  message.payload.sentAt = '2190-01-01T00:00:00Z';
  const request = { changes: [rating, message], brief: true };

  const { results } = await tutor.post('/changes', request);
  expect(results.map(({ record }) => record)).toEqual([undefined, undefined]);
  const author = { userId: tutor.id, role: 'tutor' };
  const made = [
    ratingFrom(rating, author, results[0].arrival),
    messageFrom(message, author, results[1].arrival),
  ];
  const { ratings, messages } = await tutor.get('/sync');
  expect([...ratings, ...messages]).toEqual(expect.arrayContaining(made));
  expect((await tutor.post('/changes', request)).results.map(({ record }) => record)).toEqual(made);
});
