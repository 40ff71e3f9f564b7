import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { runCommand } from '../apps/server/src/command';
import { readSettings } from '../apps/server/src/settings';
import { expoEnvironment } from './builds';
import { databaseUrl, dropDatabase } from './database';
import { ensureSampleDatabase, renewSampleInvitation } from './sample/database';
import { welcome } from './welcome';

const loopback = '127.0.0.1';
const database = 'tenon_dev';

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This computer is on no network that a phone could share.');
  return found.address;
}

async function whenServed(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return response.text();
    await sleep(300, undefined, { ref: false });
  }
}

/** Metro builds at the first request, which would otherwise leave the first visitor with a blank page. */
async function whenBundled(phoneUrl: string): Promise<void> {
  const [, bundle = ''] = /src="([^"]+\.bundle[^"]*)"/.exec(await whenServed(phoneUrl)) ?? [];
  await whenServed(new URL(bundle, phoneUrl).href);
}

await runCommand(async () => {
  const { device, fresh } = parseArgs({
    options: { device: { type: 'boolean' }, fresh: { type: 'boolean' } },
  }).values;
  const [api, desk, phone, smtp, inbox] = await Promise.all(
    [3000, 5173, 8081, 1025, 1080].map((port) => getPort({ port })),
  );
  const apiUrl = `http://${device ? localNetworkAddress() : loopback}:${api}`;
  const localApiUrl = `http://${loopback}:${api}`;
  const consoleOrigin = `http://${loopback}:${desk}`;
  const phoneUrl = `http://localhost:${phone}/?api=${apiUrl}`;
  const environment = {
    DATABASE_URL: databaseUrl(database),
    SMTP_URL: `smtp://${loopback}:${smtp}`,
    MAIL_FROM: 'Tenon <tenon@example.org>',
    // The console's dev server passes the API's paths on, so every link in a mail works from its address.
    PUBLIC_URL: device ? apiUrl : consoleOrigin,
    AUTH_SECRET: 'for development only, with sample data',
    HOST: device ? '0.0.0.0' : loopback,
    PORT: String(api),
  };

  if (fresh) await dropDatabase(database);
  await ensureSampleDatabase(database, readSettings(environment));
  const invitationCode = await renewSampleInvitation(readSettings(environment));

  const phoneApp = device
    ? {
        cwd: 'apps/mobile',
        command: `expo start --lan --clear --port ${phone}`,
        env: { EXPO_PUBLIC_API_URL: apiUrl },
        raw: true,
      }
    : { cwd: 'dev/phone', command: `expo start --localhost --port ${phone}`, env: expoEnvironment };
  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx watch --clear-screen=false apps/server/src/main.ts', env: environment },
      {
        name: 'console',
        cwd: 'apps/console',
        command: `vite --host ${loopback} --port ${desk} --logLevel warn`,
        env: { API_URL: localApiUrl },
      },
      {
        name: 'mail',
        command: `maildev --silent --ip ${loopback} --web-ip ${loopback} --smtp ${smtp} --web ${inbox}`,
      },
      { name: 'phone', ...phoneApp },
    ],
    { killOthersOn: ['failure', 'success'] },
  );

  const addresses = {
    'Phone app': device ? 'scan the QR code above' : phoneUrl,
    Console: `${consoleOrigin}/console/`,
    Mail: `http://${loopback}:${inbox}`,
    API: apiUrl,
  };
  void Promise.all([
    whenServed(`${localApiUrl}/health`),
    whenServed(addresses.Console),
    whenServed(addresses.Mail),
    device || whenBundled(phoneUrl),
  ]).then(() => console.log(welcome(addresses, invitationCode)));
  await result.catch(() => (process.exitCode = 1));
});
