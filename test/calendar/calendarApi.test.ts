import { addDays, coveredDays, daysIn, mondayToFriday, planClear } from '@tenon/domain';
import ical from 'node-ical';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCenter } from '../support/center';
import { activityChange } from '../support/changes';
import { httpClient, multipart } from '../support/http';
import { startTestServer } from '../support/server';
import { allDay, icsFile, lesson } from './icsFiles';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.now = new Date('2027-01-07T10:00:00Z');
});
afterAll(() => server.stop());
afterEach(() => vi.unstubAllEnvs());

const fortnight = {
  title: 'Shop',
  kind: 'company',
  start: '2027-03-22',
  end: '2027-04-02',
  weekdays: mondayToFriday,
};

async function centerWithFortnight() {
  const center = await createCenter(server);
  const highlight = await center.admin.post('/admin/highlights', {
    ...fortnight,
    cohortId: center.cohort.id,
  });
  return {
    ...center,
    highlight,
    path: `/admin/highlights/${highlight.id}`,
    planner: `/admin/cohorts/${center.cohort.id}/calendar`,
  };
}
const refusalOf = async (reply) => (await reply).body.error;

describe('highlights', () => {
  test('bad dates are refused by name, on creation and on change', async () => {
    const { admin, cohort, path } = await centerWithFortnight();
    const cases = [
      [{ end: '2027-03-01' }, 'The end is before the start'],
      [{ end: '2099-01-01' }, 'at most 5 years'],
      [{ end: '2027-03-23', weekdays: [6] }, 'None of these weekdays'],
      [{ start: 'soon' }, 'start'],
    ];
    for (const [fields, message] of cases) {
      const refused = { status: 400, body: { message: expect.stringContaining(message) } };
      expect(
        await admin.send('POST', '/admin/highlights', { ...fortnight, cohortId: cohort.id, ...fields }),
      ).toMatchObject(refused);
      expect(await admin.send('PATCH', path, fields)).toMatchObject(refused);
    }
  });

  test('only the organization’s own admins reach them', async () => {
    const [ours, theirs] = [await centerWithFortnight(), await centerWithFortnight()];
    expect(await refusalOf(ours.referent.send('GET', ours.planner))).toBe('forbidden');
    expect(await refusalOf(theirs.admin.send('GET', ours.planner))).toBe('not_found');
    expect(await refusalOf(theirs.admin.send('DELETE', ours.path))).toBe('not_found');
    for (const edit of [{ before: [ours.highlight] }, { after: [ours.highlight] }]) {
      expect(await refusalOf(theirs.admin.send('PATCH', theirs.planner, edit))).toBe('edit_conflict');
    }
    expect(await ours.admin.get('/admin/highlights')).toEqual({ items: [ours.highlight], total: 1 });
  });

  test('phones are told of a change and of a removal', async () => {
    const { admin, apprentice, highlight, path } = await centerWithFortnight();
    const first = await apprentice.get('/sync');
    await admin.patch(path, { title: 'Easter rush' });
    const second = await apprentice.get(`/sync?since=${first.cursor}`);
    expect(second.highlights).toMatchObject([{ ...fortnight, title: 'Easter rush' }]);
    await admin.delete(path);
    expect((await apprentice.get(`/sync?since=${second.cursor}`)).removed).toEqual([
      { entity: 'highlight', id: highlight.id },
    ]);
    expect(await refusalOf(admin.send('PATCH', path, { title: 'Back' }))).toBe('not_found');
  });

  test('an edit is undone by the edit that it answers with', async () => {
    const { admin, planner } = await centerWithFortnight();
    const { highlights } = await admin.get(planner);
    const cleared = await admin.patch(
      planner,
      planClear(highlights, { start: '2027-03-24', end: '2027-03-24' }),
    );
    expect(cleared.calendar.highlights).toMatchObject([{ end: '2027-03-23' }, { start: '2027-03-25' }]);
    expect((await admin.patch(planner, cleared.undo)).calendar.highlights).toEqual(highlights);
  });

  test('two admins do not overwrite each other', async () => {
    const { admin, addPerson, highlight, path, planner } = await centerWithFortnight();
    const { rev } = await admin.get(planner);
    await (await addPerson('admin', 'Paul Girard')).patch(path, { end: '2027-04-09' });
    const exam = { ...fortnight, kind: 'exam' };
    expect(await refusalOf(admin.send('PATCH', path, { title: 'Mine', baseRev: highlight.rev }))).toBe(
      'edit_conflict',
    );
    expect(await refusalOf(admin.send('PATCH', planner, { before: [highlight], after: [exam] }))).toBe(
      'edit_conflict',
    );
    expect(await refusalOf(admin.send('PATCH', planner, { after: [exam], baseRev: rev }))).toBe(
      'edit_conflict',
    );
    expect((await admin.get(planner)).highlights).toMatchObject([{ title: 'Shop', end: '2027-04-09' }]);
  });
});

