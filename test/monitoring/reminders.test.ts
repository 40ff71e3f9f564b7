import { addDays } from '@tenon/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { queueDigests } from '../../apps/server/src/reminders/digests';
import { startInbox } from '../../dev/inbox';
import { createCenter, createOrganization, signIn, simpleTemplate } from '../support/center';
import { activityChange } from '../support/changes';
import { startTestServer } from '../support/server';

const firstDay = '2031-01-06';
const day = (offset) => addDays(firstDay, offset);
const patiently = { timeout: 30_000 };
const twoSided = {
  questions: [
    ...simpleTemplate.questions,
    { id: 'verdict', type: 'scale', label: 'Progress', respondent: 'supervisor', required: true },
  ],
};

let server, center;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  setClock(-1, '18:00');
  center = await createCenter(server);
});

function setClock(offset, parisTime) {
  server.clock.now = new Date(`${day(offset)}T${parisTime}+01:00`);
}

// The clock jumps by days, which outlasts any token.
const as = (person) => signIn(server, person.user);
const admin = () => as(center.admin);
const log = async (query = '') => (await (await admin()).get(`/admin/reminders?${query}`)).items;
const states = async () => (await log()).map(({ state }) => state);

async function act(person, { id }, action, payload) {
  const device = await as(person);
  const activity = (await device.get('/sync')).activities.find((one) => one.id === id);
  expect(await device.push(activityChange(activity, action, payload))).toMatchObject([
    { status: 'accepted' },
  ]);
}

/** Runs the job as two servers would, and gives the text that each role got. It then is evening again. */
async function morning(offset, parisTime = '07:02', inbox = server.inbox) {
  const people = [center.apprentice, center.tutor, center.referent];
  const before = people.map(({ email }) => inbox.mailsTo(email).length);
  setClock(offset, parisTime);
  await Promise.all([queueDigests(server.services), queueDigests(server.services)]);
  await expect.poll(states, patiently).not.toContain('queued');
  setClock(offset, '18:00');
  const received = people.map(({ role, email }, index) => [role, inbox.mailsTo(email).slice(before[index])]);
  expect(received.filter(([, mails]) => mails.length > 1)).toEqual([]);
  return Object.fromEntries(received.flatMap(([role, mails]) => mails.map(({ text }) => [role, text])));
}

const saying = (words) => expect.stringContaining(words);

test('each step of an activity is told once, to whom it waits for, with no answer in it', async () => {
  const { apprentice, tutor, referent } = center;
  const { activity } = await center.distribute(twoSided, day(8));
  expect(await morning(0)).toEqual({});
  expect(await morning(1)).toEqual({
    apprentice: saying('Due within a week\n\n- Follow-up point, due 14 January 2031'),
    tutor: saying('- Léa Martin · Follow-up point'),
  });
  expect(await morning(8)).toEqual({});
  expect(await morning(9)).toEqual({ apprentice: saying('Late'), tutor: saying('Late') });
  expect(await morning(10)).toEqual({});

  for (const start of [10, 20]) {
    await act(apprentice, activity, 'submit', { answers: { hardest: 'A secret' } });
    expect(await morning(start + 1)).toEqual({ tutor: saying('Your turn') });
    await act(tutor, activity, 'submit', { answers: { verdict: 4 } });
    expect(await morning(start + 2)).toEqual({ tutor: saying('validation'), referent: saying('validation') });
    await act(referent, activity, 'reopen', { comment: 'Another secret' });
    expect(await morning(start + 3)).toEqual({ apprentice: saying('Reopened'), tutor: saying('Reopened') });
  }
  const mails = [apprentice, tutor, referent].flatMap(({ email }) => server.inbox.mailsTo(email));
  expect(mails.map(({ text, html }) => text + html).join()).not.toContain('secret');
  expect(await log()).toHaveLength(mails.length);
});

test('a digest goes in the organization’s morning, and later news waits for the next day', async () => {
  const { distribution } = await center.distribute({ title: '<b>First</b>' }, day(3));
  expect(await morning(0, '06:02')).toEqual({});
  expect(await morning(0, '12:02')).toEqual({});
  expect(await morning(0)).toEqual({ apprentice: saying('<b>First</b>') });
  expect(server.inbox.mailsTo(center.apprentice.email)[0].html).not.toContain('<b>First');
  await (await admin()).patch(`/admin/distributions/${distribution.id}`, { dueDate: day(2) });
  expect(await morning(0, '11:02')).toEqual({});
  expect(await morning(1)).toEqual({ apprentice: saying('due 8 January') });
});

