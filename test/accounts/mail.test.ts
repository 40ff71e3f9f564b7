import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startInbox } from '../../dev/inbox';
import { freePort } from '../../dev/ports';
import { startServerProcess } from '../../dev/serverProcess';
import { codeIn, newAddress, newPassword, visitor } from '../support/accounts';
import { createOrganization } from '../support/center';
import { allRows } from '../support/rows';
import { startTestServer } from '../support/server';

// Each test starts in an outage: nothing listens on the mail server's port.
let server, admin, smtpPort, inbox;
beforeAll(async () => {
  smtpPort = await freePort();
  server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
  ({ admin } = await createOrganization(server));
});
afterEach(() => inbox.stop());
afterAll(() => server.stop());

const add = (email = newAddress()) =>
  admin.post('/admin/users', { email, displayName: 'Inès Moreau', role: 'tutor' });
const sql = (text) => server.services.pool.query(text);
const becomes = ({ id }, invitation, invitationFailure = null) =>
  expect
    .poll(() => admin.get(`/admin/users/${id}`), { timeout: 30_000 })
    .toMatchObject({ invitation, invitationFailure });

/** As when two minutes have passed, and the job that runs each minute comes round. */
const skipAhead = () =>
  sql(`update mails set due_at = due_at - interval '2 minutes'; select graphile_worker.add_job('sendMail')`);

test('an invitation waits out an outage and a restart, with its code unreadable', async () => {
  const user = await add();
  await becomes(user, 'queued', 'unreachable');
  const waiting = await allRows(server);
  await server.restart(async () => (inbox = await startInbox(smtpPort)));

  const code = codeIn(await inbox.waitFor(user.email));
  await becomes(user, 'sent');
  expect(waiting.join()).not.toMatch(new RegExp(code.replace('-', '-?')));
  expect(waiting.filter((row) => row.includes(user.email))).toEqual([
    expect.stringMatching(/^public.users /),
  ]);
  expect((await sql('select from codes where sealed is not null')).rowCount).toBe(0);
  expect(await visitor(server)('redeem', { email: user.email, code, password: newPassword })).toHaveProperty(
    'user',
  );
});

test('only the latest code goes out after an outage, and none that was revoked', async () => {
  const [resent, revoked] = [await add(), await add()];
  await admin.post('/admin/invitations/resend', { userIds: [resent.id] });
  await admin.post('/admin/invitations/revoke', { userIds: [revoked.id] });
  await server.restart(async () => (inbox = await startInbox(smtpPort)));
  await skipAhead();

  await expect
    .poll(() => sql(`select from mails where state = 'queued'`), { timeout: 30_000 })
    .toHaveProperty('rowCount', 0);
  expect([resent, revoked].map(({ email }) => inbox.mailsTo(email).length)).toEqual([1, 0]);
});

test('a refused address fails with its reason, and goes out once corrected', async () => {
  inbox = await startInbox(smtpPort);
  const user = await add('ines@nowhere.invalid');
  await becomes(user, 'failed', 'addressRefused');

  await admin.patch(`/admin/users/${user.id}`, { email: newAddress() });
  await becomes(user, 'sent');
  expect((await allRows(server)).filter((row) => row.includes(user.email))).toEqual([]);
});

test('a mail that a killed server was sending is sent by the next', async () => {
  const user = await add();
  await server.restart(async () => {
    const silent = createServer((socket) => socket.on('error', () => undefined).resume()).listen(
      smtpPort,
      '127.0.0.1',
    );
    const [doomed] = await Promise.all([
      startServerProcess('source', server.environment),
      once(silent, 'connection'),
    ]);
    await Promise.all([doomed.stop('SIGKILL'), once(silent.close(), 'close')]);
    inbox = await startInbox(smtpPort);
  });

  await skipAhead();
  await becomes(user, 'sent');
  expect(inbox.mailsTo(user.email)).toHaveLength(1);
});
