import { addDays } from '@tenon/domain';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCenter } from '../support/center';
import { followChanges } from '../support/pulls';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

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
