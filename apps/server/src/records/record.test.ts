import { addDays } from '@tenon/domain';
import { afterAll, expect, test } from 'vitest';
import { createCenter } from '../../../../test/support/center';
import { activityChange, ratingChange } from '../../../../test/support/changes';
import { httpClient } from '../../../../test/support/http';
import { pagesOf } from '../../../../test/support/pdf';
import { startTestServer } from '../../../../test/support/server';
import { runsOf } from './pdf/lines';

const server = await startTestServer();
afterAll(server.stop);

const endOn = ({ admin }, enrollment, endedOn) =>
  admin.patch(`/admin/enrollments/${enrollment.id}`, { endedOn });

async function endedCenter() {
  const center = await createCenter(server);
  await endOn(center, center.enrollment, addDays(center.today, -1));
  return center;
}

async function recordOf(apprentice, request) {
  const { url } = await apprentice.post('/record', request);
  return pagesOf(await apprentice.get(url));
}

test('the record opens the day after the training ends, and only to its apprentice', async () => {
  const center = await createCenter(server);
  const { admin, apprentice, tutor, referent, enrollment, addPerson, today } = center;
  const refusal = async (person, body) => (await person.send('POST', '/record', body)).body.error;

  expect(await refusal(apprentice)).toBe('record_not_ready');
  await endOn(center, enrollment, today);
  expect(await refusal(apprentice)).toBe('record_not_ready');
  await endOn(center, enrollment, addDays(today, -1));
  expect(await refusal(apprentice)).toBeUndefined();

  for (const person of [tutor, referent, admin]) expect(await refusal(person)).toBe('forbidden');
  const classmate = await addPerson('apprentice', 'Hugo Petit');
  expect(await refusal(classmate)).toBe('record_not_ready');
  expect(await refusal(classmate, { enrollmentId: enrollment.id })).toBe('not_found');
});

test('it leaves out an activity that was withdrawn before its validation arrived', async () => {
  const center = await createCenter(server);
  const { admin, apprentice, tutor, enrollment, today } = center;
  const { activity, template } = await center.distribute();
  const [{ record }] = await apprentice.push(
    activityChange(activity, 'submit', { answers: { hardest: 'Nights' } }),
  );
  await admin.patch(`/admin/activities/${activity.id}`, { withdrawn: true });
  await tutor.push(activityChange(record, 'validate'));
  await endOn(center, enrollment, addDays(today, -1));

  expect((await recordOf(apprentice)).join()).not.toContain(template.title);
});

test('it keeps an acquired skill that left the framework, or whose framework left the cohort', async () => {
  const { admin, apprentice, tutor, cohort, enrollment, skills } = await endedCenter();
  await tutor.push(ratingChange(enrollment, skills[0], 3), ratingChange(enrollment, skills[1], 2));
  const blocks = [{ title: 'Pastry', skills: [{ label: 'Temper chocolate' }] }];

  await admin.patch(`/admin/frameworks/${cohort.frameworkId}`, { blocks });
  const edited = (await recordOf(apprentice)).join(' ');
  expect(edited).toContain(skills[0].label);
  expect(edited).toContain('1 of 2 Skills acquired');
  expect(edited).not.toContain(skills[1].label);

  const { id } = await admin.post('/admin/frameworks', { title: 'New edition', blocks });
  await admin.patch(`/admin/cohorts/${cohort.id}`, { frameworkId: id });
  const changed = (await recordOf(apprentice)).join(' ');
  expect(changed).toContain(skills[0].label);
  expect(changed).toContain('0 of 1 Skills acquired');
});

test('its address is of no use to anyone else', async () => {
  const { admin, apprentice, tutor, addPerson } = await endedCenter();
  const { url, fileId } = await apprentice.post('/record');
  const statusFor = async (person, address = url) => (await person.send('GET', address)).status;

  expect((await apprentice.send('GET', url)).headers.get('content-type')).toBe('application/pdf');
  expect(await statusFor(httpClient(server.url))).toBe(401);
  expect(await statusFor(tutor)).toBe(403);
  expect(await statusFor(await addPerson('apprentice', 'Hugo Petit'))).toBe(404);
  expect(await statusFor(admin, `/files/${fileId}`)).toBe(404);
});

