import { mondayToFriday } from '@tenon/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { createCenter, simpleTemplate } from '../support/center';
import { activityChange, messageChange } from '../support/changes';
import { followChanges } from '../support/pulls';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const answered = { answers: { hardest: 'The early start' } };

describe('cohorts', () => {
  test('are listed by name, with numbers in their own order', async () => {
    const { admin } = await createCenter(server);
    const names = ['Group 1', 'group 2', 'Group 2 B', 'Group 10', 'Group 100', 'Group 2027'];
    for (const name of names.toReversed())
      await admin.post('/admin/cohorts', { name, startDate: '2026-09-01', endDate: '2027-08-31' });
    for (const list of ['/admin/cohorts', '/admin/monitoring/cohorts']) {
      const { items } = await admin.get(`${list}?sort=name&order=asc&search=group`);
      expect(items.map(({ name }) => name)).toEqual(names);
    }
  });

  test('a change of dates or framework reaches phones, and leaves the other fields', async () => {
    const { admin, apprentice, cohort, today } = await createCenter(server);
    const pastry = await admin.post('/admin/frameworks', { title: 'Pastry', blocks: [] });
    const pull = await followChanges(apprentice);

    await admin.patch(`/admin/cohorts/${cohort.id}`, { endDate: today });
    expect((await pull()).cohorts).toMatchObject([{ endDate: today, frameworkId: cohort.frameworkId }]);
    await admin.patch(`/admin/cohorts/${cohort.id}`, { frameworkId: pastry.id });
    expect((await pull()).frameworks).toMatchObject([{ id: pastry.id }]);
    expect((await admin.get('/admin/cohorts?sort=apprenticeCount')).items).toMatchObject([
      { frameworkTitle: 'Pastry', apprenticeCount: 1 },
    ]);
  });

  test('a closed one takes no change from an admin until it is reopened', async () => {
    const { admin, tutor, cohort, enrollment, today, addPerson, enroll, distribute } =
      await createCenter(server);
    const { distribution, activity } = await distribute();
    const noah = await addPerson('apprentice', 'Noah Garcia');
    const pull = await followChanges(tutor);

    await admin.patch(`/admin/cohorts/${cohort.id}`, { closed: true });
    expect((await pull()).cohorts).toMatchObject([{ closed: true }]);
    expect((await admin.get('/admin/cohorts?closed=false')).total).toBe(0);
    await expect(enroll(noah)).rejects.toThrow('cohort_closed');
    await expect(distribute()).rejects.toThrow('cohort_closed');
    for (const [path, edit] of [
      [`cohorts/${cohort.id}`, { endDate: today }],
      [`enrollments/${enrollment.id}`, { tutorIds: [] }],
      [`distributions/${distribution.id}`, { dueDate: today }],
      [`activities/${activity.id}`, { withdrawn: true }],
    ])
      await expect(admin.patch(`/admin/${path}`, edit), path).rejects.toThrow('cohort_closed');

    await admin.patch(`/admin/cohorts/${cohort.id}`, { closed: false });
    await enroll(noah);
    expect(await pull()).toMatchObject({
      cohorts: [{ closed: false }],
      enrollments: [{ apprenticeId: noah.id }],
    });
  });

  test('a copy has the calendar and activities a year later, and may take the apprentices on', async () => {
    const { admin, apprentice, tutor, addPerson, enroll } = await createCenter(server);
    const dates = (year) => ({ startDate: `${year}-09-01`, endDate: `${year + 1}-08-31` });
    const { id: cohortId } = await admin.post('/admin/cohorts', { name: 'First year', ...dates(2076) });
    const oral = { title: 'Oral', kind: 'exam', start: '2077-06-14', end: '2077-06-14' };
    await admin.patch(`/admin/cohorts/${cohortId}/calendar`, {
      after: [oral, { ...oral, title: 'From a timetable', source: 'import' }],
      rhythm: {
        pattern: 'weeks',
        centerWeeks: 1,
        companyWeeks: 2,
        centerDays: mondayToFriday,
        companyDays: mondayToFriday,
        firstCenterDay: '2076-09-14',
        until: '2077-06-18',
        closures: [],
        holidayRegion: 'FR',
      },
    });
    const { id: templateId } = await admin.post('/admin/templates', simpleTemplate);
    const dueDates = ['2076-09-01', '2076-11-20', '2077-02-05'];
    const { items } = await admin.post('/admin/distributions/series', { cohortId, templateId, dueDates });
    await admin.patch(`/admin/distributions/${items[2].id}`, { withdrawn: true });
    await admin.patch(`/admin/templates/${templateId}`, { title: 'Second version' });
    await enroll(apprentice, { cohortId });
    await enroll(await addPerson('apprentice', 'Noah Garcia'), { cohortId, endedOn: '2076-12-01' });
    await admin.patch(`/admin/cohorts/${cohortId}`, { closed: true });

    const copy = (extra) =>
      admin.post(`/admin/cohorts/${cohortId}/copy`, { name: 'Next', ...dates(2077), ...extra });
    const list = async (things, { id }) =>
      (await admin.get(`/admin/${things}?cohortId=${id}&pageSize=200`)).items;
    await expect(copy({ endDate: '2178-08-31' })).rejects.toThrow('at most 10 years');
    expect(await list('enrollments', await copy())).toEqual([]);
    const next = await copy({ withApprentices: true });
    expect(await list('enrollments', next)).toMatchObject([
      { apprenticeId: apprentice.id, tutorIds: [tutor.id] },
    ]);
    expect(await list('distributions', next)).toMatchObject(
      ['2077-09-01', '2077-11-19'].map((dueDate) => ({ dueDate, templateVersion: 2, tally: { todo: 1 } })),
    );
    const highlights = await list('highlights', next);
    const startsOf = (kind) => highlights.filter((each) => each.kind === kind).map(({ start }) => start);
    expect(startsOf('exam')).toEqual(['2078-06-13']);
    expect(startsOf('center')[0]).toBe('2077-09-13');
    expect(startsOf('other')).toContain('2077-11-11');
  });

  test('a past one can be created closed', async () => {
    const { admin, cohort } = await createCenter(server);
    expect(await admin.post('/admin/cohorts', { ...cohort, closed: true })).toMatchObject({ closed: true });
  });

  test('a mistaken enrollment, and then its empty cohort, can be deleted', async () => {
    const { admin, tutor, cohort, enrollment, distribute } = await createCenter(server);
    await distribute();
    const pull = await followChanges(tutor);
    await expect(admin.delete(`/admin/cohorts/${cohort.id}`)).rejects.toThrow('in_use');

    await admin.delete(`/admin/enrollments/${enrollment.id}`);
    await admin.delete(`/admin/cohorts/${cohort.id}`);
    expect((await pull()).removed).toEqual([{ entity: 'enrollment', id: enrollment.id }]);
    expect((await admin.get('/admin/distributions')).total).toBe(0);
  });

  test('a booklet with a draft or a message cannot be deleted', async () => {
    const { admin, apprentice, tutor, enrollment, addPerson, enroll, distribute } =
      await createCenter(server);
    const second = await enroll(await addPerson('apprentice', 'Noah Garcia'));
    await apprentice.push(activityChange((await distribute()).activity, 'save', answered));
    await tutor.push(messageChange(second, 'Welcome'));
    for (const { id } of [enrollment, second])
      await expect(admin.delete(`/admin/enrollments/${id}`)).rejects.toThrow('in_use');
  });
});

test('a record cannot be moved to another cohort, apprentice or template, and says so', async () => {
  const { admin, cohort, enrollment, tutor, today, distribute } = await createCenter(server);
  const { distribution } = await distribute();
  const highlight = await admin.post('/admin/highlights', {
    cohortId: cohort.id,
    title: 'Oral',
    kind: 'exam',
    start: today,
    end: today,
  });
  const { id: cohortId } = await admin.post('/admin/cohorts', cohort);

  for (const [path, edit] of [
    [`enrollments/${enrollment.id}`, { cohortId }],
    [`enrollments/${enrollment.id}`, { apprenticeId: tutor.id }],
    [`distributions/${distribution.id}`, { cohortId }],
    [`distributions/${distribution.id}`, { templateId: cohortId }],
    [`highlights/${highlight.id}`, { cohortId }],
  ]) {
    await expect(admin.patch(`/admin/${path}`, edit)).rejects.toThrow(
      `${Object.keys(edit)}: this cannot change`,
    );
  }
});
