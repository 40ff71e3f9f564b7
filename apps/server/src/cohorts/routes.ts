import { cohortInputSchema, cohortSchema } from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { createCohort } from './save';

export function cohortRoutes(api: Api, { writeSynced }: Services): void {
  api.post(
    '/admin/cohorts',
    {
      config: admins,
      schema: { summary: 'Create a cohort', body: cohortInputSchema, response: { 200: cohortSchema } },
    },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createCohort(write, body)),
  );
}