test('asking again, even at once, keeps one file at one address', async () => {
  const { apprentice, enrollment } = await endedCenter();
  const replies = await Promise.all([1, 2, 3].map(() => apprentice.post('/record')));

  expect(new Set(replies.map(({ url }) => url)).size).toBe(1);
  for (const table of ['files', 'recordExports']) {
    const rows = server.services.db.selectFrom(table).select('id').where('enrollmentId', '=', enrollment.id);
    expect(await rows.execute()).toHaveLength(1);
  }
});

test('it gives the latest levels with who and when, and only validated activities', async () => {
  const center = await createCenter(server);
  const { apprentice, tutor, referent, enrollment, skills, distribute, today } = center;
  const { activity } = await distribute({ title: 'Integration assessment' }, '2024-02-09');
  await distribute({ title: 'Never handed in' });
  const [{ record }] = await apprentice.push(
    activityChange(activity, 'submit', { answers: { hardest: 'The oven' } }),
  );
  await referent.push(activityChange(record, 'validate'));
  await tutor.push(
    ratingChange(enrollment, skills[0], 1, { ratedAt: '2024-01-10T10:00:00Z' }),
    // Already the next day in Paris.
    ratingChange(enrollment, skills[0], 4, { ratedAt: '2024-03-14T23:30:00Z', comment: 'Between us' }),
  );
  await endOn(center, enrollment, addDays(today, -1));

  const text = (await recordOf(apprentice)).join(' ');
  for (const expected of [
    'Riverside Training Center',
    'Apprenticeship record Léa Martin',
    'Maison Lefèvre',
    '25% 1 of 4 Skills acquired',
    '3 On their own',
    'Bread making 1 of 2 acquired',
    'Weigh and mix a dough — 4 Marc Lefèvre 15 Mar 2024 —',
    'Label allergens — — —',
    'Integration assessment, due 9 Feb 2024 Company Nadia Benali',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/Never handed in|10 Jan 2024|Between us|The oven/);
});

test('300 long skills and names in several scripts print on numbered pages, in French', async () => {
  const center = await createCenter(server);
  const { admin, addPerson, enroll } = center;
  const name = 'Nguyễn Łukasz Çağlayan Παπαδόπουλος Ёлкина 𠮷田さくら 张伟 김민준 🥖';
  const apprentice = await addPerson('apprentice', name, { language: 'fr' });
  const labels = Array.from(
    { length: 300 },
    (_, index) => `Geste ${index} ${'bien fait '.repeat(index % 99)}fin`,
  );
  const framework = await admin.post('/admin/frameworks', {
    title: 'CAP Boulanger',
    blocks: [{ title: 'Production', skills: labels.map((label) => ({ label })) }],
  });
  const dates = { startDate: '2023-09-01', endDate: '2024-08-31' };
  const past = await admin.post('/admin/cohorts', {
    name: 'Boulangerie',
    frameworkId: framework.id,
    ...dates,
  });
  await enroll(apprentice, { cohortId: past.id, company: 'مطعم' });
  await enroll(apprentice);

  const pages = await recordOf(apprentice);
  const text = pages.join(' ');
  expect(text).toContain('du 1er septembre 2023 au 31 août 2024');
  expect(text).toContain('مطعم');
  expect(labels.filter((label) => !text.includes(label))).toEqual([]);
  pages.forEach((page, index) => expect(page).toContain(`${name} Page ${index + 1} sur ${pages.length}`));
});

test('right-to-left words are placed from the right, and their numbers and brackets keep their sense', () => {
  const [first, second] = ['محمد', 'علي'];
  const fromLeft = runsOf(`${first} (${second}) ١٢`, '400Regular', 'rtl').map(({ text }) => text);
  expect(fromLeft).toEqual([...'١٢', ' ', '(', second, ')', ' ', first]);
});
