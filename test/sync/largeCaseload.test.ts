import { afterAll, expect, test } from 'vitest';
import { expo } from '../../apps/mobile/app.json';
import { selectBooklets } from '../../apps/mobile/src/redux/booklets';
import { selectStandings } from '../../apps/mobile/src/redux/standings';
import { createEnrollments } from '../../apps/server/src/enrollments/save';
import { addActiveUsers } from '../../dev/people';
import { createCenter, simpleTemplate } from '../support/center';
import { startTestServer } from '../support/server';
import { createAndroidDevice } from '../support/virtualPhone/androidStore';
import { diskFull, killBefore, nth, on } from '../support/virtualPhone/faults';
import { VirtualPhone } from '../support/virtualPhone/phone';

const server = await startTestServer();
afterAll(server.stop);

const MB = 1024 * 1024;
const [, { megabytes }] = expo.plugins.find(([name]) => name.includes('withStorageSize'));

/** 100 booklets of 30 long forms, 150 ratings and 100 messages. The first one's thread alone is over 2 MB. */
async function createCaseload() {
  const center = await createCenter(server);
  const { admin, orgId, cohort, referent, skills, enrollment, today } = center;
  const template = await admin.post('/admin/templates', { ...simpleTemplate, place: 'center' });
  for (let count = 0; count < 30; count++) {
    await admin.post('/admin/distributions', {
      cohortId: cohort.id,
      templateId: template.id,
      dueDate: today,
    });
  }
  const people = Array.from({ length: 99 }, (_, index) => ({
    email: `apprentice${index}@example.org`,
    displayName: `Apprentice ${index}`,
    role: 'apprentice',
  }));
  const pairing = { cohortId: cohort.id, tutorIds: [], referentIds: [referent.id], company: '' };
  const inputs = (await addActiveUsers(server.services, orgId, people)).map(({ id }) => ({
    ...pairing,
    apprenticeId: id,
  }));
  await server.services.writeSynced(orgId, (write) => createEnrollments(write, inputs, today));

  const { pool } = server.services;
  await pool.query(
    `update activities set answers = jsonb_build_object('hardest', repeat('Pétrir la pâte. ', 420))`,
  );
  await pool.query(
    `insert into ratings (id, enrollment_id, skill_id, rater_id, rater_role, level, comment, rated_at, sequence, stamp)
     select gen_random_uuid(), id, $1, apprentice_id, 'apprentice', 2, 'Getting there', now(), number, stamp
     from enrollments, generate_series(1, 150) as number`,
    [skills[0].id],
  );
  await pool.query(
    `insert into messages (id, enrollment_id, author_id, body, sent_at, client_id, sequence, stamp)
     select gen_random_uuid(), id, apprentice_id, repeat('🥖', case id when $1 then 1000 else 70 end), now(), number, number, stamp
     from enrollments, generate_series(1, case id when $1 then 800 else 100 end) as number`,
    [enrollment.id],
  );
  return center;
}

const { admin, cohort, referent, enrollment, today } = await createCaseload();

test("a referent with 100 full booklets works within Android's limits, and a cut first sync resumes", async () => {
  const device = createAndroidDevice(megabytes);
  const phone = new VirtualPhone(server.url, device);
  await phone.launch();
  await phone.signIn(referent);

  await phone.sync(on('request', nth(4, killBefore)));
  expect(phone.state.syncStatus.pullProgress).toBeGreaterThan(0.2);
  await phone.launch();
  expect(phone.state.cache.complete).toBe(false);
  expect(await phone.sync()).toBe(true);

  const lists = ['activities', 'ratings', 'messages'];
  // The fourth page is asked for before the third is stored, so that one alone comes twice.
  const pages = phone.requests.toSpliced(2, 1).map(({ reply }) => JSON.parse(reply));
  const sizes = [3_000, 15_000, 10_700];
  expect(lists.map((list) => pages.flatMap((page) => page[list] ?? []).length)).toEqual(sizes);
  const thread = phone.state.cache.messages[enrollment.id];
  await phone.launch();
  expect(lists.map((list) => Object.values(phone.state.cache[list]).flat().length)).toEqual(sizes);
  expect(phone.state.cache.messages[enrollment.id]).toEqual(thread);
  expect(selectBooklets(phone.state)).toHaveLength(100);
  expect(device.usedBytes()).toBeGreaterThan(32 * MB);
  expect(device.largestValueBytes()).toBeLessThan(MB);

  // Saving and syncing one answer rewrites that booklet's forms, and no other's.
  let written = 0;
  phone.fault = on('write', ({ value = '' }, proceed) => {
    written += value.length;
    return proceed();
  });
  await phone.writes.answer(phone.state.cache.activities[enrollment.id][0].id, { advice: 'Well done' });
  await phone.sync();
  expect(phone.queue).toEqual([]);
  expect(written).toBeLessThan(MB);
});

test('a start lists every apprentice before their booklets are read, and reads the chosen one next', async () => {
  const phone = await VirtualPhone.signedIn(server.url, referent);
  const standingsIn = (state) => selectStandings(state, 'referent', today);
  const before = standingsIn(phone.state);
  const chosen = before.at(-1).id;
  // So that the sync begun during the start has a page to take in.
  await admin.patch(`/admin/cohorts/${cohort.id}`, { name: cohort.name });

  const states = [];
  let earlySync;
  // On a full disk, storing the choice evicts the cache, which must wait until all of it has been read.
  phone.fault = diskFull;
  const launched = phone.launch();
  phone.engine.store.subscribe(() => {
    if (states.push(phone.state) > 1) return;
    phone.engine.account.notes.set('chosenEnrollmentId', chosen).catch(() => undefined);
    earlySync = phone.engine.account.sync.now();
  });
  await launched;
  expect(await earlySync).toBe(true);

  const opened = [...new Set(states.map(({ cache }) => cache.activities))].map(Object.keys);
  expect(standingsIn(states[0])).toEqual(before);
  expect(opened[0]).toHaveLength(5);
  expect(opened.findIndex((ids) => ids.includes(chosen))).toBe(1);
  expect(opened.at(-1)).toHaveLength(100);
  expect(phone.state.cache.unopened).toEqual({});
  expect(standingsIn(phone.state)).toEqual(before);
});
