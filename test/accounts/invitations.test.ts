import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { issueNewCode } from '../../apps/server/src/auth/newCode';
import { inviteUsers } from '../../apps/server/src/users/invite';
import { samplePassword } from '../../dev/people';
import {
  behindProxy,
  codeIn,
  daysFromNow,
  invite,
  linkIn,
  newAddress,
  newPassword,
  visitor,
} from '../support/accounts';
import { createCenter, createOrganization } from '../support/center';
import { httpClient } from '../support/http';
import { startTestServer } from '../support/server';

let server, center, admin, auth;
beforeAll(async () => {
  server = await startTestServer({ ...behindProxy, IOS_APP_URL: 'https://apps.example.org/tenon' });
  center = await createCenter(server);
  admin = center.admin;
  auth = visitor(server);
});
afterEach(() => (server.clock.now = undefined));
afterAll(() => server.stop());

const redeem = ({ email, code }, password = newPassword) => auth('redeem', { email, code, password });
const stateOf = async ({ id }) => (await admin.get(`/admin/users/${id}`)).invitation;
const edit = async ({ id }, fields, by = admin) =>
  (await by.send('PATCH', `/admin/users/${id}`, fields)).body;
const nextCode = async ({ email }, ordinal = 2) => ({
  email,
  code: codeIn(await server.inbox.waitFor(email, ordinal)),
});

describe('the invitation', () => {
  test('says who invites, to what and until when, in the invitee’s language', async () => {
    server.clock.now = new Date('2031-03-01T09:00:00Z');
    const english = await invite(server, admin, { role: 'tutor' });
    const french = await invite(server, admin, { language: 'fr' });

    expect(english.mail.subject).toBe('Riverside Training Center invites you to Tenon');
    for (const part of [english.mail.text, english.mail.html]) {
      expect(part).toMatch(/Amélie Durand invites you.*company tutor.*15 March 2031 at 10:00/s);
      expect(part).toContain(english.code);
    }
    expect(french.mail.text).toMatch(/Amélie Durand vous invite.*15 mars 2031/s);
  });

  test('keeps a name as text, in the page and in the headers', async () => {
    const { mail } = await invite(server, admin, { displayName: '<b>Eve</b>\r\nBcc: eve@example.org' });
    expect(mail.html).toContain('&lt;b&gt;Eve&lt;/b&gt;');
    expect(mail.bcc).toBeUndefined();
  });

  test('has a link that says how to get the app, and neither sends the code nor uses it up', async () => {
    const invited = await invite(server, admin);
    const [address, fragment] = linkIn(invited.mail).split('#');
    expect(address).not.toContain(invited.code);
    expect(fragment).toContain(invited.code);
    expect(String(await httpClient(server.url).get(address))).toContain('https://apps.example.org/tenon');

    expect(await auth('check-code', { email: invited.email, code: invited.code })).toEqual({
      purpose: 'invitation',
      displayName: 'Inès Moreau',
      role: 'apprentice',
      organizationName: 'Riverside Training Center',
    });
    await expect.poll(() => stateOf(invited)).toBe('sent');
    expect((await redeem(invited)).user).toMatchObject({ id: invited.id, status: 'active' });
    expect(await stateOf(invited)).toBe('accepted');
  });

  test('is refused for an address that has an account in any organization, and the rest of its list with it', async () => {
    const other = await createOrganization(server);
    const person = { displayName: 'Sam', role: 'tutor' };
    const { body } = await other.admin.send('POST', '/admin/users', {
      ...person,
      email: ` ${center.tutor.email.toUpperCase()} `,
    });
    expect(body.error).toBe('already_exists');

    const list = [newAddress(), center.tutor.email, newAddress()].map((email) => ({ ...person, email }));
    const inviting = server.services.writeSynced(other.orgId, (write) =>
      inviteUsers(server.services, write, list, null),
    );
    await expect(inviting).rejects.toThrow(center.tutor.email);
    expect((await other.admin.get('/admin/users')).total).toBe(1);
  });
});

