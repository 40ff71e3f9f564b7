import { addDays } from '@tenon/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { selectAlarm, selectConflicts, selectUnsent } from '../../apps/mobile/src/redux/attention';
import { selectBooklets, selectMessages } from '../../apps/mobile/src/redux/booklets';
import { editAssignment } from '../../apps/server/src/distributions/edit';
import { createDatabase, dropDatabase } from '../../dev/database';
import { signIn } from '../support/center';
import { activityChange, messageChange, ratingChange } from '../support/changes';
import { startTestServer } from '../support/server';
import { whileCommitIsSlow } from '../support/slowWrite';
import { noNetwork, nth, on, refused } from '../support/virtualPhone/faults';
import { createScene } from '../support/virtualPhone/scene';

const server = await startTestServer();
afterAll(server.stop);

const threadOn = (phone, { id }) => selectMessages(phone.state, id).map(({ body }) => body);

describe('fault 6: races', () => {
  test('a slow commit is not skipped by a phone that writes and pulls meanwhile', async () => {
    const { phone, orgId, activity, enrollment, today } = await createScene(server);
    const dueDate = addDays(today, 30);
    await phone.writes.sendMessage(enrollment.id, 'Overtaking');
    const move = (write) => editAssignment(write, activity.id, { dueDate });
    await whileCommitIsSlow(server.services, orgId, move, () => phone.sync());
    await phone.sync();
    expect(phone.shown(activity).dueDate).toBe(dueDate);
  });

  test('no keystroke is lost to the replies that come while a form is typed in', async () => {
    const { phone, tutor, activity, onServer } = await createScene(server);
    await tutor.push(activityChange(activity, 'save', { answers: { advice: 'Slow down' } }));
    const letters = [...'oven'];
    const typeOn = () =>
      phone.writes.answer(activity.id, {
        hardest: (phone.shown(activity).answers.hardest ?? '') + letters.shift(),
      });
    await typeOn();
    const typeMeanwhile = (_, proceed) => proceed().finally(() => letters.length > 0 && typeOn());
    while (phone.queue.length > 0) await phone.sync(on('request', typeMeanwhile));
    expect((await onServer()).activity.answers).toEqual({ hardest: 'oven', advice: 'Slow down' });
    expect(selectAlarm(phone.state)).toBeNull();
  });

  test('an answer that a queued edit kept off the screen is offered back when it is replaced', async () => {
    const { phone, apprentice, activity } = await createScene(server);
    await phone.writes.answer(activity.id, { goal: 'Mine' });
    async function commitThenFail(request, proceed) {
      await proceed();
      await apprentice.push(activityChange(activity, 'save', { answers: { goal: 'From the tablet' } }));
      return refused('internal_error')(request);
    }
    await phone.sync(on('request', nth(1, commitThenFail)));
    expect(phone.shown(activity)).toMatchObject({ rev: 3, answers: { goal: 'Mine' } });

    await phone.writes.answer(activity.id, { goal: 'Mine, longer' });
    await phone.sync();
    expect(selectConflicts(phone.state, activity.id)).toMatchObject([{ otherAnswer: 'From the tablet' }]);
  });

  test('a validation of answers that have changed since is rejected, holds nothing back and is not retried', async () => {
    const { phoneOf, apprentice, tutor, activity, onServer } = await createScene(server);
    await apprentice.push(activityChange(activity, 'submit', { answers: { hardest: 'The oven' } }));
    const phone = await phoneOf(tutor);
    await apprentice.push(activityChange(activity, 'save', { answers: { hardest: 'Nothing' } }));
    await phone.writes.command(activity.id, 'validate', phone.shown(activity).rev);
    await phone.sync();
    await phone.sync();
    expect(phone.queue).toMatchObject([{ rejection: 'changed_since_review', attempts: 1 }]);
    expect([phone.shown(activity).state, selectAlarm(phone.state)]).toEqual(['submitted', 'refused']);

    await phone.writes.command(activity.id, 'validate', phone.shown(activity).rev);
    await phone.sync();
    expect([(await onServer()).activity.state, phone.queue]).toEqual(['validated', []]);
  });
});

