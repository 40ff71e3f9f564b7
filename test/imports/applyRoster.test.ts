import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCenter, createOrganization } from '../support/center';
import { multipart } from '../support/http';
import { startTestServer } from '../support/server';
import { csv, preview, problemsOf } from './files';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const header = 'Name,Email,Cohort,Company,Tutor,Tutor email';
const dates = { startDate: '2026-09-01', endDate: '2199-06-30' };
const nothing = { invited: 0, changed: 0, enrolled: 0, cohortsCreated: 0, problems: [] };
const apply = (admin, { rows }, cohorts) => admin.post('/admin/imports/roster', { rows, cohorts });
const userCount = async (admin) => (await admin.get('/admin/users')).total;

test('only an admin imports, and only into their own organization', async () => {
  const [{ admin, tutor }, other] = [await createCenter(server), await createCenter(server)];
  const file = csv('Name,Email', `Someone,${other.apprentice.email}`);
  const previewAs = (person, choices) =>
    person.send('POST', '/admin/imports/roster/preview', multipart(file, choices));
  expect((await previewAs(tutor)).status).toBe(403);
  expect((await previewAs(admin, { cohortId: other.cohort.id })).status).toBe(404);
  expect(problemsOf((await previewAs(admin)).body)).toEqual(['2 email_taken']);

  const row = { email: 'new@example.org', displayName: 'New', role: 'apprentice' };
  const intoTheirs = await admin.send('POST', '/admin/imports/roster', {
    rows: [{ ...row, cohortId: other.cohort.id }],
  });
  expect(intoTheirs.status).toBe(404);
  const rows = [
    { ...row, cohort: 'Bakery, first year', tutors: [other.tutor.email] },
    { ...row, email: other.apprentice.email },
  ];
  expect(problemsOf(await apply(admin, { rows }))).toEqual(['unpaired_email', 'email_taken']);
});

test('a preview writes nothing, an import invites and pairs, and a second one changes nothing', async () => {
  const { admin, tutor, distribute } = await createCenter(server);
  await distribute();
  const file = csv(
    header,
    `Ada King,ada@example.org,"bakery, first year",Crumbs,,${tutor.email}`,
    'Bo Li,bo@example.org,Pastry,Tarts,Cy Roy,cy@example.org',
  );
  const first = await preview(admin, 'roster', file);
  expect(first.rows.map(({ status }) => status)).toEqual(['new', 'unchanged', 'new', 'new']);
  expect(first.missingCohorts).toEqual([{ name: 'Pastry', apprentices: 1 }]);
  expect(await userCount(admin)).toBe(4);

  const undated = await apply(admin, first);
  expect(undated).toMatchObject({ invited: 3, enrolled: 1, cohortsCreated: 0 });
  expect(problemsOf(undated)).toEqual(['unknown_cohort']);
  const cohorts = [{ name: 'Pastry', ...dates }];
  expect(await apply(admin, first, cohorts)).toEqual({
    ...nothing,
    changed: 1,
    enrolled: 1,
    cohortsCreated: 1,
  });
  expect((await server.inbox.waitFor('ada@example.org')).text).toMatch(/\w{4}-\w{4}/);
  const pulled = await tutor.get('/sync');
  expect(pulled.enrollments.map(({ company }) => company).sort()).toEqual(['Crumbs', 'Maison Lefèvre']);
  expect(pulled.activities).toHaveLength(2);

  const second = await preview(admin, 'roster', file);
  expect(second.rows.map(({ status }) => status)).toEqual(Array(4).fill('unchanged'));
  expect(await apply(admin, first, cohorts)).toEqual(nothing);
});

