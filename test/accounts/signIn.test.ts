import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { pruneSignInData } from '../../apps/server/src/auth/erase';
import { issueNewCode } from '../../apps/server/src/auth/newCode';
import { samplePassword } from '../../dev/people';
import { codeIn, daysFromNow, invite, newPassword, visitor } from '../support/accounts';
import { createOrganization, signIn } from '../support/center';
import { httpClient } from '../support/http';
import { allRows } from '../support/rows';
import { startTestServer } from '../support/server';

let server, organization, auth, tutor;
beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL: 'https://tenon.example.org' });
  organization = await createOrganization(server);
  auth = visitor(server);
});
beforeEach(async () => {
  tutor = await organization.addPerson('tutor', 'Marc Lefèvre');
});
afterEach(() => (server.clock.now = undefined));
afterAll(() => server.stop());

const refresh = ({ refreshToken }) => auth('refresh', { refreshToken });
const login = (password) => auth('login', { email: tutor.email, password });
const works = async ({ accessToken }) =>
  (await httpClient(server.url, accessToken).send('GET', '/me')).status === 200;

describe('a refresh token', () => {
  test('gives the same successor until that is used, and then its reuse ends that sign-in alone', async () => {
    const otherDevice = await signIn(server, tutor.user);
    const [second, ...retries] = await Promise.all([1, 2, 3].map(() => refresh(tutor.signedIn)));
    expect(second.refreshToken).not.toBe(tutor.signedIn.refreshToken);
    expect(retries.map(({ refreshToken }) => refreshToken)).toEqual([
      second.refreshToken,
      second.refreshToken,
    ]);

    const third = await refresh(second);
    expect(await works(third)).toBe(true);
    expect((await refresh(tutor.signedIn)).error).toBe('unauthorized');
    expect(await works(third)).toBe(false);
    expect((await refresh(third)).error).toBe('unauthorized');
    expect(await works(otherDevice.signedIn)).toBe(true);
  });

  test('that is missing or made up is refused, and ends nothing', async () => {
    const { refreshToken, accessToken } = tutor.signedIn;
    const altered = refreshToken.split('.').with(2, 'a'.repeat(43)).join('.');
    for (const dead of [undefined, null, '', 'é\0', altered, accessToken]) {
      expect((await refresh({ refreshToken: dead })).error).toBe('unauthorized');
      expect(await auth('logout', { refreshToken: dead })).toEqual({});
    }
    expect(await works({ accessToken: refreshToken })).toBe(false);
    expect(await works(tutor.signedIn)).toBe(true);
  });

  test('ends with signing out, as does its access token', async () => {
    await auth('logout', tutor.signedIn);
    expect(await works(tutor.signedIn)).toBe(false);
    expect((await refresh(tutor.signedIn)).error).toBe('unauthorized');
  });

  test('is not in the database, and neither is the password', async () => {
    const [, , secret] = (await login(samplePassword)).refreshToken.split('.');
    const stored = (await allRows(server)).join();
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    expect([secret, samplePassword].filter((text) => stored.includes(text))).toEqual([]);
  });
});

