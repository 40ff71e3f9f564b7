import { afterAll, expect, test } from 'vitest';
import { createCenter } from '../../../../test/support/center';
import { activityChange, messageChange, ratingChange } from '../../../../test/support/changes';
import { startTestServer } from '../../../../test/support/server';

const server = await startTestServer();
afterAll(server.stop);

/** Pulls as a phone does, each time from where it left off. */
function follower(person) {
  let cursor = '';
  return async () => {
    const page = await person.get(`/sync?since=${cursor}`);
    cursor = page.cursor;
    return page;
  };
}

const idsOf = (records = []) => records.map(({ id }) => id).sort();

test('a pull holds only the booklets of the one who asks, and no private column', async () => {
  const { apprentice, tutor, referent, enrollment, addPerson, enroll, distribute } =
    await createCenter(server);
  const classmate = await addPerson('apprentice', 'Noah Garcia');
  const other = await enroll(classmate, { tutorIds: [] });
  await distribute();
  await classmate.push(messageChange(other, 'Private'));

  for (const person of [apprentice, tutor]) {
    const page = await person.get('/sync');
    expect(idsOf(page.enrollments)).toEqual([enrollment.id]);
    expect(idsOf(page.users)).toEqual(idsOf([apprentice, tutor, referent]));
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`${other.id}|argon|stamp`));
  }
  expect(idsOf((await referent.get('/sync')).enrollments)).toEqual(idsOf([enrollment, other]));
});

test('a pull with nothing new for this user holds no list, even when others have written', async () => {
  const { apprentice, addPerson, enroll } = await createCenter(server);
  const pull = follower(apprentice);
  await pull();
  const quiet = { cursor: expect.any(String), more: false, reset: false };
  expect(await pull()).toEqual(quiet);
  await enroll(await addPerson('apprentice', 'Noah Garcia'));
  expect(await pull()).toEqual(quiet);
});

test('a new tutor gets the whole history, and the former one loses the booklet but keeps their name on it', async () => {
  const { admin, apprentice, tutor, enrollment, skills, addPerson, distribute } = await createCenter(server);
  const { activity } = await distribute();
  await tutor.push(messageChange(enrollment, 'Welcome'), ratingChange(enrollment, skills[0], 3));
  const successor = await addPerson('tutor', 'Sophie Marchand');
  const [asFormer, asSuccessor, asApprentice] = [tutor, successor, apprentice].map(follower);
  await Promise.all([asFormer(), asSuccessor(), asApprentice()]);

  await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [successor.id] });

  const history = await asSuccessor();
  expect(history).toMatchObject({
    activities: [{ id: activity.id }],
    messages: [{ body: 'Welcome' }],
    ratings: [{ level: 3 }],
    templates: [{ version: 1 }],
    cohorts: [{ id: enrollment.cohortId }],
    frameworks: [{ title: 'Baker, level 3' }],
  });
  expect(history.users).toContainEqual(
    expect.objectContaining({ displayName: tutor.displayName, email: '' }),
  );
  expect(idsOf((await asApprentice()).users)).toContain(successor.id);
  expect(await asFormer()).toEqual({
    cursor: expect.any(String),
    more: false,
    reset: false,
    removed: [{ entity: 'enrollment', id: enrollment.id }],
  });
});

test('a new activity comes with its template version and the framework of its linked skills', async () => {
  const { admin, apprentice, distribute } = await createCenter(server);
  const extra = await admin.post('/admin/frameworks', {
    title: 'Soft skills',
    blocks: [{ title: 'Team', skills: [{ label: 'Ask for help' }] }],
  });
  const pull = follower(apprentice);
  await pull();
  const { template } = await distribute({ skillIds: [extra.blocks[0].skills[0].id] });
  expect(await pull()).toMatchObject({ templates: [{ id: template.id }], frameworks: [{ id: extra.id }] });
});

test('a withdrawn activity is removed, still takes late answers, and comes back with them', async () => {
  const { admin, apprentice, distribute } = await createCenter(server);
  const { activity, distribution } = await distribute();
  const pull = follower(apprentice);
  await pull();

  await admin.patch(`/admin/distributions/${distribution.id}`, { withdrawn: true });
  expect((await pull()).removed).toEqual([{ entity: 'activity', id: activity.id }]);
  await apprentice.push(activityChange(activity, 'save', { answers: { goal: 'Late but kept' } }));
  expect((await pull()).activities).toBeUndefined();

  await admin.patch(`/admin/distributions/${distribution.id}`, { withdrawn: false });
  expect((await pull()).activities).toMatchObject([{ answers: { goal: 'Late but kept' } }]);
});

