import { afterAll, describe, expect, test } from 'vitest';
import { fetchFile } from '../../apps/mobile/src/infrastructure/fetchFile';
import { selectAlarm } from '../../apps/mobile/src/redux/attention';
import { forgetDownloadsOfLostBooklets } from '../../apps/mobile/src/shell/forgetDownloads';
import { photoUri } from '../support/photo';
import { startTestServer } from '../support/server';
import { answered, killBefore, noNetwork, nth, on } from '../support/virtualPhone/faults';
import { createScene } from '../support/virtualPhone/scene';

const server = await startTestServer();
afterAll(server.stop);
const photo = await photoUri();

describe('fault 8: photos', () => {
  const ids = ['front', 'side', 'crumb'];
  const questions = [
    ...ids.map((id) => ({ id, type: 'photo', label: id, required: true })),
    { id: 'note', type: 'text', label: 'Note' },
  ];

  test('one is fetched through a lapsed token, and a login page is never taken for it', async () => {
    const { phone, activity } = await createScene(server, { questions });
    await phone.writes.attachPhoto(activity.id, 'front', photo);
    await phone.sync();
    const fetchIt = () => fetchFile(phone.engine.api, `/files/${phone.shown(activity).answers.front}`);

    await phone.expireAccessToken();
    expect([...(await fetchIt()).slice(0, 2)]).toEqual([0xff, 0xd8]);
    const loginPage = answered(200, Buffer.from('<!doctype html><title>Hotel Wi-Fi</title>'));
    await expect(phone.do(fetchIt, on('request', loginPage))).rejects.toThrow();
  });

  test('downloads are sorted out even on a phone that started without its copy of the booklets', async () => {
    const { phone, activity } = await createScene(server, { questions });
    await phone.writes.attachPhoto(activity.id, 'front', photo);
    await phone.sync();
    const fileName = `${phone.shown(activity).answers.front}.jpg`;
    async function keptAfter(step) {
      const { items } = phone.device;
      for (const key of items.keys()) if (key.includes('/cache/')) items.delete(key);
      await phone.launch();
      const kept = [];
      forgetDownloadsOfLostBooklets(phone.engine.store, { keepOnly: (names) => kept.push([...names]) });
      await step();
      return kept;
    }

    expect(await keptAfter(() => phone.sync())).toEqual([[fileName]]);
    expect(await keptAfter(() => phone.engine.signOut())).toEqual([[]]);
  });

  test('three taken offline arrive before the submission, through a kill and a cut upload', async () => {
    const { phone, activity, onServer } = await createScene(server, { questions });
    await phone.writes.answer(activity.id, { note: 'My first loaf' });
    const awaited = { activityId: activity.id, questionId: 'front' };
    await phone.engine.account.notes.set('awaitedPhoto', awaited);
    await phone.launch();
    expect(phone.state.notes.awaitedPhoto).toEqual(awaited);
    for (const id of ids) await phone.writes.attachPhoto(activity.id, id, photo);
    await phone.writes.command(activity.id, 'submit', activity.rev);
    // No address is stored, so neither a purged cache nor a moved document folder can strand a photo.
    expect(phone.disk).not.toMatch(/data:|memory:/);

    expect(await phone.sync(on('request', nth(2, noNetwork), /files/))).toBe(false);
    expect((await onServer()).actions).not.toContain('submit');
    await phone.launch();
    const progress = new Set();
    phone.engine.store.subscribe(() => {
      const upload = phone.state.syncStatus.photoUpload;
      if (upload) progress.add(`${upload.done + 1} of ${upload.total}`);
    });
    await phone.sync();

    const { activity: stored, files } = await onServer();
    expect(stored).toMatchObject({ state: 'submitted', answers: { note: 'My first loaf' } });
    expect(files.sort()).toEqual(ids.map((id) => stored.answers[id]).sort());
    expect([...progress]).toEqual(['1 of 3', '2 of 3', '3 of 3']);
    expect(phone.device.photos.size).toBe(0);
  });

  test('one that never uploads holds back no message and no other activity', async () => {
    const { phone, activity, enrollment, distribute } = await createScene(server);
    const { activity: other } = await distribute();
    await phone.sync();
    for (const { id } of [activity, other]) await phone.writes.attachPhoto(id, 'photo', photo);
    await phone.writes.sendMessage(enrollment.id, 'Words travel');
    const stuck = (request, proceed) =>
      request.config.data.get('activityId') === activity.id ? noNetwork(request) : proceed();
    expect(await phone.sync(on('request', stuck, /files/))).toBe(false);
    expect(phone.queue).toMatchObject([{ recordId: activity.id }]);
  });

  test('one that the server refuses is flagged, and a new one frees the words beside it', async () => {
    const { phone, activity, onServer } = await createScene(server);
    await phone.writes.answer(activity.id, { hardest: 'The oven' });
    await phone.writes.attachPhoto(activity.id, 'photo', 'data:image/jpeg,broken');
    const alarms = [];
    while (alarms.length < 5 && (await phone.sync())) alarms.push(selectAlarm(phone.state));
    expect(alarms).toEqual([null, null, null, null, 'refused']);
    expect(phone.queue).toMatchObject([{ rejection: 'photo_missing', attempts: 5 }]);

    await phone.writes.attachPhoto(activity.id, 'photo', photo);
    await phone.sync();
    const { activity: stored, files } = await onServer();
    expect(stored.answers).toEqual({ hardest: 'The oven', photo: files[0] });
    expect([phone.queue, phone.device.photos.size]).toEqual([[], 0]);
  });

  test('one whose answer was never stored is cleared at the next start', async () => {
    const { phone, activity } = await createScene(server);
    await phone.do(
      () => phone.writes.attachPhoto(activity.id, 'photo', photo),
      on('write', killBefore, /queue/),
    );
    expect(phone.device.photos.size).toBe(1);
    await phone.launch();
    expect(phone.device.photos.size).toBe(0);
  });
});
