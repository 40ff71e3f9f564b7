import { addDays, repeatDueDate } from '@tenon/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { createCenter, simpleTemplate } from '../support/center';
import { activityChange } from '../support/changes';
import { followChanges } from '../support/pulls';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const answered = { answers: { hardest: 'The early start' } };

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