test('a tutor never gets the answers or history of a satisfaction survey held at the center', async () => {
  const { apprentice, tutor, referent, distribute } = await createCenter(server);
  const { activity } = await distribute({ kind: 'satisfaction', place: 'center' });
  await apprentice.push(activityChange(activity, 'submit', { answers: { hardest: 'My tutor' } }));

  const hidden = { state: 'submitted', answers: {}, timeline: [] };
  expect((await tutor.get('/sync')).activities).toEqual([expect.objectContaining(hidden)]);
  const [refused] = await tutor.push(activityChange(activity, 'validate'));
  expect(refused).toMatchObject({ reason: 'not_allowed', record: expect.objectContaining(hidden) });
  expect((await referent.get('/sync')).activities[0].answers).toEqual({ hardest: 'My tutor' });
});

test('pages deliver each row once, and then what was written between them', async () => {
  const { apprentice, referent, enrollment, addPerson, enroll, distribute } = await createCenter(server);
  const other = await enroll(await addPerson('apprentice', 'Noah Garcia'));
  const sent = [];
  for (let batch = 0; batch < 10; batch++) {
    const changes = Array.from({ length: 470 }, (_, index) =>
      messageChange(index % 3 ? enrollment : other, 'Hi'),
    );
    await referent.push(...changes);
    sent.push(...changes.map(({ recordId }) => recordId));
  }
  const { activity } = await distribute();

  const pull = follower(referent);
  const pages = [await pull()];
  expect(pages[0].more).toBe(true);
  const between = messageChange(enrollment, 'Between two pages');
  await apprentice.push(between, activityChange(activity, 'save', { answers: { goal: 'Newer' } }));
  while (pages.at(-1).more) pages.push(await pull());

  expect(idsOf(pages.flatMap(({ messages = [] }) => messages))).toEqual([...sent, between.recordId].sort());
  const copies = pages.flatMap(({ activities = [] }) => activities).filter(({ id }) => id === activity.id);
  expect(copies.at(-1).answers).toEqual({ goal: 'Newer' });
});

test('a booklet that runs over a page goes on in the next, also for a phone that holds its beginning', async () => {
  const { apprentice, tutor, enrollment } = await createCenter(server);
  await apprentice.push(messageChange(enrollment, 'Already held'));
  const pull = follower(tutor);
  await pull();
  const sent = [];
  for (let batch = 0; batch < 10; batch++) {
    const changes = Array.from({ length: 470 }, () =>
      messageChange(enrollment, 'A "quote", a \\ and 🪵\n]}'),
    );
    await apprentice.push(...changes);
    sent.push(...changes.map(({ recordId }) => recordId));
  }

  const pages = [await pull(), await pull()];
  expect(pages.map(({ more, messages }) => [more, messages.length])).toEqual([
    [true, 9 * 470],
    [false, 470],
  ]);
  const messages = pages.flatMap((page) => page.messages);
  expect(idsOf(messages)).toEqual(sent.sort());
  expect(new Set(messages.map(({ body }) => body))).toEqual(new Set(['A "quote", a \\ and 🪵\n]}']));
});

test('a page is one snapshot, even of a form that is being saved all the while', async () => {
  const { apprentice, tutor, distribute } = await createCenter(server);
  const { activity } = await distribute();
  let pulling = true;
  async function keepSaving() {
    while (pulling) await apprentice.push(activityChange(activity, 'save'));
  }
  const saving = Promise.all([keepSaving(), keepSaving()]);
  const pages = [];
  while (pages.length < 60) pages.push(await tutor.get('/sync'));
  pulling = false;
  await saving;
  expect(pages.filter(({ more, activities }) => more || activities?.length !== 1)).toHaveLength(0);
});

test('a cursor that this organization never gave out starts the phone afresh', async () => {
  const { apprentice, enrollment } = await createCenter(server);
  const foreign = (await (await createCenter(server)).apprentice.get('/sync')).cursor;
  for (const cursor of [foreign, 'nonsense', '%00']) {
    expect(await apprentice.get(`/sync?since=${cursor}`)).toMatchObject({
      reset: true,
      enrollments: [{ id: enrollment.id }],
    });
  }
});
