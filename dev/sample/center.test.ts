import { activityStateSchema, isLate } from '@tenon/domain';
import { afterAll, expect, test } from 'vitest';
import { signIn } from '../../test/support/center';
import { startTestServer } from '../../test/support/server';
import { seedSampleCenter } from './center';

const server = await startTestServer();
afterAll(server.stop);

test('the sample center has every state, a late activity, a closed cohort and an unused invitation', async () => {
  const { referent, invitee, today } = await seedSampleCenter(server.services);
  const { activities, cohorts, highlights, users } = await (await signIn(server, referent)).get('/sync');

  expect(new Set(activities.map(({ state }) => state))).toEqual(new Set(activityStateSchema.options));
  expect(activities.some((activity) => isLate(activity, today))).toBe(true);
  expect(cohorts.map(({ closed }) => closed).sort()).toEqual([false, true]);
  expect(new Set(highlights.map(({ kind }) => kind)).size).toBe(4);
  expect(users.filter(({ status }) => status === 'invited')).toMatchObject([{ id: invitee.id }]);
});