describe('a code', () => {
  test('is taken in any case and spacing, once', async () => {
    const { email, code } = await invite(server, admin);
    const pasted = {
      email: ` ${email.toUpperCase()}`,
      code: `\u200b ${code.toLowerCase().replace('-', ' – ')}\n`,
    };
    expect(await redeem(pasted)).toHaveProperty('accessToken');
    expect((await redeem({ email, code })).error).toBe('code_used');
  });

  test('lets one of several simultaneous redemptions win, with its own password', async () => {
    const invited = await invite(server, admin);
    const passwords = Array.from({ length: 12 }, (_, index) => `${newPassword} ${index}`);
    const replies = await Promise.all(passwords.map((password) => redeem(invited, password)));

    expect(replies.filter(({ error }) => error === 'code_used')).toHaveLength(11);
    const password = passwords[replies.findIndex(({ accessToken }) => accessToken)];
    expect(await auth('login', { email: invited.email, password })).toHaveProperty('accessToken');
  });

  test('outlives a refused password', async () => {
    const invited = await invite(server, admin);
    for (const password of ['too short', 'Password123', invited.email]) {
      expect((await redeem(invited, password)).error).toBe('weak_password');
    }
    expect(await redeem(invited)).toHaveProperty('accessToken');
  });

  test('expires after 14 days, and its holder can ask for another', async () => {
    const { email, code, id } = await invite(server, admin);
    server.clock.now = daysFromNow(13.99);
    expect(await auth('check-code', { email, code })).toHaveProperty('purpose');
    server.clock.now = daysFromNow(14);
    expect((await redeem({ email, code })).error).toBe('code_expired');
    expect(await stateOf({ id })).toBe('expired');

    await auth('new-code', { email });
    expect(await redeem(await nextCode({ email }))).toHaveProperty('accessToken');
    expect(server.inbox.mailsTo(email)[1].text).toContain('Amélie Durand invites you');
  });

  test('points to the newest e-mail once resent, and to signing in once that is used', async () => {
    const invited = await invite(server, admin);
    const userIds = [invited.id, center.tutor.id];
    expect(await admin.post('/admin/invitations/resend', { userIds })).toEqual({ count: 1 });

    expect((await redeem(invited)).error).toBe('code_replaced');
    expect(await redeem(await nextCode(invited))).toHaveProperty('accessToken');
    expect((await redeem(invited)).error).toBe('code_used');
  });

  test('can be renewed only by an admin once revoked', async () => {
    const invited = await invite(server, admin);
    const userIds = [invited.id];
    await admin.post('/admin/invitations/revoke', { userIds });
    await issueNewCode(server.services, { userId: invited.id });
    expect((await redeem(invited)).error).toBe('code_revoked');
    expect(await stateOf(invited)).toBe('revoked');

    await admin.post('/admin/invitations/resend', { userIds });
    expect(await redeem(await nextCode(invited))).toHaveProperty('accessToken');
  });
});