describe('a password', () => {
  async function askForCode(ordinal) {
    await auth('new-code', { email: tutor.email });
    return {
      email: tutor.email,
      code: codeIn(await server.inbox.waitFor(tutor.email, ordinal)),
      password: newPassword,
    };
  }

  test('is reset with an e-mailed code that works once, within the hour, and ends every sign-in', async () => {
    const late = await askForCode(1);
    server.clock.now = daysFromNow(1 / 24);
    expect((await auth('reset', late)).error).toBe('code_expired');
    expect(await works(await login(samplePassword))).toBe(true);

    const timely = await askForCode(2);
    expect((await auth('redeem', timely)).error).toBe('invalid_credentials');
    expect(await works(await auth('reset', timely))).toBe(true);
    expect(await works(tutor.signedIn)).toBe(false);
    expect((await auth('reset', timely)).error).toBe('code_used');
    expect((await login(samplePassword)).error).toBe('invalid_credentials');
    expect(await works(await login(newPassword))).toBe(true);
  });

  test('is not reset for a disabled user', async () => {
    const claim = await askForCode(1);
    await organization.admin.patch(`/admin/users/${tutor.id}`, { status: 'disabled' });
    await issueNewCode(server.services, { userId: tutor.id });
    expect((await auth('reset', claim)).error).toBe('user_disabled');
    const { rows } = await server.services.pool.query('select state from codes where user_id = $1', [
      tutor.id,
    ]);
    expect(rows).toEqual([{ state: 'revoked' }]);
  });

  test('is changed with the current one, which signs other devices out and tells the owner', async () => {
    const otherDevice = await signIn(server, tutor.user);
    const change = async (currentPassword, password) =>
      (await tutor.send('POST', '/auth/change-password', { currentPassword, password })).body;
    const accented = 'crème brûlée à volonté 🍮';
    expect((await change('not the one', accented)).error).toBe('invalid_credentials');
    expect((await change(samplePassword, 'azertyuiop')).error).toBe('weak_password');
    expect(await change(samplePassword, accented)).toEqual({});

    expect(await works(tutor.signedIn)).toBe(true);
    expect(await works(otherDevice.signedIn)).toBe(false);
    expect(await works(await login(accented.normalize('NFD')))).toBe(true);
    expect((await server.inbox.waitFor(tutor.email)).subject).toBe('Your Tenon password was changed');
  });
});

test('signing other devices out keeps this one', async () => {
  const otherDevice = await signIn(server, tutor.user);
  await tutor.post('/auth/logout-others');
  expect(await works(tutor.signedIn)).toBe(true);
  expect(await works(otherDevice.signedIn)).toBe(false);
});

test('people change their own language and reminders, and nothing else', async () => {
  await tutor.patch('/me', {
    language: 'fr',
    remindersEnabled: false,
    role: 'admin',
    email: 'me@example.org',
  });
  expect(await tutor.get('/me')).toEqual({ ...tutor.user, language: 'fr', remindersEnabled: false });
});

describe('the console', () => {
  async function post(route, cookie = '', payload) {
    const { headers, body } = await httpClient(server.url).send('POST', `/auth/console/${route}`, payload, {
      cookie: cookie.split(';')[0],
    });
    return { body, cookie: headers.get('set-cookie') };
  }
  const open = () => post('login', '', { email: organization.admin.email, password: samplePassword });

  test('keeps its refresh token in a cookie that scripts and other sites cannot use', async () => {
    const { body, cookie } = await open();
    expect(Object.keys(body)).toEqual(['accessToken', 'user']);
    expect(cookie).toMatch(/Path=\/auth\/console; HttpOnly; Secure; SameSite=Strict/);

    const renewed = await post('refresh', cookie);
    expect(renewed.body).toEqual({ accessToken: expect.any(String), user: organization.admin.user });
    expect((await post('logout', renewed.cookie)).cookie).toMatch(/^tenon_console=;/);
    expect((await post('refresh', renewed.cookie)).body.error).toBe('unauthorized');
    expect((await post('refresh')).body.error).toBe('unauthorized');
    expect((await post('resume', renewed.cookie)).body).toBeNull();
  });

  test('signs out after 14 idle days', async () => {
    const { cookie } = await open();
    server.clock.now = daysFromNow(14.1);
    expect((await post('refresh', cookie)).body.error).toBe('unauthorized');
  });

  test('turns phone users away, without using up their code', async () => {
    const { email, code } = await invite(server, organization.admin);
    const claim = { email, code, password: newPassword };
    expect(await post('redeem', '', claim)).toMatchObject({ body: { error: 'forbidden' }, cookie: null });
    expect(await auth('redeem', claim)).toHaveProperty('accessToken');
    expect(await post('login', '', claim)).toMatchObject({ body: { error: 'forbidden' }, cookie: null });
  });
});

// Last, since the nightly pruning that it runs also ends the admin's sign-in.
test('a phone stays signed in through 180 idle days, again and again, and no longer', async () => {
  let tokens = tutor.signedIn;
  for (const day of [180, 360]) {
    server.clock.now = daysFromNow(day);
    await pruneSignInData(server.services);
    tokens = await refresh(tokens);
    expect(await works(tokens)).toBe(true);
  }
  expect(await works(organization.admin.signedIn)).toBe(false);
  server.clock.now = daysFromNow(541);
  expect((await refresh(tokens)).error).toBe('unauthorized');
});
