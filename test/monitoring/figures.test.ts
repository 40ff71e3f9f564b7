import {
  addDays,
  completionIn,
  completionOf,
  currentBlocks,
  foldText,
  hasLeft,
  isAnswerFinal,
  isLate,
  latestRatingsBySkill,
  skillProgressOf,
  standingOf,
  tallyOf,
} from '@tenon/domain';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCenter, createOrganization, signIn } from '../support/center';
import { activityChange, ratingChange } from '../support/changes';
import { startTestServer } from '../support/server';
import { generateCenter } from './generated';

let server;
beforeAll(async () => {
  server = await startTestServer();
  // Already the next day in Auckland, and still the same one in Los Angeles.
  server.clock.now = new Date('2031-03-10T23:30:00Z');
});
afterAll(() => server.stop());

const monitor = (admin, path) => admin.get(`/admin/monitoring/${path}`);
const sheet = async (admin, path) =>
  Papa.parse(String(await monitor(admin, path)), { header: true, skipEmptyLines: true }).data;

describe.each([
  [1, 'Pacific/Auckland'],
  [2, 'America/Los_Angeles'],
])('on generated data (seed %i, %s), the console’s figures equal the phone’s', (seed, timeZone) => {
  let center, admin, today, phone;
  const activitiesOf = (...enrollments) =>
    phone.activities.filter(({ enrollmentId }) => enrollments.some(({ id }) => id === enrollmentId));
  const presentIn = (...cohorts) =>
    phone.enrollments.filter((one) => cohorts.some(({ id }) => id === one.cohortId) && !hasLeft(one, today));
  const grid = (query = '') => monitor(admin, `cohorts/${center.cohort.id}/apprentices?${query}`);

  beforeAll(async () => {
    center = await generateCenter(server, seed, { timeZone });
    ({ admin, today } = center);
    phone = await center.referent.get('/sync');
  });

  test('for all cohorts, each cohort and each month', async () => {
    const { items, overall, months } = await monitor(admin, 'cohorts');
    const counted = activitiesOf(...presentIn(...center.cohorts));
    expect(new Set(counted.map(({ state }) => state)).size).toBe(5);
    expect(overall).toMatchObject({ cohorts: 2, apprentices: 9, tally: tallyOf(counted, today) });
    expect(completionIn(overall.tally)).toEqual(completionOf(counted));
    expect(overall.tally.late).toBe(counted.filter((activity) => isLate(activity, today)).length);
    expect(items.map(({ tally }) => tally)).toEqual(
      center.cohorts.map((cohort) => tallyOf(activitiesOf(...presentIn(cohort)), today)),
    );
    const dueMonths = [...new Set(counted.map(({ dueDate }) => dueDate.slice(0, 7)))].sort();
    expect(months).toEqual(
      dueMonths.map((month) => ({
        month: `${month}-01`,
        tally: tallyOf(
          counted.filter(({ dueDate }) => dueDate.startsWith(month)),
          today,
        ),
      })),
    );
    for (const { id, tally, apprentices } of items) {
      expect(await monitor(admin, `cohorts/${id}`)).toMatchObject({ tally, apprentices });
    }
  });

  test('for each apprentice', async () => {
    const { items } = await grid();
    expect(items).toHaveLength(6);
    for (const row of items) {
      const activities = activitiesOf(row);
      const latest = latestRatingsBySkill(
        phone.ratings.filter(({ enrollmentId }) => enrollmentId === row.id),
      );
      expect(completionIn(row.tally)).toEqual(completionOf(activities));
      expect(row.skills).toEqual(skillProgressOf(currentBlocks(phone.frameworks[0]), latest));
      expect(new Set(Object.values(row.cells))).toEqual(
        new Set(activities.map((activity) => ({ id: activity.id, standing: standingOf(activity, today) }))),
      );
    }
  });

  test('for each distribution and each of its questions', async () => {
    const { distributions } = await monitor(admin, `cohorts/${center.cohort.id}`);
    expect(distributions.length).toBeGreaterThanOrEqual(5);
    for (const { id, tally } of distributions) {
      const { templateId } = center.distributions.find((distribution) => distribution.id === id);
      const activities = activitiesOf(...presentIn(center.cohort)).filter(
        (one) => one.templateId === templateId,
      );
      expect(tally).toEqual(tallyOf(activities, today));
      for (const { question, answered, counts, average } of (await monitor(admin, `distributions/${id}`))
        .questions) {
        const given = activities
          .filter((activity) => isAnswerFinal(activity, question) && question.id in activity.answers)
          .map(({ answers }) => answers[question.id]);
        const listed = await monitor(admin, `distributions/${id}/answers?questionId=${question.id}`);
        expect(answered).toBe(given.length);
        expect(listed.items.map(({ answer }) => answer).sort()).toEqual(given.sort());
        for (const { choice, count } of counts) {
          expect(count).toBe(given.flat().filter((answer) => String(answer) === choice).length);
        }
        if (average !== null) expect(average * answered).toBeCloseTo(given.reduce((sum, step) => sum + step));
      }
    }
  });

  test('and the grid is filtered, sorted, searched and paged', async () => {
    const { items: all } = await grid();
    const { filters } = await monitor(admin, `cohorts/${center.cohort.id}`);
    for (const filter of ['late', 'submitted']) {
      const items = all.filter(({ tally }) => tally[filter] > 0);
      expect(await grid(`filter=${filter}`)).toEqual({ items, total: filters[filter] });
    }
    expect(await grid('filter=left')).toMatchObject({
      items: [{ endedOn: addDays(today, -1) }],
      total: filters.left,
    });

    const percent = ({ tally }) => completionIn(tally).percent;
    expect((await grid('sort=completion')).items).toEqual(all.toSorted((a, b) => percent(a) - percent(b)));
    expect((await grid('sort=late&order=desc')).items).toEqual(
      all.toSorted((a, b) => b.tally.late - a.tally.late),
    );
    expect(await grid('page=2&pageSize=4')).toEqual({ items: all.slice(4), total: 6 });
    expect((await grid(`search=${foldText(all[3].apprentice.displayName)}`)).items).toEqual([all[3]]);
    expect(await monitor(admin, 'cohorts?search=ebenis')).toMatchObject({
      items: [{ name: 'Ébénisterie' }],
      total: 1,
    });
  });
});