test.each([
  ['the activity is withdrawn', ({ activity }) => [`activities/${activity.id}`, { withdrawn: true }]],
  ['the apprentice has left', () => [`enrollments/${center.enrollment.id}`, { endedOn: day(-1) }]],
  ['the cohort is closed', () => [`cohorts/${center.cohort.id}`, { closed: true }]],
  ['the account is disabled', () => [`users/${center.apprentice.id}`, { status: 'disabled' }]],
])('nothing is sent once %s', async (_name, editOf) => {
  const [path, edit] = editOf(await center.distribute({}, day(-3)));
  await center.admin.patch(`/admin/${path}`, edit);
  expect(await morning(0)).toEqual({});
});

test('Remind says who will be mailed, mails them once a day, and says who was skipped and why', async () => {
  const { admin, cohort, tutor } = center;
  const newcomer = await admin.post('/admin/users', {
    email: 'zoe@example.org',
    displayName: 'Zoé Roy',
    role: 'apprentice',
  });
  const french = await center.addPerson('apprentice', 'Éloi Petit', { language: 'fr' });
  await center.enroll(newcomer);
  await center.enroll(french, { tutorIds: [] });
  await center.distribute({}, day(-3));
  await center.distribute({ questions: twoSided.questions.slice(-1) }, day(-3));
  await center.distribute({ title: 'Not late yet' }, day(1));
  await tutor.patch('/me', { remindersEnabled: false });

  const preview = await admin.get(`/admin/reminders/preview?cohortId=${cohort.id}`);
  expect(preview).toMatchObject({
    unattended: 1,
    people: [
      { displayName: 'Éloi Petit', activities: 1, skipped: null },
      { displayName: 'Léa Martin', activities: 1, skipped: null },
      { displayName: 'Marc Lefèvre', activities: 2, skipped: 'turnedOff' },
      { displayName: 'Zoé Roy', activities: 1, skipped: 'notJoined' },
    ],
  });
  expect(await log()).toEqual([]);

  const outcomes = await Promise.all(
    [1, 2].map(() => admin.post('/admin/reminders', { cohortId: cohort.id })),
  );
  expect(outcomes).toContainEqual(preview);
  expect(outcomes.map(({ people }) => people[0].skipped)).toContain('remindedToday');
  expect(await server.inbox.waitFor(french.email)).toMatchObject({
    subject: 'Une activité vous attend dans Tenon',
  });
  await expect.poll(states, patiently).toEqual(['sent', 'sent']);
  expect(await log('search=eloi&filter=requested')).toMatchObject([
    { requestedBy: 'Amélie Durand', reasons: { late: 1 } },
  ]);

  const { admin: stranger } = await createOrganization(server);
  expect((await stranger.send('POST', '/admin/reminders', { cohortId: cohort.id })).status).toBe(404);
  expect(await stranger.post('/admin/reminders', {})).toEqual({ people: [], unattended: 0 });
  expect(await stranger.get('/admin/reminders')).toEqual({ items: [], total: 0 });
});

test('Remind repeats what a digest has told, and can cover what waits for validation', async () => {
  const { activity } = await center.distribute({ place: 'center' }, day(30));
  await act(center.apprentice, activity, 'submit', { answers: { hardest: 'Ovens' } });
  expect(await morning(0)).toEqual({ referent: saying('validation') });
  expect(await morning(1)).toEqual({});
  expect((await (await admin()).post('/admin/reminders', {})).people).toEqual([]);
  await (await admin()).post('/admin/reminders', { about: 'lateOrToValidate' });
  expect((await server.inbox.waitFor(center.referent.email, 2)).text).toContain('validation');
});

test('a mail outage that lasts into the next day ends in one digest, with nothing lost', async ({
  onTestFinished,
}) => {
  await center.distribute({ title: 'Known on Monday' }, day(7));
  await center.distribute({ title: 'New on Tuesday' }, day(8));
  await server.inbox.stop();
  setClock(0, '07:02');
  await queueDigests(server.services);
  await expect
    .poll(() => log('filter=unsent'), patiently)
    .toMatchObject([{ state: 'queued', failure: 'unreachable' }]);

  setClock(1, '06:00');
  const inbox = await startInbox(Number(new URL(server.inbox.url).port));
  onTestFinished(inbox.stop);
  expect(await morning(1, '07:02', inbox)).toEqual({ apprentice: expect.stringMatching(/Monday.*Tuesday/s) });
  expect(await states()).toEqual(['sent', 'dropped']);
});
