// Run at each release: keeps a small database and phone store in its formats, for formats.test.ts to open.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Engine } from '../../apps/mobile/src/sync/engine';
import { createMemoryDevice } from '../../dev/memoryDevice';
import { createOrganization } from '../support/center';
import { startTestServer } from '../support/server';
import { liveATerm } from './term';

const server = await startTestServer({ PUBLIC_URL: 'https://booklet.example.org' });
const { apprentice, tutor, enrollment, activity, skill } = await liveATerm(
  server,
  (await createOrganization(server)).admin,
);
await tutor.post('/deletion-requests');

const device = createMemoryDevice();
const phone = new Engine(server.url, device);
await phone.signIn(apprentice.signedIn);
const { sync, writes, notes } = phone.account;
await sync.now();
await writes.answer(activity.id, { goal: 'Written in the cellar' });
await writes.command(activity.id, 'submit', activity.rev);
await writes.rate({
  enrollmentId: enrollment.id,
  skillId: skill.id,
  level: 2,
  comment: 'Nearly',
  activityId: null,
});
await writes.sendMessage(enrollment.id, 'Thank you');
await notes.set('messageDrafts', { [enrollment.id]: 'Half a thought' });

const folder = `${import.meta.dirname}/formats/${JSON.parse(readFileSync('package.json', 'utf8')).version}`;
const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema=graphile_worker'];
const dump = execFileSync('pg_dump', [...options, server.environment.DATABASE_URL], { encoding: 'utf8' });
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/database.sql`, dump.replace(/^(--.*|\\.*|)\n/gm, ''));
writeFileSync(`${folder}/phone.json`, `${JSON.stringify(Object.fromEntries(device.items), null, 2)}\n`);
await server.stop();
