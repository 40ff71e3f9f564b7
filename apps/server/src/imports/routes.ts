import {
  frameworkChoicesSchema,
  frameworkImportSchema,
  frameworkPreviewSchema,
  frameworkSchema,
  importKinds,
  languageSchema,
  limits,
  rosterChoicesSchema,
  rosterImportSchema,
  rosterPreviewSchema,
  rosterResultSchema,
} from '@tenon/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { sendCsv } from '../http/csv';
import { readUpload } from '../http/upload';
import type { Services } from '../services';
import { applyFramework } from './framework/apply';
import { modelFiles } from './modelFiles';
import { applyRoster } from './roster/apply';

const consumes = ['multipart/form-data'];

function sendJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

export function importRoutes(api: Api, services: Services): void {
  const { heavyWork, writeSynced } = services;

  api.post(
    '/admin/imports/roster/preview',
    {
      config: admins,
      schema: {
        summary: 'Read people from a CSV or XLSX `file`, and write nothing',
        consumes,
        response: { 200: rosterPreviewSchema },
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request, rosterChoicesSchema, limits.importBytes);
      const json = await heavyWork.preview(request, { kind: 'roster', ...upload });
      return sendJson(reply, json);
    },
  );

  api.post(
    '/admin/imports/roster',
    {
      config: admins,
      bodyLimit: limits.importBytes,
      schema: {
        summary: 'Invite, enroll and pair the rows of a preview',
        body: rosterImportSchema,
        response: { 200: rosterResultSchema },
      },
    },
    ({ caller, body }) => applyRoster(services, caller, body),
  );

  api.post(
    '/admin/imports/framework/preview',
    {
      config: admins,
      schema: {
        summary: 'Read blocks and skills from a CSV or XLSX `file`, and write nothing',
        consumes,
        response: { 200: frameworkPreviewSchema },
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request, frameworkChoicesSchema, limits.importBytes);
      const json = await heavyWork.preview(request, { kind: 'framework', ...upload });
      return sendJson(reply, json);
    },
  );

  api.post(
    '/admin/imports/framework',
    {
      config: admins,
      bodyLimit: limits.importBytes,
      schema: {
        summary: 'Save the rows of a preview as a new framework, or into an existing one',
        body: frameworkImportSchema,
        response: { 200: frameworkSchema },
      },
    },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => applyFramework(write, body)),
  );

  api.get(
    '/admin/imports/:kind/model',
    {
      config: admins,
      schema: {
        summary: 'Download a model file to fill in',
        params: z.object({ kind: z.enum(importKinds) }),
        querystring: z.object({ language: languageSchema.default('en') }),
        produces: ['text/csv'],
      },
    },
    ({ params, query: { language } }, reply) =>
      sendCsv(reply, { ...modelFiles[params.kind][language], language }),
  );
}
