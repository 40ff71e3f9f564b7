import { randomUUID } from 'node:crypto';
import { roles } from '@tenon/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createHttpApp } from '../../apps/server/src/http/app';
import { createCenter } from '../support/center';
import { activityChange } from '../support/changes';
import { httpClient, multipart } from '../support/http';
import { photoOf } from '../support/photo';
import { allRows } from '../support/rows';
import { startTestServer } from '../support/server';
import { requestFor } from './requests';

const idsIn = (text) => text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
const nameOf = ({ method, path }) => `${method} ${path}`;

/** A center with one record of each kind that a route can name. */
async function createFullCenter() {
  const center = await createCenter(server);
  const { admin, apprentice, cohort, today } = center;
  const photo = await photoOf().toBuffer();
  const distributed = await center.distribute();
  const file = { id: randomUUID(), activityId: distributed.activity.id };
  await apprentice.post('/files', multipart(photo, file));
  await apprentice.push(activityChange(distributed.activity, 'save', { answers: { photo: file.id } }));
  await admin.patch(`/admin/cohorts/${cohort.id}`, { closed: true });
  const [recordId] = idsIn((await apprentice.post('/record')).url);
  await admin.patch(`/admin/cohorts/${cohort.id}`, { closed: false });
  const records = {
    ...center,
    ...distributed,
    file,
    record: { id: recordId },
    organization: { id: center.orgId },
    user: apprentice,
    colleague: await center.addPerson('referent', 'Hugo Petit'),
    block: center.framework.blocks[0],
    skill: center.skills[0],
    highlight: await admin.post('/admin/highlights', {
      cohortId: cohort.id,
      title: 'Exam',
      kind: 'exam',
      start: today,
      end: today,
    }),
    'deletion-request': await apprentice.post('/deletion-requests'),
  };
  const idOf = (noun) => records[noun]?.id ?? expect.unreachable(`Add a “${noun}” to createFullCenter.`);
  return { ...center, photo, idOf };
}

let server, routes, guarded, ours, theirs, theirIds;
beforeAll(async () => {
  server = await startTestServer();
  theirs = await createFullCenter();
  theirIds = new Set(idsIn((await allRows(server)).join()));
  ours = await createFullCenter();
  const { paths } = await httpClient(server.url).get('/openapi.json');
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
    })),
  );
  guarded = routes.filter(({ access }) => access !== 'anyone');
});
afterAll(() => server.stop());

test('every route states who may call it, and the server refuses to start with one that does not', async () => {
  expect(guarded.map(nameOf)).toContain('GET /sync');
  for (const route of routes) {
    const rules = route.path.startsWith('/admin/')
      ? [['admin']]
      : ['anyone', ...roles.map((role) => expect.arrayContaining([role]))];
    expect.soft(route.access, nameOf(route)).toBeOneOf(rules);
  }
  const api = await createHttpApp(server.services);
  expect(() => api.get('/unruled', () => ({}))).toThrow('does not say who may call it');
  await api.close();
});

test('every guarded route turns away the anonymous, the disabled and the roles that it does not name', async () => {
  const refusal = async (caller, route) => (await caller.send(...requestFor(route, ours))).body.error;
  const disabled = {};
  for (const role of roles) {
    disabled[role] = await ours.addPerson(role, 'Paul Roche');
    await ours.admin.patch(`/admin/users/${disabled[role].id}`, { status: 'disabled' });
  }

  for (const route of guarded) {
    expect.soft(await refusal(httpClient(server.url), route), nameOf(route)).toBe('unauthorized');
    for (const role of roles) {
      const [caller, expected] = route.access.includes(role)
        ? [disabled[role], 'user_disabled']
        : [ours[role], 'forbidden'];
      expect.soft(await refusal(caller, route), `${nameOf(route)} as ${role}`).toBe(expected);
    }
  }
});

/** The request with all its ids taken from the other organization, and then with each one alone. */
function trespassesOn(route) {
  let count = 0;
  const borrowing = (borrows) => {
    count = 0;
    return requestFor(route, { ...ours, idOf: (noun) => (borrows(count++) ? theirs : ours).idOf(noun) });
  };
  const whole = borrowing(() => true);
  return [
    whole,
    ...Array.from({ length: count > 1 ? count : 0 }, (_, only) => borrowing((index) => index === only)),
  ];
}

test('no route lets another organization’s admin or members read, change or borrow a record', async () => {
  const mentionsThem = (text) => idsIn(text).some((id) => theirIds.has(id));
  const theirRows = async () => (await allRows(server)).filter(mentionsThem).sort();
  const before = await theirRows();

  for (const route of guarded) {
    for (const [method, address, payload] of trespassesOn(route)) {
      const sent = JSON.stringify([address, payload instanceof FormData ? [...payload] : payload]);
      for (const role of route.access) {
        const { status, body } = await ours[role].send(method, address, payload);
        const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
        const context = `${nameOf(route)} as ${role}: ${text.slice(0, 200)}`;
        const allowed = mentionsThem(address.split('?')[0]) ? [404] : [200, 204, 401, 403, 404, 409];
        expect.soft(status, context).toBeOneOf(allowed);
        // A caller who had been shut out along the way would pass for the wrong reason.
        expect.soft(body.error, context).not.toBeOneOf(['unauthorized', 'user_disabled', 'user_deleted']);
        expect
          .soft(
            idsIn(text).filter((id) => theirIds.has(id) && !sent.includes(id)),
            context,
          )
          .toEqual([]);
      }
    }
    expect(await theirRows(), nameOf(route)).toEqual(before);
  }
});

test('the same addresses are found for their own organization, and no open route fails', async () => {
  for (const route of guarded.filter(({ method, path }) => method === 'GET' && path.includes('{id}'))) {
    for (const role of route.access) {
      expect.soft((await ours[role].send(...requestFor(route, ours))).status, nameOf(route)).toBe(200);
    }
  }
  for (const route of routes.filter(({ access }) => access === 'anyone')) {
    const { status } = await httpClient(server.url).send(...requestFor(route, ours));
    expect.soft(status, nameOf(route)).toBeLessThan(500);
  }
});