test('public holidays come by country or region, starting from the organization’s own', async () => {
  const { admin } = await createCenter(server);
  const { regions, suggested } = await admin.get('/admin/holiday-regions?language=fr');
  expect(suggested).toBe('FR');
  expect(regions).toContainEqual({ code: 'DE', name: 'Allemagne' });
  const easter = (region) =>
    admin.send('GET', `/admin/holidays?region=${region}&start=2027-03-01&end=2027-03-31&language=fr`);
  expect((await easter('FR')).body).toEqual([{ day: '2027-03-29', title: 'Lundi de Pâques' }]);
  expect((await easter('FR-57')).body.map(({ day }) => day)).toEqual(['2027-03-26', '2027-03-29']);
  expect(await refusalOf(easter('ZZ'))).toBe('not_found');
});

test('a preview writes nothing, and importing again adds what is new and removes nothing', async () => {
  const { admin, cohort } = await createCenter(server);
  const events = [allDay('Final exam', '20270614', '20270617'), lesson('Maths', '20270111')];
  const { rows } = await admin.post('/admin/imports/calendar/preview', multipart(icsFile(...events)));
  expect(rows).toMatchObject([
    { kind: 'center' },
    { title: 'Final exam', kind: 'exam', start: '2027-06-14', end: '2027-06-16' },
  ]);
  expect((await admin.get('/admin/highlights')).total).toBe(0);

  const add = async (file) =>
    (await admin.post('/admin/imports/calendar', multipart(file, { cohortId: cohort.id }))).added;
  expect(await add(icsFile(...events))).toBe(2);
  expect(await add(icsFile(...events))).toBe(0);
  expect(await add(icsFile(...events, lesson('English', '20270112')))).toBe(1);
  expect((await admin.get('/admin/highlights')).items.flatMap(coveredDays)).toHaveLength(5);

  const meetings = icsFile(lesson('Meeting', '20261214'), lesson('Meeting', '20270705'));
  await admin.post('/admin/imports/calendar', multipart(meetings, { cohortId: cohort.id, update: 'true' }));
  await add(icsFile(allDay('At the company', '20270705', '20270706')));
  expect((await admin.get('/admin/highlights')).items.map(({ title, start }) => `${start} ${title}`)).toEqual(
    [
      '2026-12-14 Meeting',
      '2027-01-11 Maths',
      '2027-01-12 At the center',
      '2027-06-14 Final exam',
      '2027-07-05 At the company',
    ],
  );
});

test('an import’s days are never counted by the server itself, and too many rows are refused', async () => {
  const { admin, cohort } = await createCenter(server);
  const yearLong = (length) =>
    multipart(
      icsFile(...Array.from({ length }, (_, index) => allDay(`Class ${index}`, '20260901', '20270901'))),
      { cohortId: cohort.id },
    );
  const readDay = vi.spyOn(Date, 'parse');
  onTestFinished(() => readDay.mockRestore());

  expect(await admin.post('/admin/imports/calendar', yearLong(10))).toMatchObject({ added: 10 });
  expect(readDay.mock.calls.length).toBeLessThan(365);
  await expect(admin.post('/admin/imports/calendar', yearLong(2_001))).rejects.toThrow(
    'at most 2000 highlights',
  );
});

