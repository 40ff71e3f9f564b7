import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { createCenter } from '../../../../test/support/center';
import { activityChange } from '../../../../test/support/changes';
import { multipart } from '../../../../test/support/http';
import { photoOf } from '../../../../test/support/photo';
import { startTestServer } from '../../../../test/support/server';
import { pruneSyncData } from '../sync/prune';

const server = await startTestServer();
afterAll(server.stop);
const { admin, apprentice, tutor, referent, addPerson, distribute } = await createCenter(server);
const jpeg = await photoOf().toBuffer();

function upload(person, activity, file = jpeg, id = randomUUID()) {
  return person.send('POST', '/files', multipart(file, { id, activityId: activity.id }));
}

const statusFor = async (person, fileId) => (await person.send('GET', `/files/${fileId}`)).status;

test.each([
  ['text', Buffer.from('<script>'), 'invalid_photo'],
  ['an empty file', Buffer.alloc(0), 'invalid_photo'],
  ['a PNG', await photoOf().png().toBuffer(), 'invalid_photo'],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 'invalid_photo'],
  ['more than 5 MB', Buffer.concat([jpeg, Buffer.alloc(5 * 2 ** 20)]), 'too_large'],
])('%s is refused', async (_, file, error) => {
  const { activity } = await distribute();
  expect((await upload(apprentice, activity, file)).body.error).toBe(error);
});

test('an upload without its fields, or that is not multipart, is refused', async () => {
  expect((await apprentice.send('POST', '/files', multipart(jpeg))).status).toBe(400);
  expect((await apprentice.send('POST', '/files', {})).status).toBe(415);
});

test('a photo is stored upright, within 1600 px and without its metadata', async () => {
  const { activity } = await distribute();
  const sideways = await photoOf(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Léa' } })
    .toBuffer();
  const { fileId } = (await upload(apprentice, activity, sideways)).body;
  const { width, height, exif } = await sharp(await tutor.get(`/files/${fileId}`)).metadata();
  expect([width, height, exif]).toEqual([800, 1600, undefined]);
});

test('an id belongs to the activity that it was first uploaded to', async () => {
  const [{ activity }, { activity: other }] = [await distribute(), await distribute()];
  const { fileId } = (await upload(apprentice, activity)).body;
  expect((await upload(apprentice, other, jpeg, fileId)).status).toBe(409);
  const [result] = await apprentice.push(activityChange(other, 'save', { answers: { photo: fileId } }));
  expect(result.reason).toBe('photo_missing');
});

test('a photo is read by those who read its answers, and nobody else', async () => {
  const { activity } = await distribute({ kind: 'satisfaction', place: 'center' });
  const { fileId } = (await upload(apprentice, activity)).body;
  const classmate = await addPerson('apprentice', 'Noah Garcia');
  const foreignAdmin = (await createCenter(server)).admin;

  for (const reader of [apprentice, referent, admin]) expect(await statusFor(reader, fileId)).toBe(200);
  for (const other of [tutor, classmate, foreignAdmin]) expect(await statusFor(other, fileId)).toBe(404);
  for (const other of [tutor, classmate]) expect((await upload(other, activity)).status).toBe(404);
});

test('pruning clears the photos that no answer ever named, and leaves current cursors valid', async () => {
  const { activity } = await distribute();
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of ids) await upload(apprentice, activity, jpeg, id);
  await apprentice.push(
    ...ids.slice(0, 2).map((photo) => activityChange(activity, 'save', { answers: { photo } })),
  );
  const { cursor } = await apprentice.get('/sync');
  async function statusesAfter(days) {
    await pruneSyncData({ ...server.services, now: () => new Date(Date.now() + days * 86_400_000) });
    return Promise.all(ids.map((id) => statusFor(apprentice, id)));
  }

  expect(await statusesAfter(29)).toEqual([200, 200, 200]);
  expect(await statusesAfter(400)).toEqual([200, 200, 404]);
  await distribute();
  expect((await apprentice.get(`/sync?since=${cursor}`)).reset).toBe(false);
});