test('a changed line reaches the phones, while empty and wrong cells erase nothing', async () => {
  const { admin, apprentice, tutor, referent, cohort, enrollment, addPerson } = await createCenter(server);
  const next = await addPerson('tutor', 'Di Fox');
  const lineOf = (line) => preview(admin, 'roster', csv(header, line), { cohortId: cohort.id });
  const [{ cursor }, referentPull] = [await tutor.get('/sync'), await referent.get('/sync')];

  const mistyped = await lineOf(`LÉA MARTIN,${apprentice.email},,,,${next.email} / marc@example`);
  expect(mistyped.rows[0].changes).toEqual(['tutors']);
  await apply(admin, mistyped);
  expect((await apprentice.get('/sync')).enrollments).toEqual([
    { ...enrollment, rev: undefined, tutorIds: [tutor.id, next.id].sort() },
  ]);

  const moved = await lineOf(`Léa Roy,${apprentice.email},,Tarts,,${next.email}`);
  expect(moved.rows[0]).toMatchObject({ status: 'changed', changes: ['name', 'company', 'tutors'] });
  expect(await apply(admin, moved)).toEqual({ ...nothing, changed: 1 });
  const pulled = await referent.get(`/sync?since=${referentPull.cursor}`);
  expect(pulled.enrollments).toEqual([
    { ...enrollment, rev: undefined, company: 'Tarts', tutorIds: [next.id] },
  ]);
  expect(pulled.users).toContainEqual(expect.objectContaining({ displayName: 'Léa Roy' }));
  expect((await tutor.get(`/sync?since=${cursor}`)).removed).toContainEqual(
    expect.objectContaining({ id: enrollment.id }),
  );
});

test('an import changes no role, enables nobody and leaves a closed cohort alone', async () => {
  const { admin, tutor, referent, cohort } = await createCenter(server);
  await admin.patch(`/admin/users/${referent.id}`, { status: 'disabled' });
  await admin.patch(`/admin/cohorts/${cohort.id}`, { closed: true });
  const file = csv(
    'Name,Email,Role',
    `Marc,${tutor.email},admin`,
    `Nadia,${referent.email},referent`,
    'Eve,eve@example.org,apprentice',
  );
  const result = await preview(admin, 'roster', file, { cohortId: cohort.id });
  expect(result.rows).toEqual([]);
  expect(problemsOf(result)).toEqual(['2 role_differs', '3 account_disabled', '4 closed_cohort']);
});

test('a long import that was interrupted, then sent twice at once, makes each person once', async () => {
  const { admin } = await createOrganization(server);
  const lines = Array.from(
    { length: 120 },
    (_, n) => `A ${n},a${n}@example.org,Pastry,,T ${n % 30},t${n % 30}@example.org`,
  );
  const { rows } = await preview(admin, 'roster', csv(header, ...lines));
  const cohorts = [{ name: 'Pastry', ...dates }];
  await apply(admin, { rows: rows.slice(0, 20) }, cohorts);

  const [one, other] = await Promise.all([apply(admin, { rows }, cohorts), apply(admin, { rows }, cohorts)]);
  expect([one.invited + other.invited, one.enrolled + other.enrolled]).toEqual([130, 110]);
  expect([...one.problems, ...other.problems]).toEqual([]);
  expect(await userCount(admin)).toBe(151);
  expect((await admin.get('/admin/cohorts')).items).toMatchObject([{ apprenticeCount: 120 }]);
});

test('one import creates up to 100 cohorts, and past that writes nothing', async () => {
  const { admin } = await createOrganization(server);
  const rows = [
    { email: 'first.of.many@example.org', displayName: 'Ada', role: 'apprentice', cohort: 'Class 0' },
  ];
  const cohorts = Array.from({ length: 101 }, (_, n) => ({ name: `Class ${n}`, ...dates }));

  await expect(apply(admin, { rows }, cohorts)).rejects.toThrow(/cohorts: .*100/);
  expect(await apply(admin, { rows }, cohorts.slice(0, 100))).toEqual({
    ...nothing,
    cohortsCreated: 100,
    invited: 1,
    enrolled: 1,
  });
});

test.each(['en', 'fr'])('every column of the model file is recognized (%s)', async (language) => {
  const { admin } = await createOrganization(server);
  const { table } = await preview(
    admin,
    'roster',
    await admin.get(`/admin/imports/roster/model?language=${language}`),
  );
  expect(table.columns.map(({ field }) => field).join(' ')).toBe(
    'firstName lastName email cohort company tutorName tutorEmail referentName referentEmail',
  );
});
