import { randomUUID } from 'node:crypto';
import { addDays } from '@tenon/domain';
import { afterAll, expect, test } from 'vitest';
import { createMemoryDevice } from '../../../../dev/memoryDevice';
import { invite } from '../../../../test/support/accounts';
import { createCenter, createOrganization } from '../../../../test/support/center';
import { activityChange, messageChange, ratingChange } from '../../../../test/support/changes';
import { httpClient, multipart } from '../../../../test/support/http';
import { pagesOf } from '../../../../test/support/pdf';
import { photoOf } from '../../../../test/support/photo';
import { allRows } from '../../../../test/support/rows';
import { startTestServer } from '../../../../test/support/server';
import { whileCommitIsSlow } from '../../../../test/support/slowWrite';
import { Engine } from '../../../mobile/src/sync/engine';
import { erasePerson } from './erasePerson';

const server = await startTestServer();
afterAll(server.stop);

/** The tables, of any schema, in which one of these texts appears. */
async function tablesHolding(...texts) {
  const rows = (await allRows(server)).filter((row) => texts.some((text) => row.includes(text)));
  return [...new Set(rows.map((row) => row.split(' ')[0].replace('public.', '')))].sort();
}

async function erase(admin, person) {
  const { id } = await person.post('/deletion-requests');
  return admin.post(`/admin/deletion-requests/${id}/execute`);
}

async function phoneOf(person) {
  const device = createMemoryDevice();
  const phone = new Engine(server.url, device);
  await phone.signIn(person.signedIn);
  await phone.account.sync.now();
  return { ...phone, stored: () => [...device.items.values()].join() };
}

async function uploadPhoto(person, activity, id = randomUUID()) {
  return person.send(
    'POST',
    '/files',
    multipart(await photoOf().toBuffer(), { id, activityId: activity.id }),
  );
}

test('asking twice makes one request, and a rejection reaches the person with its reason', async () => {
  const { admin, apprentice, tutor } = await createCenter(server);
  const [request, repeat] = await Promise.all([1, 2].map(() => apprentice.post('/deletion-requests')));
  expect(repeat).toEqual(request);
  expect(await admin.get('/admin/deletion-requests?state=pending&search=lea')).toMatchObject({
    total: 1,
    items: [{ id: request.id, displayName: 'Léa Martin', role: 'apprentice' }],
  });

  const path = `/admin/deletion-requests/${request.id}`;
  const stranger = (await createOrganization(server)).admin;
  expect((await stranger.get('/admin/deletion-requests')).total).toBe(0);
  expect((await stranger.send('POST', `${path}/execute`)).status).toBe(404);
  expect((await tutor.send('POST', `${path}/execute`)).status).toBe(403);
  expect((await admin.send('POST', `${path}/reject`, { reason: ' ' })).status).toBe(400);

  await admin.post(`${path}/reject`, { reason: 'Your contract is still running.' });
  expect((await admin.send('POST', `${path}/execute`)).body.error).toBe('wrong_state');
  expect((await apprentice.get('/sync')).deletionRequests).toMatchObject([
    { state: 'rejected', reason: 'Your contract is still running.' },
  ]);
  expect((await tutor.get('/sync')).deletionRequests).toBeUndefined();

  await apprentice.post('/deletion-requests');
  await tutor.post('/deletion-requests');
  const listed = async (query) =>
    (await admin.get(`/admin/deletion-requests?${query}`)).items.map(({ role, state }) => `${role} ${state}`);
  const [first, second, third] = ['apprentice rejected', 'apprentice pending', 'tutor pending'];
  expect(await listed('')).toEqual([second, third, first]);
  expect(await listed('sort=requestedAt')).toEqual([first, second, third]);
  expect(await listed('sort=displayName&order=desc')).toEqual([third, second, first]);
});

test('an erased apprentice is found neither in the database nor on their tutor’s phone', async () => {
  const { admin, tutor, addPerson, enroll, distribute, skills, today } = await createCenter(server);
  const apprentice = await addPerson('apprentice', 'Zéphyrin Quillebeuf');
  const enrollment = await enroll(apprentice);
  await distribute();
  const [activity] = (await apprentice.get('/sync')).activities;
  const photo = (await uploadPhoto(apprentice, activity)).body.fileId;
  const [, { record }] = await apprentice.push(
    activityChange(activity, 'save', { answers: { hardest: 'Confided first', photo } }),
    activityChange(activity, 'submit', { answers: { hardest: 'Confided next' } }),
    ratingChange(enrollment, skills[0], 2, { comment: 'Confided in a rating' }),
    messageChange(enrollment, 'See you on Monday'),
  );
  await tutor.push(activityChange(record, 'reopen', { comment: 'Confided by the tutor' }));
  await admin.patch(`/admin/enrollments/${enrollment.id}`, { endedOn: addDays(today, -3) });
  await apprentice.post('/record');
  await apprentice.post('/calendar-feed', {});
  const anonymous = httpClient(server.url);
  await anonymous.send('POST', '/auth/login', { email: apprentice.email, password: 'not my password' });
  await anonymous.post('/auth/new-code', { email: apprentice.email });
  await server.inbox.waitFor(apprentice.email);
  const phone = await phoneOf(tutor);
  await phone.account.writes.sendMessage(enrollment.id, 'Still queued');
  const traces = ['Quillebeuf', apprentice.email, 'Confided', photo];
  expect(traces.filter((trace) => phone.stored().includes(trace))).toEqual(traces);
  expect(await tablesHolding(...traces)).toContain('activity_events');

  expect(await erase(admin, apprentice)).toMatchObject({ state: 'done', deleted: true, displayName: '' });
  await phone.account.sync.now();

  expect(await tablesHolding(...traces)).toEqual([]);
  expect((await tablesHolding(apprentice.id)).join()).toBe(
    'deletion_requests,enrollments,memberships,messages,ratings,receipts,users',
  );
  expect(await tablesHolding(enrollment.id)).not.toContain('files');
  expect(traces.filter((trace) => phone.stored().includes(trace))).toEqual([]);
  expect(phone.stored()).toContain('See you on Monday');
  expect((await apprentice.send('GET', '/sync')).body.error).toBe('user_deleted');
  expect((await anonymous.send('POST', '/auth/refresh', apprentice.signedIn)).body.error).toBe(
    'user_deleted',
  );
});

