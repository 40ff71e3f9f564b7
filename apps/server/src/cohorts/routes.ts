import {
  adminCohortSchema,
  cohortCopySchema,
  cohortEditSchema,
  cohortInputSchema,
  cohortListQuerySchema,
  cohortRowSchema,
  idParamsSchema,
  pageSchema,
} from '@tenon/domain';
import { admins } from '../auth/access';
import { findOwned } from '../db/owned';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { copyCohort } from './copy';
import { listCohorts } from './list';
import { createCohort, deleteCohort, editCohort } from './save';

export function cohortRoutes(api: Api, services: Services): void {
  const { db, writeSynced } = services;
  const params = idParamsSchema;
  const response = { 200: adminCohortSchema };

  api.get(
    '/admin/cohorts',
    {
      config: admins,
      schema: {
        summary: 'List cohorts',
        querystring: cohortListQuerySchema,
        response: { 200: pageSchema(cohortRowSchema) },
      },
    },
    ({ caller, query }) => listCohorts({ db, orgId: caller.orgId }, query),
  );

  api.get(
    '/admin/cohorts/:id',
    { config: admins, schema: { summary: 'Read a cohort', params, response } },
    async ({ caller, params }) => {
      const cohort = await findOwned({ db, orgId: caller.orgId }, 'cohorts', params.id);
      return { ...cohort, rev: cohort.stamp };
    },
  );

  api.post(
    '/admin/cohorts',
    { config: admins, schema: { summary: 'Create a cohort', body: cohortInputSchema, response } },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createCohort(write, body)),
  );

  api.post(
    '/admin/cohorts/:id/copy',
    {
      config: admins,
      schema: {
        summary: 'Create a cohort with this one’s calendar and activities',
        params,
        body: cohortCopySchema,
        response,
      },
    },
    ({ caller, params, body }) => copyCohort(services, caller.orgId, params.id, body),
  );

  api.patch(
    '/admin/cohorts/:id',
    {
      config: admins,
      schema: { summary: 'Change, close or reopen a cohort', params, body: cohortEditSchema, response },
    },
    ({ caller, params, body }) => writeSynced(caller.orgId, (write) => editCohort(write, params.id, body)),
  );

  api.delete(
    '/admin/cohorts/:id',
    {
      config: admins,
      schema: { summary: 'Delete a cohort that has no apprentices', params, response: { 200: params } },
    },
    async ({ caller, params }) => {
      await writeSynced(caller.orgId, (write) => deleteCohort(write, params.id));
      return params;
    },
  );
}
