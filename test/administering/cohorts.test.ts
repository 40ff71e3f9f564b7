import { addDays, mondayToFriday, repeatDueDate } from '@tenon/domain';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { selectActivityView } from '../../apps/mobile/src/redux/booklets';
import { Engine } from '../../apps/mobile/src/sync/engine';
import { dayScope } from '../../apps/server/src/monitoring/scope';
import { findWaiting } from '../../apps/server/src/reminders/waiting';
import { createMemoryDevice } from '../../dev/memoryDevice';
import { createCenter, simpleTemplate } from '../support/center';
import { activityChange, messageChange, ratingChange } from '../support/changes';
import { followChanges } from '../support/pulls';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const answered = { answers: { hardest: 'The early start' } };

describe('cohorts', () => {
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

describe('distributions', () => {
  test('repeats keep their day of the month, and stop at the last day', () => {
    expect(repeatDueDate('2027-01-31', 1, 'months', '2027-04-30')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
    expect(repeatDueDate('2027-03-19', 2, 'weeks', '2027-04-15')).toEqual(['2027-03-19', '2027-04-02']);
    expect(repeatDueDate('2027-09-01', 1, 'weeks', '2027-06-30')).toEqual(['2027-09-01']);
  });

  test('a series gives an activity for each date, and a late joiner 14 days for those past', async () => {
    const { admin, apprentice, cohort, today, addPerson, enroll } = await createCenter(server);
    const template = await admin.post('/admin/templates', simpleTemplate);
    const series = (dueDates) =>
      admin.post('/admin/distributions/series', { cohortId: cohort.id, templateId: template.id, dueDates });
    const days = (...offsets) => offsets.map((offset) => addDays(today, offset));
    const dueDatesOf = async (person) =>
      (await person.get('/sync')).activities.map(({ dueDate }) => dueDate).sort();

    await expect(series(days(3, 3))).rejects.toThrow('twice');
    await series(days(-2, 0, 30));
    await expect(series(days(20, 30))).rejects.toThrow('already_exists');
    await admin.patch(`/admin/templates/${template.id}`, { title: 'Second version' });
    const noah = await addPerson('apprentice', 'Noah Garcia');
    await enroll(noah);

    expect(await dueDatesOf(apprentice)).toEqual(days(-2, 0, 30));
    expect(await dueDatesOf(noah)).toEqual(days(0, 14, 30));
    expect((await noah.get('/sync')).templates).toMatchObject([{ version: 1 }]);
    const [first] = (await admin.get(`/admin/distributions?cohortId=${cohort.id}`)).items;
    expect(first).toMatchObject({ title: template.title, tally: { todo: 1, late: 1 } });
  });

  test('moving and withdrawing spare what is validated, and withdrawing loses no answer', async () => {
    const { admin, apprentice, tutor, today, addPerson, enroll, distribute } = await createCenter(server);
    const noah = await addPerson('apprentice', 'Noah Garcia');
    await enroll(noah);
    const { distribution, activity } = await distribute();
    const [{ record }] = await apprentice.push(activityChange(activity, 'submit', answered));
    await tutor.push(activityChange(record, 'validate'));
    const [open] = (await noah.get('/sync')).activities;
    const [pullValidated, pullOpen] = await Promise.all([apprentice, noah].map(followChanges));
    const edit = (change) => admin.patch(`/admin/distributions/${distribution.id}`, change);

    await edit({ dueDate: addDays(today, 20) });
    expect((await pullOpen()).activities).toMatchObject([{ dueDate: addDays(today, 20) }]);
    await edit({ withdrawn: true });
    expect((await pullOpen()).removed).toEqual([{ entity: 'activity', id: open.id }]);
    expect((await admin.get('/admin/distributions?withdrawn=true')).items).toMatchObject([
      { tally: { todo: 0, validated: 1 } },
    ]);

    await noah.push(activityChange(open, 'save', answered));
    await edit({ withdrawn: false });
    expect((await pullOpen()).activities).toMatchObject([answered]);
    const untouched = await pullValidated();
    expect([untouched.activities, untouched.removed]).toEqual([undefined, undefined]);
  });

  test('one apprentice’s date and withdrawal outlast the cohort’s changes, until they are set back', async () => {
    const { admin, today, distribute } = await createCenter(server);
    const { distribution, activity } = await distribute();
    const forCohort = (change) => admin.patch(`/admin/distributions/${distribution.id}`, change);
    const forOne = (change) => admin.patch(`/admin/activities/${activity.id}`, change);
    const read = async () => (await admin.get(`/admin/monitoring/activities/${activity.id}`)).activity;
    async function moveWithdrawAndRestore(dueDate) {
      for (const change of [{ dueDate }, { withdrawn: true }, { withdrawn: false }]) await forCohort(change);
    }

    const own = { dueDate: addDays(today, 40), withdrawn: true };
    await forOne(own);
    await forCohort({ dueDate: own.dueDate });
    await moveWithdrawAndRestore(today);
    expect(await read()).toMatchObject(own);

    await forOne({ dueDate: today, withdrawn: false });
    await moveWithdrawAndRestore(distribution.dueDate);
    expect(await read()).toMatchObject({ dueDate: distribution.dueDate, withdrawn: false });
  });

  test('a move never shortens a late joiner’s 14 days, and may lengthen them', async () => {
    const { admin, today, addPerson, enroll, distribute } = await createCenter(server);
    const { distribution } = await distribute({}, addDays(today, -5));
    const noah = await addPerson('apprentice', 'Noah Garcia');
    await enroll(noah);

    for (const [moved, expected] of [
      [30, 30],
      [2, 14],
    ]) {
      await admin.patch(`/admin/distributions/${distribution.id}`, { dueDate: addDays(today, moved) });
      expect((await noah.get('/sync')).activities).toMatchObject([{ dueDate: addDays(today, expected) }]);
    }
  });

  test.each(['distributions', 'activities'])(
    'restoring %s brings back what was validated while withdrawn',
    async (things) => {
      const { admin, apprentice, tutor, distribute } = await createCenter(server);
      const { distribution, activity } = await distribute();
      const path = `/admin/${things}/${(things === 'activities' ? activity : distribution).id}`;
      const [{ record }] = await apprentice.push(activityChange(activity, 'submit', answered));

      await admin.patch(path, { withdrawn: true });
      await tutor.push(activityChange(record, 'validate'));
      await admin.patch(path, { withdrawn: false });
      expect((await apprentice.get('/sync')).activities).toMatchObject([{ state: 'validated' }]);
    },
  );
});

describe('a template’s new version', () => {
  /** A template distributed on these days from today, and a way to revise it and use the new version. */
  async function centerWithSeries(...offsets) {
    const center = await createCenter(server);
    const { admin, cohort, today, addPerson, enroll } = center;
    const noah = await addPerson('apprentice', 'Noah Garcia');
    await enroll(noah);
    const { id } = await admin.post('/admin/templates', simpleTemplate);
    const dueDates = offsets.map((offset) => addDays(today, offset));
    await admin.post('/admin/distributions/series', { cohortId: cohort.id, templateId: id, dueDates });
    async function revise(label) {
      await admin.patch(`/admin/templates/${id}`, { questions: [{ id: 'new', type: 'text', label }] });
      return (await admin.post(`/admin/templates/${id}/redistribute`)).count;
    }
    return { ...center, noah, dueDates, revise };
  }
  const activitiesOf = async (person) =>
    (await person.get('/sync')).activities.sort((one, other) => one.dueDate.localeCompare(other.dueDate));

  test('goes to the dates to come that nobody has started, on each apprentice’s own terms', async () => {
    const { admin, apprentice, noah, enrollment, today, dueDates, addPerson, enroll, revise } =
      await centerWithSeries(-1, 10, 20, 30);
    const [, started, extended, excused] = await activitiesOf(apprentice);
    await apprentice.push(activityChange(started, 'save', answered));
    await admin.patch(`/admin/activities/${extended.id}`, { dueDate: addDays(today, 25) });
    await admin.patch(`/admin/activities/${excused.id}`, { withdrawn: true });

    expect(await revise('How is it going?')).toBe(2);
    expect(await activitiesOf(apprentice)).toMatchObject([
      { templateVersion: 1 },
      { templateVersion: 1, ...answered },
      { templateVersion: 2, dueDate: addDays(today, 25) },
    ]);
    const newcomer = await addPerson('apprentice', 'Inès Moreau');
    await enroll(newcomer);
    const plan = dueDates.map((dueDate, index) => ({ dueDate, templateVersion: index < 2 ? 1 : 2 }));
    expect(await activitiesOf(noah)).toMatchObject(plan);
    expect(await activitiesOf(newcomer)).toHaveLength(4);
    expect((await admin.get('/admin/distributions')).items).toMatchObject(plan);
    expect((await admin.get(`/admin/monitoring/enrollments/${enrollment.id}`)).activities).toHaveLength(4);
  });

  test('gives way to answers that were still on a phone, even two versions later', async () => {
    const { admin, apprentice, noah, today, revise } = await centerWithSeries(10);
    const [offline] = await activitiesOf(apprentice);
    const phone = new Engine(server.url, createMemoryDevice());
    await phone.signIn(apprentice.signedIn);
    const { sync, writes } = phone.account;
    await sync.now();
    await writes.answer(offline.id, answered.answers);
    await writes.command(offline.id, 'submit', offline.rev);
    expect([await revise('Second'), await revise('Third')]).toEqual([1, 1]);

    await sync.now();
    expect(selectActivityView(phone.store.getState(), offline.id).activity).toMatchObject(answered);
    const [{ id }] = (await admin.get('/admin/distributions')).items;
    for (const change of [{ dueDate: today }, { withdrawn: true }, { withdrawn: false }])
      await admin.patch(`/admin/distributions/${id}`, change);
    expect(await activitiesOf(apprentice)).toMatchObject([
      { id: offline.id, templateVersion: 1, state: 'submitted', dueDate: today, ...answered },
    ]);
    expect(await activitiesOf(noah)).toMatchObject([{ templateVersion: 3, dueDate: today }]);
  });

  test('hides nobody’s answers when two versions were filled in offline', async () => {
    const { apprentice, revise } = await centerWithSeries(10);
    const [first] = await activitiesOf(apprentice);
    await revise('Second');
    const [second] = await activitiesOf(apprentice);
    const phone = new Engine(server.url, createMemoryDevice());
    await phone.signIn(apprentice.signedIn);

    await apprentice.push(activityChange(first, 'submit', answered));
    await phone.account.sync.now();
    expect(await revise('Third')).toBe(0);
    await apprentice.push(activityChange(second, 'submit', { answers: { new: 'Well' } }));
    await phone.account.sync.now();
    expect(await activitiesOf(apprentice)).toHaveLength(2);
    for (const { id } of [first, second])
      expect(selectActivityView(phone.store.getState(), id).activity.state).toBe('submitted');
  });

  test('counts levels given in a form as answers', async () => {
    const { apprentice, tutor, enrollment, skills, revise } = await centerWithSeries(10, 20, 30);
    const rateIn = ({ id }) => tutor.push(ratingChange(enrollment, skills[0], 3, { activityId: id }));
    const [rated, queued, doubled] = await activitiesOf(apprentice);
    await rateIn(rated);
    expect(await revise('Second')).toBe(2);

    const successor = (await activitiesOf(apprentice))[2];
    for (const activity of [queued, successor, doubled]) await rateIn(activity);
    const idsOf = (activities) => activities.map(({ id }) => id).sort();
    expect(idsOf(await activitiesOf(apprentice))).toEqual(idsOf([rated, queued, doubled, successor]));
  });

  test('leaves an activity that came back in its date’s figures and reminders, with its exceptions', async () => {
    const { admin, apprentice, cohort, today, revise } = await centerWithSeries(10);
    const listed = async () => (await admin.get('/admin/distributions')).items[0];
    const [[activity], replaced] = [await activitiesOf(apprentice), await listed()];
    await revise('Second');
    await apprentice.push(activityChange(activity, 'save', answered));
    const { id } = await listed();
    const forAll = (edit) => admin.patch(`/admin/distributions/${id}`, edit);
    const forOne = (edit) => admin.patch(`/admin/activities/${activity.id}`, edit);

    const dueDate = addDays(today, -1);
    await forAll({ dueDate });
    expect((await listed()).tally.late).toBe(2);
    expect((await admin.get(`/admin/monitoring/cohorts/${cohort.id}`)).tally.late).toBe(2);
    expect(await admin.get(`/admin/monitoring/distributions/${replaced.id}`)).toMatchObject({
      dueDate,
      replaced: true,
      tally: { late: 1 },
    });
    const scope = await dayScope(server.services, cohort.orgId);
    expect(await findWaiting(scope, { distributionId: id })).toHaveLength(2);

    await forOne({ dueDate: activity.dueDate, withdrawn: true });
    for (const edit of [{ dueDate: today }, { withdrawn: true }, { withdrawn: false }]) await forAll(edit);
    expect(await apprentice.get('/sync')).not.toHaveProperty('activities');
    expect(await forOne({ withdrawn: false })).toMatchObject({ dueDate: activity.dueDate });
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

describe('enrollments', () => {
  test('an early end can come with the enrollment, and shortening the cohort blocks no other edit', async () => {
    const { admin, cohort, today, addPerson, enroll } = await createCenter(server);
    const noah = await addPerson('apprentice', 'Noah Garcia');
    await expect(enroll(noah, { endedOn: addDays(cohort.endDate, 1) })).rejects.toThrow(
      'a day of the training',
    );
    const enrollment = await enroll(noah, { endedOn: addDays(today, 30) });

    await admin.patch(`/admin/cohorts/${cohort.id}`, { endDate: today });
    expect(
      await admin.patch(`/admin/enrollments/${enrollment.id}`, { ...enrollment, company: 'Pains & Cie' }),
    ).toMatchObject({ endedOn: addDays(today, 30), company: 'Pains & Cie' });
  });

  test('a new name wakes the phones of those who share a booklet', async () => {
    const { admin, apprentice, tutor } = await createCenter(server);
    const send = vi.spyOn(server.services.nudges, 'send');
    onTestFinished(() => send.mockRestore());

    await admin.patch(`/admin/users/${tutor.id}`, { displayName: 'Marc Lefebvre' });
    expect(send).toHaveBeenLastCalledWith(expect.arrayContaining([apprentice.id]));
    await admin.post('/admin/imports/roster', { rows: [{ ...apprentice.user, displayName: 'Léa Roux' }] });
    expect(send).toHaveBeenLastCalledWith(expect.arrayContaining([tutor.id]));
  });

  test('after an early end nothing is distributed or counted, and resuming catches up', async () => {
    const { admin, apprentice, enrollment, today, distribute } = await createCenter(server);
    const path = `/admin/enrollments/${enrollment.id}`;
    await distribute({}, addDays(today, -5));
    const pull = await followChanges(apprentice);

    await admin.patch(path, { endedOn: addDays(today, -1) });
    const missed = await distribute();
    expect(missed.activity).toBeUndefined();
    expect((await pull()).enrollments).toMatchObject([
      { endedOn: addDays(today, -1), company: enrollment.company },
    ]);
    expect((await admin.get('/admin/distributions')).items[0].tally).toMatchObject({ todo: 0, late: 0 });

    await admin.patch(path, { endedOn: null });
    expect((await pull()).activities).toMatchObject([{ templateId: missed.template.id }]);
  });

  test('a new tutor gets the booklet, and the former one loses it', async () => {
    const { admin, tutor, enrollment, addPerson, distribute } = await createCenter(server);
    const { activity } = await distribute();
    const successor = await addPerson('tutor', 'Inès Moreau');
    const [pullFormer, pullNew] = await Promise.all([tutor, successor].map(followChanges));

    await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [successor.id] });
    expect((await pullFormer()).removed).toEqual([{ entity: 'enrollment', id: enrollment.id }]);
    expect((await pullNew()).activities).toMatchObject([{ id: activity.id }]);
  });

  test('a hand-over covers one cohort or all the open ones, between people of one role, without those who left', async () => {
    const { admin, apprentice, tutor, referent, cohort, enrollment, today, addPerson, enroll } =
      await createCenter(server);
    const successor = await addPerson('referent', 'Paul Girard');
    const [second, closed] = [
      await admin.post('/admin/cohorts', cohort),
      await admin.post('/admin/cohorts', cohort),
    ];
    await enroll(apprentice, { cohortId: second.id, referentIds: [referent.id, successor.id] });
    await enroll(apprentice, { cohortId: closed.id });
    const left = await enroll(await addPerson('apprentice', 'Noah Garcia'), { endedOn: addDays(today, -1) });
    await admin.patch(`/admin/cohorts/${closed.id}`, { closed: true });
    const [pullFormer, pullNew] = await Promise.all([referent, successor].map(followChanges));
    const handOver = (extra) =>
      admin.post('/admin/enrollments/handover', { fromId: referent.id, toId: successor.id, ...extra });

    for (const { id } of [tutor, referent])
      await expect(handOver({ toId: id })).rejects.toThrow('invalid_request');
    expect(await handOver({ cohortId: cohort.id })).toEqual({ count: 1 });
    expect((await pullFormer()).removed).toEqual([{ entity: 'enrollment', id: enrollment.id }]);
    expect(await handOver()).toEqual({ count: 1 });
    expect((await pullNew()).enrollments.map(({ referentIds }) => referentIds)).toEqual([
      [successor.id],
      [successor.id],
    ]);
    expect((await admin.get(`/admin/enrollments?userId=${referent.id}`)).items).toMatchObject([
      { cohortId: closed.id },
      { id: left.id },
    ]);
  });

  test('the list is searched by apprentice, company or supervisor, and finds who is unpaired', async () => {
    const { admin, addPerson, enroll } = await createCenter(server);
    await enroll(await addPerson('apprentice', 'Émile Roux'), { tutorIds: [], company: 'Pains & Cie' });
    const names = async (query) =>
      (await admin.get(`/admin/enrollments?${query}`)).items.map(({ apprentice }) => apprentice.displayName);

    expect(await names('')).toEqual(['Émile Roux', 'Léa Martin']);
    expect(await names('sort=company')).toEqual(['Léa Martin', 'Émile Roux']);
    expect(await names('search=marc')).toEqual(['Léa Martin']);
    expect(await names('search=pains+emile')).toEqual(['Émile Roux']);
    expect(await names('only=unpaired')).toEqual(['Émile Roux']);
    expect(await names('only=ended')).toEqual([]);
  });
});
