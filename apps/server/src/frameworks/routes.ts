import {
  adminFrameworkSchema,
  currentBlocks,
  frameworkEditSchema,
  frameworkInputSchema,
  frameworkListQuerySchema,
  frameworkSummarySchema,
  idParamsSchema,
  languageSchema,
  pageSchema,
  type AdminFramework,
} from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { sendCsv } from '../http/csv';
import type { Services } from '../services';
import { frameworkCsv } from './export';
import { listFrameworks } from './list';
import { readFramework } from './read';
import { deleteFramework } from './remove';
import { createFramework, editFramework } from './save';

/** What an admin reads can be sent back as an edit, so it leaves out what was archived. */
function asEdited(framework: AdminFramework): AdminFramework {
  return { ...framework, blocks: currentBlocks(framework) };
}

export function frameworkRoutes(api: Api, { db, writeSynced }: Services): void {
  const params = idParamsSchema;
  const response = { 200: adminFrameworkSchema };

  api.get(
    '/admin/frameworks',
    {
      config: admins,
      schema: {
        summary: 'List frameworks',
        querystring: frameworkListQuerySchema,
        response: { 200: pageSchema(frameworkSummarySchema) },
      },
    },
    ({ caller: { orgId }, query }) => listFrameworks({ db, orgId }, query),
  );

  api.get(
    '/admin/frameworks/:id',
    { config: admins, schema: { summary: 'Read a framework with its blocks and skills', params, response } },
    ({ caller: { orgId }, params }) => readFramework({ db, orgId }, params.id).then(asEdited),
  );

  api.get(
    '/admin/frameworks/:id/export',
    {
      config: admins,
      schema: {
        summary: 'Export a framework as CSV',
        params,
        querystring: z.object({ language: languageSchema.default('en') }),
      },
    },
    async ({ caller: { orgId }, params, query }, reply) =>
      sendCsv(reply, frameworkCsv(await readFramework({ db, orgId }, params.id), query.language)),
  );

  api.post(
    '/admin/frameworks',
    { config: admins, schema: { summary: 'Create a framework', body: frameworkInputSchema, response } },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createFramework(write, body)),
  );

  api.patch(
    '/admin/frameworks/:id',
    {
      config: admins,
      schema: {
        summary: 'Rename a framework, or set its blocks and skills',
        params,
        body: frameworkEditSchema,
        response,
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, (write) => editFramework(write, params.id, body)).then(asEdited),
  );

  api.delete(
    '/admin/frameworks/:id',
    {
      config: admins,
      schema: { summary: 'Delete a framework that nothing uses', params, response: { 200: params } },
    },
    async ({ caller, params }) => {
      await writeSynced(caller.orgId, (write) => deleteFramework(write, params.id));
      return params;
    },
  );
}
