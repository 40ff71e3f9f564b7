import {
  adminTemplateSchema,
  idParamsSchema,
  listQuerySchema,
  pageSchema,
  templateEditSchema,
  templateInputSchema,
  templateListQuerySchema,
  templateQuerySchema,
  templateRowSchema,
  templateVersionRowSchema,
} from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { listTemplates, listVersions, readTemplate } from './read';
import { createTemplate, editTemplate } from './save';

export function templateRoutes(api: Api, { db, writeSynced }: Services): void {
  const params = idParamsSchema;
  const response = { 200: adminTemplateSchema };

  api.get(
    '/admin/templates',
    {
      config: admins,
      schema: {
        summary: 'List templates',
        querystring: templateListQuerySchema,
        response: { 200: pageSchema(templateRowSchema) },
      },
    },
    ({ caller: { orgId }, query }) => listTemplates({ db, orgId }, query),
  );

  api.get(
    '/admin/templates/:id',
    {
      config: admins,
      schema: {
        summary: 'Read a template, or one of its versions',
        params,
        querystring: templateQuerySchema,
        response,
      },
    },
    ({ caller: { orgId }, params, query }) => readTemplate({ db, orgId }, params.id, query.version),
  );

  api.get(
    '/admin/templates/:id/versions',
    {
      config: admins,
      schema: {
        summary: 'List a template’s versions',
        params,
        querystring: listQuerySchema,
        response: { 200: pageSchema(templateVersionRowSchema) },
      },
    },
    ({ caller: { orgId }, params, query }) => listVersions({ db, orgId }, params.id, query),
  );

  api.post(
    '/admin/templates',
    { config: admins, schema: { summary: 'Create a template', body: templateInputSchema, response } },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createTemplate(write, body)),
  );

  api.patch(
    '/admin/templates/:id',
    {
      config: admins,
      schema: {
        summary: 'Save a new version of a template, or archive it',
        params,
        body: templateEditSchema,
        response,
      },
    },
    ({ caller, params, body }) => writeSynced(caller.orgId, (write) => editTemplate(write, params.id, body)),
  );
}
