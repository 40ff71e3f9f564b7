import {
  activitySchema,
  assignmentEditSchema,
  distributionInputSchema,
  distributionSchema,
  idParamsSchema,
} from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { todayFor } from '../organizations/read';
import type { Services } from '../services';
import { distribute } from './assign';
import { editAssignment, editDistribution } from './edit';

export function distributionRoutes(api: Api, { writeSynced, now }: Services): void {
  const response = { 200: distributionSchema };
  const editing = { params: idParamsSchema, body: assignmentEditSchema };

  api.post(
    '/admin/distributions',
    {
      config: admins,
      schema: { summary: 'Distribute a template to a cohort', body: distributionInputSchema, response },
    },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => distribute(write, body, await todayFor(write, now()))),
  );

  api.patch(
    '/admin/distributions/:id',
    {
      config: admins,
      schema: { summary: 'Move a due date or withdraw, for the cohort', ...editing, response },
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
        ...editing,
        response: { 200: activitySchema },
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, (write) => editAssignment(write, params.id, body)),
  );
}