test('nothing more enters an erased apprentice’s booklet', async () => {
  const { admin, apprentice, tutor, enrollment, cohort, skills, distribute, enroll, today } =
    await createCenter(server);
  const { activity, template, distribution } = await distribute();
  await erase(admin, apprentice);

  const results = await tutor.push(
    activityChange(activity, 'save', { answers: { advice: 'Too late' } }),
    ratingChange(enrollment, skills[0], 3),
    messageChange(enrollment, 'Too late'),
  );
  expect(results.map(({ reason }) => reason)).toEqual(['not_found', 'not_found', 'not_found']);
  expect((await uploadPhoto(tutor, activity)).status).toBe(404);

  await expect(admin.patch(`/admin/enrollments/${enrollment.id}`, { endedOn: null })).rejects.toThrow(
    'wrong_state',
  );
  const next = await admin.post('/admin/cohorts', { ...cohort, name: 'Second year' });
  await expect(enroll(apprentice, { cohortId: next.id })).rejects.toThrow('not_found');
  await admin.post('/admin/distributions', { cohortId: cohort.id, templateId: template.id, dueDate: today });
  await admin.patch(`/admin/distributions/${distribution.id}`, { withdrawn: false });
  expect((await tutor.get('/sync')).activities).toBeUndefined();
});

test('a photo that is on its way during the deletion is not kept', async () => {
  const { orgId, apprentice, tutor, enrollment, distribute } = await createCenter(server);
  const { activity } = await distribute();

  const upload = await whileCommitIsSlow(
    server.services,
    orgId,
    (write) => erasePerson(server.services, write, apprentice.id),
    () => uploadPhoto(tutor, activity),
  );
  expect(upload.status).toBe(404);
  expect(await tablesHolding(enrollment.id)).not.toContain('files');
});

test('an erased booklet leaves calendars, is handed to nobody, and lets its people go', async () => {
  const { admin, apprentice, tutor, enrollment, addPerson, distribute, today } = await createCenter(server);
  const { activity } = await distribute({}, addDays(today, -5));
  const [{ record }] = await apprentice.push(
    activityChange(activity, 'submit', { answers: { hardest: 'Nights' } }),
  );
  await tutor.push(activityChange(record, 'validate'));
  const successor = await addPerson('tutor', 'Inès Moreau');
  const pair = (tutorIds) => admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds, company: '' });
  await erase(admin, apprentice);

  expect(String(await tutor.get((await tutor.post('/calendar-feed')).url))).not.toContain('VEVENT');
  expect(await admin.post('/admin/enrollments/handover', { fromId: tutor.id, toId: successor.id })).toEqual({
    count: 0,
  });
  await expect(pair([successor.id])).rejects.toThrow('wrong_state');
  await pair([]);
  expect(await admin.patch(`/admin/users/${tutor.id}`, { role: 'referent' })).toMatchObject({
    role: 'referent',
  });
});

test('an erased tutor is unpaired, and what they assessed stays under “Deleted user”', async () => {
  const { admin, apprentice, tutor, enrollment, skills, today } = await createCenter(server);
  await tutor.push(ratingChange(enrollment, skills[0], 3, { comment: 'Well done' }));
  await admin.patch(`/admin/enrollments/${enrollment.id}`, { endedOn: addDays(today, -1) });
  const earlier = await apprentice.post('/record');
  const phone = await phoneOf(apprentice);

  await erase(admin, tutor);
  await phone.account.sync.now();

  const { cache } = phone.store.getState();
  expect(cache.enrollments).toMatchObject([{ tutorIds: [] }]);
  expect(cache.ratings[enrollment.id]).toMatchObject([{ level: 3, comment: 'Well done' }]);
  expect(phone.stored()).not.toContain('Marc Lefèvre');
  expect(phone.stored()).not.toContain(tutor.email);
  expect((await apprentice.send('GET', earlier.url)).status).toBe(404);
  const [page] = await pagesOf(await apprentice.get((await apprentice.post('/record')).url));
  expect(page).toContain('3 Deleted user');
});

test('an admin erases someone who never signed in, which frees their address', async () => {
  const { admin } = await createOrganization(server);
  const { id, email } = await invite(server, admin, { displayName: 'Ysolde Kerbrat' });
  const path = `/admin/users/${id}/deletion-request`;
  expect((await (await createOrganization(server)).admin.send('POST', path)).status).toBe(404);

  await admin.post(`/admin/deletion-requests/${(await admin.post(path)).id}/execute`);

  expect(await tablesHolding('Kerbrat', email)).toEqual([]);
  expect((await admin.send('POST', path)).body.error).toBe('wrong_state');
  expect((await invite(server, admin, { email })).id).not.toBe(id);
});

test('the last admin cannot be erased', async () => {
  const { admin, addPerson } = await createOrganization(server);
  await expect(erase(admin, admin)).rejects.toThrow('last_admin');
  const successor = await addPerson('admin', 'Paul Girard');
  expect(await erase(successor, admin)).toMatchObject({ state: 'done' });
});
