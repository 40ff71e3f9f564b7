import { afterAll, expect, test } from 'vitest';
import { selectActivityView, selectMessages, selectRatings } from '../../apps/mobile/src/redux/booklets';
import { Engine } from '../../apps/mobile/src/sync/engine';
import { createMemoryDevice } from '../../dev/memoryDevice';
import { createCenter } from '../support/center';
import { photoOf } from '../support/photo';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

async function syncedPhone(person, device = createMemoryDevice()) {
  const phone = new Engine(server.url, device);
  await phone.signIn(person.signedIn);
  expect(await phone.account.sync.now()).toBe(true);
  return phone;
}

test('a form filled in before a restart reaches the tutor, who validates it', async () => {
  const { apprentice, tutor, enrollment, skills, distribute } = await createCenter(server);
  const { activity } = await distribute();
  const device = createMemoryDevice();
  const { writes } = (await syncedPhone(apprentice, device)).account;
  const photo = device.newId();
  device.photos.set(photo, new Blob([await photoOf().toBuffer()]));
  for (const hardest of ['T', 'The', 'The oven']) await writes.answer(activity.id, { hardest });
  await writes.answer(activity.id, { photo });
  await writes.command(activity.id, 'submit', activity.rev);
  await writes.rate({
    enrollmentId: enrollment.id,
    skillId: skills[0].id,
    level: 2,
    comment: '',
    activityId: activity.id,
  });
  await writes.sendMessage(enrollment.id, 'Done!');

  const restarted = new Engine(server.url, device);
  await restarted.open();
  expect(restarted.store.getState().outbox.changes).toHaveLength(4);
  expect(selectActivityView(restarted.store.getState(), activity.id).activity.state).toBe('submitted');
  await restarted.account.sync.now();
  expect(restarted.store.getState().outbox.changes).toEqual([]);

  const { store, account } = await syncedPhone(tutor);
  const seen = selectActivityView(store.getState(), activity.id).activity;
  expect(seen).toMatchObject({ state: 'submitted', answers: { hardest: 'The oven', photo } });
  expect(selectRatings(store.getState(), enrollment.id)).toMatchObject([{ level: 2 }]);
  expect(selectMessages(store.getState(), enrollment.id)).toMatchObject([{ body: 'Done!' }]);
  expect((await tutor.send('GET', `/files/${photo}`)).status).toBe(200);

  await account.writes.command(activity.id, 'validate', seen.rev);
  await account.sync.now();
  await restarted.account.sync.now();
  expect(selectActivityView(restarted.store.getState(), activity.id).activity.state).toBe('validated');
});
