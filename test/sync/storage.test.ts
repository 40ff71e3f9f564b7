import { afterAll, describe, expect, test } from 'vitest';
import { selectAlarm } from '../../apps/mobile/src/redux/attention';
import { salvageWords } from '../../apps/mobile/src/sync/outbox/salvage';
import { photoUri } from '../support/photo';
import { startTestServer } from '../support/server';
import { createAndroidDevice } from '../support/virtualPhone/androidStore';
import {
  diskError,
  diskFull,
  killAfter,
  killBefore,
  nth,
  on,
  unlessRead,
} from '../support/virtualPhone/faults';
import { createScene } from '../support/virtualPhone/scene';

const server = await startTestServer();
afterAll(server.stop);

test.each([
  ['before', killBefore],
  ['after', killAfter],
])(
  'fault 2: killed %s each write and request in turn, all saved work reaches the server once',
  async (_, kill) => {
    const { phone, activity, enrollment, rating, onServer } = await createScene(server);
    const photo = await photoUri();
    let ordinal = 0;
    for (let survived = false; !survived;) {
      const text = `Round ${++ordinal}`;
      const saved = {};
      async function work() {
        await phone.writes.answer(activity.id, { hardest: text });
        saved.answers = { hardest: text };
        await phone.writes.attachPhoto(activity.id, 'photo', photo);
        saved.answers = phone.shown(activity).answers;
        await phone.writes.rate(rating(text));
        saved.rating = text;
        await phone.writes.sendMessage(enrollment.id, text);
        saved.message = text;
        return phone.engine.account.sync.now();
      }
      survived = await phone.do(work, unlessRead(nth(ordinal, kill)));
      await phone.launch();
      await phone.sync();

      const { activity: stored, ratings, messages } = await onServer();
      expect(
        { answers: stored.answers, rating: ratings.at(-1), message: messages.at(-1) },
        text,
      ).toMatchObject(saved);
      for (const list of [ratings, messages]) expect(list).toEqual([...new Set(list)]);
      expect(phone.shown(activity).answers).toEqual(stored.answers);
      expect([phone.queue, phone.device.photos.size]).toEqual([[], 0]);
    }
    expect(ordinal).toBeGreaterThan(20);
  },
);

describe('fault 4: the storage fails', () => {
  async function sceneWithQueue() {
    const scene = await createScene(server);
    await scene.phone.writes.answer(scene.activity.id, { hardest: 'The "deck" oven' });
    await scene.phone.writes.sendMessage(scene.enrollment.id, 'See you on Monday');
    return scene;
  }

  test('whichever read fails at start, nothing is overwritten and the next start has the queue', async () => {
    const { phone } = await sceneWithQueue();
    const { disk, queue } = phone;
    const statuses = new Set();
    for (let ordinal = 1; ordinal <= 30; ordinal++) {
      await phone.do(() => phone.launch(), on('read', nth(ordinal, diskError)));
      statuses.add(phone.state.session.status);
      await phone.engine.open();
      expect({ disk: phone.disk, queue: phone.queue }).toEqual({ disk, queue });
    }
    expect(statuses).toEqual(new Set(['unreadable', 'signedIn']));
  });

  test('whichever key outside the queue is damaged, the queue survives and the booklet comes back', async () => {
    const { phone, apprentice, activity } = await sceneWithQueue();
    const { items } = phone.device;
    const healthy = [...items];
    for (const [damaged] of healthy.filter(([key]) => !key.includes('/queue/'))) {
      items.clear();
      for (const [key, text] of healthy) items.set(key, key === damaged ? text.slice(0, -1) : text);
      await phone.launch();
      if (!phone.engine.account) await phone.signIn(apprentice);
      expect(phone.queue, damaged).toHaveLength(2);
      await phone.sync();
      expect(phone.shown(activity).answers, damaged).toEqual({ hardest: 'The "deck" oven' });
    }
  });

  test('a damaged change is shown with its words, and the rest of the queue goes', async () => {
    const { phone, onServer } = await sceneWithQueue();
    const [key, text] = [...phone.device.items].find(([, stored]) => stored.includes('deck'));
    phone.device.items.set(key, text.slice(0, text.indexOf('oven') + 2));
    await phone.launch();
    await phone.sync();
    expect((await onServer()).messages).toEqual(['See you on Monday']);
    const { damaged } = phone.state.outbox;
    expect(Object.values(damaged).map(salvageWords)).toEqual(['The "deck" ov']);
    expect(salvageWords(text)).toBe(
      'The "deck" oven\nLéa Martin\nFollow-up point\nWhat was hardest this month?',
    );

    expect(selectAlarm(phone.state)).toBe('damaged');
    await phone.writes.discard(...Object.keys(damaged));
    expect([selectAlarm(phone.state), phone.device.items.has(key)]).toEqual([null, false]);
  });

  test('on a full disk the cache makes room for the queue', async () => {
    const { phoneOf, apprentice, activity, onServer } = await createScene(server);
    const device = createAndroidDevice(1);
    const phone = await phoneOf(apprentice, device);
    device.totalBytes = device.usedBytes();
    await phone.writes.answer(activity.id, { hardest: 'The oven' });
    await phone.launch();
    expect([phone.state.cache.cursor, phone.queue.length]).toEqual(['', 1]);
    expect(await phone.sync()).toBe(true);
    expect((await onServer()).activity.answers).toEqual({ hardest: 'The oven' });
    expect(phone.shown(activity).answers).toEqual({ hardest: 'The oven' });
  });

  test('a write that cannot be stored never reads as saved, and is sent all the same', async () => {
    const { phone, activity, onServer } = await createScene(server);
    phone.fault = diskFull;
    await expect(phone.writes.answer(activity.id, { hardest: 'The oven' })).rejects.toThrow('disk');
    await expect(phone.engine.account.saveDrafts()).rejects.toThrow('disk');
    expect(selectAlarm(phone.state)).toBe('storage');
    await phone.sync();
    expect((await onServer()).activity.answers).toEqual({ hardest: 'The oven' });
    expect(selectAlarm(phone.state)).toBeNull();

    // Once there is room again, even a sync that brings nothing puts the booklet back on the disk.
    phone.fault = undefined;
    await phone.sync();
    await phone.launch();
    expect(phone.shown(activity).answers).toEqual({ hardest: 'The oven' });
  });

  test('a queue in the first version of the store is sent, and a newer store is left untouched', async () => {
    const { phone, apprentice, enrollment, onServer } = await createScene(server);
    const { items, newId } = phone.device;
    const at = '2026-09-01T08:00:00.000Z';
    const change = {
      clientId: 'first',
      entity: 'message',
      recordId: newId(),
      baseRev: 0,
      payload: { enrollmentId: enrollment.id, body: 'Before the update', sentAt: at },
      createdAt: at,
      attempts: 0,
      position: 1,
      subject: { enrollmentId: enrollment.id, apprenticeName: 'Léa Martin', title: '', questions: {} },
    };
    items.set(`tenon/${apprentice.id}/queue/first`, JSON.stringify(change));
    items.set('tenon/install', '{"version":999,"deviceId":"old-phone"}');
    const { disk } = phone;
    await phone.launch();
    expect([phone.state.session.status, phone.disk]).toEqual(['unreadable', disk]);

    items.set('tenon/install', '{"version":1,"deviceId":"old-phone"}');
    await phone.launch();
    await phone.sync();
    expect((await onServer()).messages).toEqual(['Before the update']);
  });
});
