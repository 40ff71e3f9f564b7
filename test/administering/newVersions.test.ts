import { addDays } from '@tenon/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { selectActivityView } from '../../apps/mobile/src/redux/booklets';
import { Engine } from '../../apps/mobile/src/sync/engine';
import { dayScope } from '../../apps/server/src/monitoring/scope';
import { findWaiting } from '../../apps/server/src/reminders/waiting';
import { createMemoryDevice } from '../../dev/memoryDevice';
import { createCenter, simpleTemplate } from '../support/center';
import { activityChange, ratingChange } from '../support/changes';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const answered = { answers: { hardest: 'The early start' } };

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
