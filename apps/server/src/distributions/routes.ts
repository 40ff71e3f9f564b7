import {
  activitySchema,
  adminDistributionSchema,
  assignmentEditSchema,
  distributionEditSchema,
  distributionInputSchema,
  distributionListQuerySchema,
  distributionRowSchema,
  distributionSeriesSchema,
  idParamsSchema,
  outdatedDistributionSchema,
  pageSchema,
} from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { dayScope } from '../monitoring/scope';
import { todayFor } from '../organizations/read';
import type { Services } from '../services';
import { distribute, distributeSeries } from './assign';
import { editAssignment, editDistribution } from './edit';
import { listDistributions } from './list';
import { listOutdated, redistribute } from './redistribute';

export function distributionRoutes(api: Api, { db, writeSynced, now }: Services): void {
  const response = { 200: adminDistributionSchema };
  const params = idParamsSchema;

  api.get(
    '/admin/distributions',
    {
      config: admins,
      schema: {
        summary: 'List distributions, with where their activities stand',
        querystring: distributionListQuerySchema,
        response: { 200: pageSchema(distributionRowSchema) },
      },
    },
    async ({ caller, query }) => listDistributions(await dayScope({ db, now }, caller.orgId), query),
  );

  api.post(
    '/admin/distributions',
    {
      config: admins,
      schema: { summary: 'Distribute a template to a cohort', body: distributionInputSchema, response },
    },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => distribute(write, body, await todayFor(write, now()))),
  );

  api.post(
    '/admin/distributions/series',
    {
      config: admins,
      schema: {
        summary: 'Distribute a template to a cohort on several dates',
        body: distributionSeriesSchema,
        response: { 200: pageSchema(adminDistributionSchema) },
      },
    },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => {
        const items = await distributeSeries(write, body, await todayFor(write, now()));
        return { items, total: items.length };
      }),
  );

  api.get(
    '/admin/templates/:id/outdated',
    {
      config: admins,
      schema: {
        summary: 'List a template’s dates to come that use an earlier version',
        params,
        response: { 200: outdatedDistributionSchema.array() },
      },
    },
    async ({ caller, params }) => {
      const scope = await dayScope({ db, now }, caller.orgId);
      return listOutdated(scope, params.id, scope.today);
    },
  );

  api.post(
    '/admin/templates/:id/redistribute',
    {
      config: admins,
      schema: {
        summary: 'Use a template’s current version on the dates to come that nobody has started',
        params,
        response: { 200: z.object({ count: z.int() }) },
      },
    },
    ({ caller, params }) =>
      writeSynced(caller.orgId, async (write) => ({
        count: await redistribute(write, params.id, await todayFor(write, now())),
      })),
  );

  api.patch(
    '/admin/distributions/:id',
    {
      config: admins,
      schema: {
        summary: 'Move a due date or withdraw, for the cohort',
        params,
        body: distributionEditSchema,
        response,
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, (write) => editDistribution(write, params.id, body)),
  );

  api.patch(
    '/admin/activities/:id',
    {
      config: admins,
      schema: {
        summary: 'Move a due date or withdraw, for one apprentice',
        params,
        body: assignmentEditSchema,
        response: { 200: activitySchema },
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, (write) => editAssignment(write, params.id, body)),
  );
}