test('fault 7: a new pairing brings the history; its end takes it away, and leaves the draft flagged', async () => {
  const { phoneOf, addPerson, admin, apprentice, tutor, activity, enrollment, skills } =
    await createScene(server);
  await apprentice.push(activityChange(activity, 'save', { answers: { hardest: 'The oven' } }));
  await tutor.push(messageChange(enrollment, 'Welcome'), ratingChange(enrollment, skills[0], 3));
  const successor = await addPerson('tutor', 'Inès Roux');
  const phone = await phoneOf(successor);

  await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [successor.id] });
  await phone.sync();
  expect(phone.shown(activity).answers).toEqual({ hardest: 'The oven' });
  expect(threadOn(phone, enrollment)).toEqual(['Welcome']);
  expect(selectBooklets(phone.state)).toMatchObject([{ framework: { title: 'Baker, level 3' } }]);
  expect(phone.disk).toContain(tutor.displayName);

  await phone.writes.answer(activity.id, { advice: 'Preheat earlier' });
  await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [] });
  await phone.sync();
  await phone.launch();
  expect(selectBooklets(phone.state)).toEqual([]);
  expect(phone.disk).not.toMatch(/The oven|Welcome|Lefèvre/);
  expect(selectUnsent(phone.state).refused.flat()).toMatchObject([
    {
      rejection: 'not_found',
      payload: { answers: { advice: 'Preheat earlier' } },
      subject: { title: 'Follow-up point', questions: { advice: { label: 'Advice for the apprentice' } } },
    },
  ]);
});

test("a deleted apprentice's name leaves their tutor's queue", async () => {
  const { phoneOf, admin, apprentice, tutor, referent, activity } = await createScene(server);
  const phone = await phoneOf(tutor);
  await phone.writes.answer(activity.id, { advice: 'Too late' });
  const [{ record }] = await apprentice.push(
    activityChange(activity, 'submit', { answers: { hardest: 'The oven' } }),
  );
  await referent.push(activityChange(record, 'validate'));
  const request = await apprentice.post('/deletion-requests');
  await admin.post(`/admin/deletion-requests/${request.id}/execute`);
  await phone.sync();
  expect(phone.disk).toContain('Too late');
  expect(phone.disk).not.toContain(apprentice.displayName);
});

test('fault 9: after a restore, phones notice, say so, keep their queue and converge', async () => {
  const { phone, phoneOf, apprentice, tutor, referent, activity, enrollment, onServer } =
    await createScene(server);
  await tutor.push(messageChange(enrollment, 'In the backup'));
  const tutorPhone = await phoneOf(tutor);
  const referentPhone = await phoneOf(referent);
  const backup = `${server.database}_backup`;
  await server.restart(() => createDatabase(backup, server.database));

  await phone.writes.answer(activity.id, { goal: 'Lost with the server' });
  expect(await phone.sync()).toBe(true);
  // This phone's pull fails, so only the reply to its push shows it anything that the backup lacks.
  await tutorPhone.writes.sendMessage(enrollment.id, 'Lost with the server');
  await tutorPhone.sync(on('request', noNetwork, /sync/));
  expect(tutorPhone.queue).toEqual([]);
  // This one's refresh token moves on to one that the backup does not know.
  for (let renewal = 0; renewal < 2; renewal++) {
    await referentPhone.expireAccessToken();
    await referentPhone.sync();
  }
  await phone.writes.answer(activity.id, { goal: 'Queued' });
  await phone.writes.sendMessage(enrollment.id, 'Queued');

  await server.restart(async () => {
    await dropDatabase(server.database);
    await createDatabase(server.database, backup);
    await dropDatabase(backup);
  });
  // The counter and the activity's revision come back to values that the phones have seen.
  await apprentice.push(activityChange(activity, 'save', { answers: { goal: 'From the tablet' } }));
  await apprentice.push(messageChange(enrollment, 'After the restore'));

  await referentPhone.expireAccessToken();
  await referentPhone.sync();
  expect(referentPhone.state.session.status).toBe('signedOut');
  await referentPhone.signIn(await signIn(server, referent.user));

  for (const each of [phone, tutorPhone, referentPhone]) {
    await each.sync();
    expect(selectAlarm(each.state)).toBe('restored');
    expect(threadOn(each, enrollment)).toEqual(['In the backup', 'After the restore', 'Queued']);
    expect(each.shown(activity).answers).toEqual((await onServer()).activity.answers);
  }
  expect(selectConflicts(phone.state, activity.id)).toMatchObject([{ otherAnswer: 'From the tablet' }]);
});