describe('the feed', () => {
  const fetchFeed = (url) => httpClient(server.url).send('GET', url);
  async function readFeed(url) {
    const parsed = Object.values(ical.sync.parseICS((await fetchFeed(url)).body.toString()));
    const dayOf = (localMidnight) => localMidnight.toLocaleDateString('sv-SE');
    return parsed
      .filter(({ type }) => type === 'VEVENT')
      .map(({ uid, summary, start, end }) => ({
        uid,
        summary,
        days: daysIn({ start: dayOf(start), end: addDays(dayOf(end), -1) }),
      }));
  }

  test.each(['Europe/Paris', 'America/Martinique', 'America/Santiago', 'Pacific/Auckland'])(
    'from a server in %s, sync and another parser give back the same days',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      const { apprentice, distribute } = await centerWithFortnight();
      await distribute({}, '2027-09-05');
      expect(await apprentice.get('/sync')).toMatchObject({
        highlights: [fortnight],
        activities: [{ dueDate: '2027-09-05' }],
      });
      const events = await readFeed((await apprentice.post('/calendar-feed')).url);
      expect(events.flatMap(({ days }) => days)).toEqual([...coveredDays(fortnight), '2027-09-05']);
    },
  );

  test('events keep their ids when they move, and hold titles as plain text but no answer', async () => {
    const { admin, apprentice, distribute, path } = await centerWithFortnight();
    const { distribution, activity } = await distribute({}, '2027-05-03');
    await apprentice.push(activityChange(activity, 'save', { answers: { hardest: 'Croissants' } }));
    const { url } = await apprentice.post('/calendar-feed');
    const before = await readFeed(url);
    await admin.patch(`/admin/distributions/${distribution.id}`, { dueDate: '2027-05-10' });
    await admin.patch(path, { title: 'Pâques; rush, 🥐\r\nEND:VEVENT', start: '2027-03-23' });

    const after = await readFeed(url);
    expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
    expect(after[0].summary).toBe('Pâques; rush, 🥐 END:VEVENT');
    expect(after[2]).toMatchObject({ summary: 'Due: Follow-up point', days: ['2027-05-10'] });
    expect((await fetchFeed(url)).body.toString()).not.toContain('Croissants');
  });

  test('a supervisor’s event keeps its id whoever joins or leaves it', async () => {
    const { admin, addPerson, enroll, tutor, distribute } = await createCenter(server);
    const { distribution, activity } = await distribute();
    const { url } = await tutor.post('/calendar-feed');
    const [{ uid }] = await readFeed(url);

    await enroll(await addPerson('apprentice', 'Hugo Petit'));
    await admin.patch(`/admin/activities/${activity.id}`, { dueDate: addDays(distribution.dueDate, 7) });
    expect(await readFeed(url)).toMatchObject([
      { uid, summary: 'Due: Follow-up point (Hugo Petit)' },
      { summary: 'Due: Follow-up point (Léa Martin)' },
    ]);
  });

  test('a link ends when it is replaced or turned off, and the database cannot give it back', async () => {
    const { apprentice } = await centerWithFortnight();
    const [first, second] = [
      await apprentice.post('/calendar-feed'),
      await apprentice.post('/calendar-feed'),
    ];
    expect([(await fetchFeed(first.url)).status, (await fetchFeed(second.url)).status]).toEqual([404, 200]);
    expect(await apprentice.get('/calendar-feed')).toEqual({ createdAt: second.createdAt });
    const stored = await server.services.pool.query('select calendar_feeds::text from calendar_feeds');
    expect(JSON.stringify(stored.rows)).not.toContain(second.url.split('/').at(-2));
    await apprentice.delete('/calendar-feed');
    expect((await fetchFeed(second.url)).status).toBe(404);
  });

  test('rights are checked at every request', async () => {
    const { admin, addPerson, enroll, tutor, distribute } = await centerWithFortnight();
    const second = await enroll(await addPerson('apprentice', 'Hugo Petit'));
    await distribute();
    const { url } = await tutor.post('/calendar-feed');
    expect((await readFeed(url))[0].summary).toBe('Due: Follow-up point (2 apprentices)');
    await admin.patch(`/admin/enrollments/${second.id}`, { tutorIds: [] });
    expect((await readFeed(url))[0].summary).toBe('Due: Follow-up point (Léa Martin)');
    await server.services.db
      .updateTable('users')
      .set({ status: 'disabled' })
      .where('id', '=', tutor.id)
      .execute();
    expect((await fetchFeed(url)).status).toBe(404);
  });
});
