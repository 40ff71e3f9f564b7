import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import {
  selectActivityViews,
  selectBooklets,
  selectMessages,
  selectRatings,
} from '../../apps/mobile/src/redux/booklets';
import { Engine } from '../../apps/mobile/src/sync/engine';
import { createMemoryDevice } from '../../dev/memoryDevice';
import { samplePassword } from '../../dev/people';
import { prepareSite } from '../../dev/site';
import { newPassword } from '../support/accounts';
import { httpClient } from '../support/http';
import { startServerOn } from '../support/server';

const formats = `${import.meta.dirname}/formats`;

function bookletOn({ store }) {
  const state = store.getState();
  const [{ enrollment, cohort, framework }] = selectBooklets(state);
  return {
    cohort,
    framework,
    highlights: state.cache.highlights,
    activity: selectActivityViews(state, enrollment.id)[0].activity,
    levels: selectRatings(state, enrollment.id)
      .map(({ level }) => level)
      .sort(),
    messages: selectMessages(state, enrollment.id).map(({ body }) => body),
    messageDraft: state.notes.messageDrafts[enrollment.id],
  };
}

const whole = {
  cohort: { startDate: '2024-09-02' },
  framework: { blocks: [{ skills: [{ label: 'Mix a dough' }] }] },
  highlights: [{ start: '2025-06-16', end: '2025-06-18' }],
  activity: { state: 'submitted', answers: { hardest: 'Le pétrin à 4 h 🥖', goal: 'Written in the cellar' } },
  levels: [2, 3],
  messages: ['Well done', 'Thank you'],
  messageDraft: 'Half a thought',
};

test.each(readdirSync(formats))(
  'a database and a phone from release %s open whole, and sync',
  async (release) => {
    const site = await prepareSite();
    execFileSync('psql', [
      '--set=ON_ERROR_STOP=1',
      `--file=${formats}/${release}/database.sql`,
      site.environment.DATABASE_URL,
    ]);
    const server = await startServerOn(site);
    onTestFinished(server.stop);
    const logIn = (email, password) => httpClient(server.url).post('/auth/login', { email, password });

    const device = createMemoryDevice();
    const stored = JSON.parse(readFileSync(`${formats}/${release}/phone.json`, 'utf8'));
    for (const [key, value] of Object.entries(stored)) device.items.set(key, value);
    const upgraded = new Engine(server.url, device);
    await upgraded.open();
    expect(bookletOn(upgraded)).toMatchObject(whole);

    await upgraded.signIn(await logIn('apprentice@example.org', newPassword));
    await upgraded.account.sync.now();
    expect(upgraded.store.getState()).toMatchObject({
      outbox: { changes: [] },
      notes: { serverRestored: false },
    });

    const tutors = new Engine(server.url, createMemoryDevice());
    await tutors.signIn(await logIn('tutor@example.org', newPassword));
    await tutors.account.sync.now();
    expect(bookletOn(tutors)).toMatchObject({ ...whole, messageDraft: undefined });

    const { email } = await server.services.db
      .selectFrom('users')
      .select('email')
      .where('role', '=', 'admin')
      .executeTakeFirst();
    const admin = httpClient(server.url, (await logIn(email, samplePassword)).accessToken);
    expect((await admin.send('GET', `/files/${bookletOn(tutors).activity.answers.photo}`)).status).toBe(200);
    expect((await admin.get('/admin/deletion-requests')).items).toMatchObject([{ state: 'pending' }]);
  },
);