describe('one booklet', () => {
  let center, activity, distribution;
  const formula = '=HYPERLINK("x")\nand a second line; with "quotes"';

  beforeAll(async () => {
    center = await createCenter(server, { language: 'fr' });
    ({ activity, distribution } = await center.distribute({ skillIds: [center.skills[1].id] }));
    const steps = [
      [center.apprentice, 'save', { answers: { hardest: 'A draft', goal: 'Speed' } }],
      [center.apprentice, 'save', { answers: { goal: null } }],
      [center.apprentice, 'submit', {}],
      [center.tutor, 'reopen', { comment: 'Say more' }],
      [center.apprentice, 'submit', { answers: { hardest: formula } }],
    ];
    for (const [person, action, payload] of steps) {
      [{ record: activity }] = await person.push(activityChange(activity, action, payload));
    }
    await center.tutor.push(
      ratingChange(center.enrollment, center.skills[1], 3, { activityId: activity.id }),
    );
    await center.admin.patch(`/admin/enrollments/${center.enrollment.id}`, { tutorIds: [] });
  });

  test('keeps every action with what it changed, and a former tutor’s name', async () => {
    const { admin, enrollment, tutor } = center;
    const { items } = await monitor(admin, `enrollments/${enrollment.id}/history?activityId=${activity.id}`);
    expect(
      items.map(({ action, author, changes }) => [
        action,
        author.displayName,
        changes.map(({ answer }) => answer),
      ]),
    ).toEqual([
      ['submit', 'Léa Martin', [formula]],
      ['reopen', 'Marc Lefèvre', []],
      ['submit', 'Léa Martin', []],
      ['save', 'Léa Martin', [null]],
      ['save', 'Léa Martin', ['A draft', 'Speed']],
    ]);
    expect(await monitor(admin, `enrollments/${enrollment.id}`)).toMatchObject({
      people: { [tutor.id]: { displayName: 'Marc Lefèvre' } },
      ratings: [{ level: 3, raterId: tutor.id }],
    });
    expect(await monitor(admin, `activities/${activity.id}`)).toMatchObject({
      activity: { answers: { hardest: formula } },
      skills: [{ label: 'Shape and score baguettes' }],
    });
  });

  test('is exported from each view in the admin’s language, with no text as a formula', async () => {
    const { admin, cohort, enrollment } = center;
    expect(await sheet(admin, 'cohorts/csv')).toMatchObject([
      { Promotion: cohort.name, 'Avancement (%)': '0' },
    ]);
    expect(await sheet(admin, `cohorts/${cohort.id}/apprentices/csv?language=en`)).toMatchObject([
      {
        Apprentice: 'Léa Martin',
        'Skills acquired (%)': '25',
        [`Follow-up point (${distribution.dueDate})`]: 'Submitted',
      },
    ]);
    expect(await sheet(admin, `distributions/${distribution.id}/answers/csv`)).toMatchObject([
      { 'What was hardest this month?': `'${formula}` },
    ]);
    expect((await sheet(admin, `distributions/${distribution.id}/csv`))[0]).toMatchObject({
      Répondants: '1',
    });
    expect(await sheet(admin, `enrollments/${enrollment.id}/csv`)).toEqual(
      expect.arrayContaining(
        [
          { Rubrique: 'Activités', Réponse: `'${formula}` },
          { Rubrique: 'Compétences', État: 'Acquise', Réponse: '3', Par: 'Marc Lefèvre (Tuteur)' },
          { Rubrique: 'Historique', Commentaire: 'Say more', Date: '2031-03-11 00:30' },
        ].map((line) => expect.objectContaining(line)),
      ),
    );
  });

  test('is shown to no other organization and to no other role', async () => {
    const { admin: stranger } = await createOrganization(server);
    const paths = [
      ...['', '/apprentices', '/apprentices/csv'].map((view) => `cohorts/${center.cohort.id}${view}`),
      ...['', '/history', '/csv'].map((view) => `enrollments/${center.enrollment.id}${view}`),
      ...['', '/csv', '/answers?questionId=goal', '/answers/csv'].map(
        (view) => `distributions/${distribution.id}${view}`,
      ),
      `activities/${activity.id}`,
    ];
    for (const path of paths) {
      expect((await stranger.send('GET', `/admin/monitoring/${path}`)).status, path).toBe(404);
      expect((await center.referent.send('GET', `/admin/monitoring/${path}`)).status, path).toBe(403);
    }
    expect(await monitor(stranger, 'cohorts')).toMatchObject({
      items: [],
      months: [],
      overall: { apprentices: 0 },
    });
  });
});

test('an activity turns late at the organization’s midnight', async () => {
  const { admin, distribute, today } = await createCenter(server, { timeZone: 'UTC' });
  await distribute({}, today);
  expect((await monitor(admin, 'cohorts')).overall.tally).toMatchObject({ late: 0, todo: 1 });
  server.clock.now = new Date('2031-03-11T00:00:00Z');
  expect((await monitor(await signIn(server, admin.user), 'cohorts')).overall.tally).toMatchObject({
    late: 1,
    todo: 0,
  });
});