describe('an admin', () => {
  test('corrects an address, which shuts out whoever read the wrong one', async () => {
    const mistyped = await invite(server, admin);
    const stranger = await redeem(mistyped);
    const calendar = await httpClient(server.url, stranger.accessToken).post('/calendar-feed');
    const email = newAddress();
    expect((await edit(mistyped, { email: center.tutor.email })).error).toBe('already_exists');
    expect(await edit(mistyped, { email })).toMatchObject({ email, status: 'invited', invitation: 'queued' });

    expect((await auth('refresh', stranger)).error).toBe('unauthorized');
    expect((await auth('login', { email, password: newPassword })).error).toBe('invalid_credentials');
    expect((await redeem({ email, code: mistyped.code })).error).toBe('invalid_credentials');
    expect(await redeem(await nextCode({ email }, 1))).toHaveProperty('accessToken');
    expect((await httpClient(server.url).send('GET', calendar.url)).status).toBe(404);
  });

  test('disables someone at their next request, and enables them again', async () => {
    const tutor = await center.addPerson('tutor', 'Paul Roche');
    const credentials = { email: tutor.email, password: samplePassword };
    await edit(tutor, { status: 'disabled' });
    expect((await tutor.send('GET', '/sync')).body.error).toBe('user_disabled');
    expect((await auth('refresh', tutor.signedIn)).error).toBe('user_disabled');
    expect((await auth('login', credentials)).error).toBe('user_disabled');

    await edit(tutor, { status: 'active' });
    expect((await auth('refresh', tutor.signedIn)).error).toBe('unauthorized');
    expect(await auth('login', credentials)).toHaveProperty('accessToken');
  });

  test('cannot make someone active who never accepted', async () => {
    const invited = await invite(server, admin);
    await edit(invited, { status: 'disabled' });
    expect((await redeem(invited)).error).toBe('user_disabled');
    expect(await edit(invited, { status: 'active' })).toMatchObject({
      status: 'invited',
      invitation: 'revoked',
    });
  });

  test('cannot leave the organization without an active admin, even two at once', async () => {
    const { admin: first, addPerson } = await createOrganization(server);
    await invite(server, first, { role: 'admin' });
    for (const fields of [{ status: 'disabled' }, { role: 'tutor' }, { email: newAddress() }]) {
      expect((await edit(first, fields, first)).error).toBe('last_admin');
    }
    const both = [first, await addPerson('admin', 'Hugo Petit')];
    const replies = await Promise.all(both.map((self) => edit(self, { status: 'disabled' }, self)));
    expect(replies.map(({ error, status }) => error ?? status).sort()).toEqual(['disabled', 'last_admin']);
  });

  test('changes the role of someone who is in no booklet, and not over a colleague’s edit', async () => {
    expect((await edit(center.tutor, { role: 'referent' })).error).toBe('in_use');
    const person = await center.addPerson('tutor', 'Paul Roche');
    const { rev } = await edit(person, {});
    expect(await edit(person, { role: 'referent', baseRev: rev })).toMatchObject({
      role: 'referent',
      status: 'active',
    });
    expect((await person.send('GET', '/me')).status).toBe(401);
    expect((await edit(person, { displayName: 'Paul R.', baseRev: rev })).error).toBe('edit_conflict');
  });

  test('searches, filters, sorts and pages people, with their pairings', async () => {
    const { admin, apprentice, tutor } = await createCenter(server);
    const { id } = await invite(server, admin, { displayName: 'Émile Zola', role: 'tutor' });
    await admin.post('/admin/invitations/revoke', { userIds: [id] });
    const names = async (query) =>
      (await admin.get(`/admin/users?${query}`)).items.map((user) => user.displayName);

    expect(await names('search=LEFEVRE marc')).toEqual(['Marc Lefèvre']);
    expect(await names('role=tutor')).toEqual(['Émile Zola', 'Marc Lefèvre']);
    expect(await names('status=invited&invitation=revoked')).toEqual(['Émile Zola']);
    expect(await names('invitation=expired')).toEqual([]);
    expect(await names(`ids=${tutor.id},${center.tutor.id}`)).toEqual(['Marc Lefèvre']);
    expect(await names('order=desc&pageSize=2&page=2')).toEqual(['Léa Martin', 'Émile Zola']);
    const { pairedWith } = await admin.get(`/admin/users/${apprentice.id}`);
    expect(pairedWith).toEqual({ names: ['Marc Lefèvre', 'Nadia Benali'], total: 2 });
  });
});

test('org:create prints the first admin’s code, and leaves nothing behind when it refuses', async () => {
  const create = (name, email, timeZone) =>
    promisify(execFile)(
      process.execPath,
      [
        '--import=tsx',
        'apps/server/src/createOrganization.ts',
        `--name=${name}`,
        `--admin-email=${email}`,
        `--time-zone=${timeZone}`,
        '--language=fr',
      ],
      { env: { ...process.env, ...server.environment } },
    ).catch((failure) => failure);
  const email = newAddress();
  const [created, taken, misplaced] = await Promise.all([
    create('CFA du Port', email, 'Europe/Paris'),
    create('Refused', admin.email, 'Europe/Paris'),
    create('Refused', newAddress(), 'Paris'),
  ]);

  const { code } = await nextCode({ email }, 1);
  expect(created.stdout).toContain(code);
  expect((await redeem({ email, code })).user).toMatchObject({ role: 'admin', language: 'fr' });
  expect(taken).toMatchObject({ code: 1, stderr: expect.stringContaining('already has an account') });
  expect(misplaced).toMatchObject({ code: 1, stderr: expect.stringContaining('such as Europe/Paris') });
  expect(
    (await server.services.pool.query(`select from organizations where name = 'Refused'`)).rowCount,
  ).toBe(0);
});
