import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { signIn } from '../support/center';
import { photoUri } from '../support/photo';
import { startTestServer } from '../support/server';
import { offline, on, refused, replyLost } from '../support/virtualPhone/faults';
import { createScene } from '../support/virtualPhone/scene';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => (server.clock.now = undefined));

const updateUser = ({ id }, fields) =>
  server.services.db.updateTable('users').set(fields).where('id', '=', id).execute();
const endSignIns = ({ id }) => server.services.db.deleteFrom('sessions').where('userId', '=', id).execute();
const refreshesOf = (phone) => phone.requests.filter(({ path }) => path === '/auth/refresh').length;

async function sceneWithUnsentWork() {
  const scene = await createScene(server);
  await scene.phone.writes.answer(scene.activity.id, { hardest: 'My secret' });
  await scene.phone.writes.attachPhoto(scene.activity.id, 'photo', await photoUri());
  return scene;
}

function expectWiped(phone) {
  expect([...phone.device.items.keys(), ...phone.device.photos.keys()]).toEqual(['tenon/install']);
}

describe('fault 10: tokens', () => {
  test('five 401s at once cause one refresh', async () => {
    const { phone } = await createScene(server);
    await phone.expireAccessToken();
    await Promise.all(Array.from({ length: 5 }, () => phone.engine.api.call({ url: '/sync' })));
    expect(refreshesOf(phone)).toBe(1);
  });

  test.each([
    ['its reply is lost', replyLost],
    ['it gets a 503', refused('unavailable')],
  ])('when a refresh fails because %s, the phone is still signed in the next day', async (_, fault) => {
    const { phone } = await createScene(server);
    await phone.expireAccessToken();
    expect(await phone.sync(on('request', fault, /refresh/))).toBe(false);
    server.clock.now = new Date(Date.now() + 24 * 3_600_000);
    await phone.launch();
    expect(await phone.sync()).toBe(true);
  });

  test('a refresh that outlives its sign-in leaves the next user as they are', async () => {
    const { phone, tutor } = await createScene(server);
    await phone.expireAccessToken();
    const changeHands = (_, proceed) =>
      proceed().finally(() => phone.engine.signOut().then(() => phone.engine.signIn(tutor.signedIn)));
    const call = phone.do(
      () => phone.engine.api.call({ url: '/sync' }),
      on('request', changeHands, /refresh/),
    );
    await expect(call).rejects.toThrow();
    expect(phone.state.session).toMatchObject({ status: 'signedIn', user: { id: tutor.id } });
    expect(await phone.engine.api.accessToken()).toBe(tutor.signedIn.accessToken);
  });
});

describe('fault 11: a phone changes hands', () => {
  test('after a forced sign-out, the next user neither sees nor sends the queue, which waits for its author', async () => {
    const { phone, apprentice, tutor, onServer } = await sceneWithUnsentWork();
    await endSignIns(apprentice);
    await phone.sync();
    expect([phone.state.session, refreshesOf(phone)]).toEqual([
      { status: 'signedOut', reason: 'unauthorized' },
      1,
    ]);
    expect(phone.disk).not.toContain(tutor.displayName);

    await phone.signIn(tutor);
    await phone.sync();
    expect(JSON.stringify(phone.state)).not.toContain('My secret');
    expect(await onServer()).toMatchObject({ actions: [], files: [] });

    await phone.engine.signOut();
    await phone.signIn(await signIn(server, apprentice.user));
    await phone.sync();
    const { activity, files } = await onServer();
    expect(activity.answers).toEqual({ hardest: 'My secret', photo: files[0] });
  });

  test('a deleted user leaves nothing on the phone', async () => {
    const { phone, apprentice } = await sceneWithUnsentWork();
    await updateUser(apprentice, { deleted: true });
    await phone.sync();
    expect(phone.state.session.reason).toBe('user_deleted');
    expectWiped(phone);
  });

  test('nor does one who was disabled first, and deleted while their queue waited', async () => {
    const { phone, apprentice } = await sceneWithUnsentWork();
    await updateUser(apprentice, { status: 'disabled' });
    await endSignIns(apprentice);
    await phone.sync();
    expect(phone.state.session.reason).toBe('user_disabled');
    await phone.launch();
    expect(phone.disk).toContain('My secret');

    await updateUser(apprentice, { deleted: true });
    await phone.launch();
    expectWiped(phone);
  });

  test('signing out wipes the account and ends the sign-in, and works offline too', async () => {
    const { phone, apprentice, tutor } = await sceneWithUnsentWork();
    const { notes } = phone.engine.account;
    await phone.do(() => phone.engine.signOut());
    await notes.set('messageDrafts', { late: 'Saved by a screen as it closed' });
    expectWiped(phone);
    expect((await apprentice.send('GET', '/sync')).status).toBe(401);

    await phone.signIn(tutor);
    await phone.do(() => phone.engine.signOut(), offline);
    await phone.launch();
    expect(phone.state.session).toEqual({ status: 'signedOut', reason: null });
  });
});
