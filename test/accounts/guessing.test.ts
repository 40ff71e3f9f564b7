import * as argon2 from '@node-rs/argon2';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createLog } from '../../apps/server/src/log';
import { startServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { inviteUsers } from '../../apps/server/src/users/invite';
import { samplePassword } from '../../dev/people';
import { freePort } from '../../dev/ports';
import {
  behindProxy,
  codeIn,
  invite,
  inviteLongAgo,
  newAddress,
  newPassword,
  visitor,
} from '../support/accounts';
import { createOrganization } from '../support/center';
import { httpClient } from '../support/http';
import { startTestServer } from '../support/server';

vi.mock('@node-rs/argon2', { spy: true });

let server, organization;
beforeAll(async () => {
  server = await startTestServer(behindProxy);
  organization = await createOrganization(server);
});
afterAll(() => server.stop());

const wrong = { code: 'AAAA-AAAA', password: 'not this one at all' };
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

function tally(replies) {
  const counts = {};
  for (const { error = 'ok' } of replies) counts[error] = (counts[error] ?? 0) + 1;
  return counts;
}

describe('throttling', () => {
  test('lets in a class of 40 on one address, all at once, a few of whom mistype', async () => {
    const people = Array.from({ length: 40 }, () => ({
      email: newAddress(),
      displayName: 'Pupil',
      role: 'apprentice',
    }));
    await server.services.writeSynced(organization.orgId, (write) =>
      inviteUsers(server.services, write, people, null),
    );
    const mails = await Promise.all(people.map(({ email }) => server.inbox.waitFor(email)));
    const classroom = visitor(server, '203.0.113.7');

    const replies = await times(40, async (index) => {
      const claim = { email: people[index].email, code: codeIn(mails[index]), password: newPassword };
      if (index % 5 === 0) await times(3, () => classroom('check-code', { ...claim, ...wrong }));
      await classroom('check-code', claim);
      return classroom('redeem', claim);
    });
    expect(tally(replies)).toEqual({ ok: 40 });
  });

  test('stops a burst of 20 guesses at one account, from 20 addresses and through two servers', async () => {
    const PORT = String(await freePort());
    const second = await startServer(readSettings({ ...server.environment, PORT }), createLog('error'), {
      crontab: '',
    });
    const servers = [server, { url: `http://127.0.0.1:${PORT}` }];
    const { email } = await organization.addPerson('tutor', 'Marc Lefèvre');

    const replies = await times(20, (index) =>
      visitor(servers[index % 2])('login', { email, ...wrong }),
    ).finally(second.stop);
    expect(tally(replies)).toEqual({ invalid_credentials: 10, too_many_attempts: 10 });

    const right = () =>
      httpClient(server.url).send('POST', '/auth/login', { email, password: samplePassword });
    const { status, headers } = await right();
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toSatisfy((seconds) => seconds > 0 && seconds <= 900);
    await server.services.pool.query('update throttles set expire = expire - 900000');
    expect((await right()).status).toBe(200);
  });

  test('stops one network that tries many accounts, and no other', async () => {
    const replies = await times(110, (index) =>
      visitor(server, `2001:db8:0:1::${index}`)('check-code', { email: newAddress(), ...wrong }),
    );
    expect(tally(replies)).toEqual({ invalid_credentials: 100, too_many_attempts: 10 });
    expect((await visitor(server)('check-code', { email: newAddress(), ...wrong })).error).toBe(
      'invalid_credentials',
    );
  });

  test('leaves the owner a way in when someone has spent every allowance of their account', async () => {
    const owner = await organization.addPerson('tutor', 'Marc Lefèvre');
    const { email } = owner;
    const guesser = visitor(server);
    for (const ordinal of [1, 2, 3]) {
      await guesser('new-code', { email });
      await server.inbox.waitFor(email, ordinal);
    }
    expect((await guesser('new-code', { email })).error).toBe('too_many_attempts');
    for (const route of ['login', 'reset']) {
      const replies = await times(20, () => guesser(route, { email, ...wrong }));
      expect(tally(replies)).toEqual({ invalid_credentials: 10, too_many_attempts: 10 });
    }

    const claim = { email, code: codeIn(server.inbox.mailsTo(email)[2]), password: newPassword };
    expect((await guesser('reset', claim)).error).toBe('too_many_attempts');
    const home = visitor(server);
    expect(await home('refresh', owner.signedIn)).toHaveProperty('accessToken');
    expect(await home('check-code', claim)).toHaveProperty('purpose', 'reset');
    expect(await home('reset', claim)).toHaveProperty('accessToken');
    expect(await home('login', claim)).toHaveProperty('accessToken');
  });
});

describe('whether an address has an account', () => {
  let addresses;
  beforeAll(async () => {
    const { admin, addPerson } = organization;
    const [invited, accepted, revoked] = await times(3, () => invite(server, admin));
    await visitor(server)('redeem', { email: accepted.email, code: accepted.code, password: newPassword });
    await admin.post('/admin/invitations/revoke', { userIds: [revoked.id] });
    const disabled = await addPerson('tutor', 'Paul Roche');
    await admin.patch(`/admin/users/${disabled.id}`, { status: 'disabled' });
    const expired = await inviteLongAgo(server, admin);
    addresses = [newAddress(), ...[invited, accepted, revoked, disabled, expired].map(({ email }) => email)];
  });

  test.each([
    ['login', 1],
    ['console/login', 1],
    ['check-code', 0],
    ['redeem', 0],
    ['reset', 0],
    ['new-code', 0],
  ])('shows neither in the answer of %s nor in its slow work', async (route, hashes) => {
    const seen = [];
    for (const email of addresses) {
      vi.clearAllMocks();
      const reply = await visitor(server)(route, { email, ...wrong });
      seen.push({ reply, hashes: argon2.hash.mock.calls.length + argon2.verify.mock.calls.length });
    }
    expect(seen[0].reply.error).toBe(route === 'new-code' ? undefined : 'invalid_credentials');
    expect(seen).toEqual(addresses.map(() => ({ reply: seen[0].reply, hashes })));
  });
});
