import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { prepareSite } from '../../dev/site';
import { newPassword } from '../support/accounts';
import { httpClient, multipart } from '../support/http';
import { pagesOf } from '../support/pdf';
import { liveATerm } from './term';

const run = promisify(execFile);
const main = 'apps/server/dist/main.js';
await run('npm', ['run', 'build', '-w', '@tenon/server']);

async function newSite(overrides) {
  const site = await prepareSite(overrides);
  onTestFinished(site.clear);
  return site;
}

async function startBuild({ environment }) {
  const server = await startServerProcess('build', environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('the server names the settings that are missing, and takes an empty one as not set', async () => {
  const env = { MAIL_FROM: 'tenon@example.org', SMTP_URL: '', IOS_APP_URL: '' };
  await expect(run(process.execPath, [main], { env })).rejects.toThrow(
    'DATABASE_URL is missing; SMTP_URL is missing; PUBLIC_URL is missing; AUTH_SECRET is missing.',
  );
});

test('the server says when PostgreSQL does not answer', async () => {
  const broken = createServer((socket) => socket.destroy());
  await once(broken.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void broken.close());
  const { environment } = await newSite({
    DATABASE_URL: `postgres://tenon@127.0.0.1:${broken.address().port}/tenon`,
  });
  await expect(run(process.execPath, [main], { env: environment })).rejects.toThrow(
    'PostgreSQL does not answer',
  );
});

test('the build runs a center from org:create, logs no secret, stops cleanly, and comes back from a dump', async () => {
  const site = await newSite();
  const server = await startBuild(site);
  const email = 'head@example.org';
  const { stdout } = await run(
    'npm',
    ['run', 'org:create', '--', '--name', 'Hillside', '--admin-email', email, '--time-zone', 'Europe/Paris'],
    { env: { ...process.env, ...site.environment } },
  );
  const [code] = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/.exec(stdout);
  const redeemed = await httpClient(site.url).send('POST', '/auth/redeem', {
    email,
    code,
    password: newPassword,
  });
  expect(Object.fromEntries(redeemed.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  const admin = httpClient(site.url, redeemed.body.accessToken);
  expect((await admin.get('/admin/users')).items).toMatchObject([{ email }]);
  const { rows } = await admin.post(
    '/admin/imports/roster/preview',
    multipart('Name;E-mail\nZoé Roux;zoe@example.org'),
  );
  expect(rows).toMatchObject([{ displayName: 'Zoé Roux' }]);

  const { apprentice, photoId, answer } = await liveATerm(site, admin);
  expect(String(await pagesOf(await apprentice.get((await apprentice.post('/record')).url)))).toContain(
    'Hillside',
  );
  const before = [await apprentice.get('/sync'), await apprentice.get(`/files/${photoId}`)];

  await site.inbox.stop();
  await admin.post('/admin/users', rows[0]);
  await vi.waitFor(() => expect(server.log.join()).toContain('SMTP_URL'), 30_000);

  const dump = path.join(tmpdir(), `${randomUUID()}.dump`);
  onTestFinished(() => rm(dump, { force: true }));
  await run('pg_dump', ['--format=custom', `--file=${dump}`, site.environment.DATABASE_URL]);
  process.kill(server.pid, 'SIGINT');
  expect(await server.stop()).toEqual([0, null]);
  for (const secret of [
    code,
    newPassword,
    email,
    answer,
    redeemed.body.accessToken,
    site.environment.AUTH_SECRET,
  ]) {
    expect(server.log.join()).not.toContain(secret);
  }
  expect(server.log.map((line) => JSON.parse(line).msg)).toContain('Stopped');

  const spare = await newSite({ AUTH_SECRET: site.environment.AUTH_SECRET, PUBLIC_URL: site.url });
  await run('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${spare.environment.DATABASE_URL}`,
    dump,
  ]);
  await startBuild(spare);
  const restored = httpClient(spare.url, apprentice.signedIn.accessToken);
  expect(await restored.get('/sync')).toEqual({
    ...before[0],
    cursor: expect.any(String),
    users: expect.arrayContaining(before[0].users),
  });
  expect(await restored.get(`/files/${photoId}`)).toEqual(before[1]);
}, 180_000);
