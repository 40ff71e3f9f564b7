import {
  gridQuerySchema,
  idParamsSchema,
  monitoringExportQuerySchema,
  overviewQuerySchema,
} from '@tenon/domain';
import { admins } from '../../auth/access';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { answersSheet, summarySheet } from './answers';
import { bookletSheet } from './booklet';
import { gridSheet, overviewSheet } from './cohorts';
import { sendSheet } from './sheet';

const paging = { page: true, pageSize: true } as const;
const produces = ['text/csv'];

const sheetsById = [
  {
    path: 'enrollments/:id/csv',
    summary: 'A booklet’s answers, ratings and history, as CSV',
    build: bookletSheet,
  },
  {
    path: 'distributions/:id/csv',
    summary: 'A distribution summed up per question, as CSV',
    build: summarySheet,
  },
  { path: 'distributions/:id/answers/csv', summary: 'A distribution’s answers, as CSV', build: answersSheet },
];

export function monitoringExportRoutes(api: Api, services: Services): void {
  api.get(
    '/admin/monitoring/cohorts/csv',
    {
      config: admins,
      schema: {
        summary: 'Each cohort’s figures, as CSV',
        querystring: overviewQuerySchema.omit(paging).extend(monitoringExportQuerySchema.shape),
        produces,
      },
    },
    ({ query }, reply) => sendSheet(services, reply, query, (scope) => overviewSheet(scope, query)),
  );

  api.get(
    '/admin/monitoring/cohorts/:id/apprentices/csv',
    {
      config: admins,
      schema: {
        summary: 'A cohort’s grid, as CSV',
        params: idParamsSchema,
        querystring: gridQuerySchema.omit(paging).extend(monitoringExportQuerySchema.shape),
        produces,
      },
    },
    ({ params, query }, reply) =>
      sendSheet(services, reply, query, (scope) => gridSheet(scope, params.id, query)),
  );

  for (const { path, summary, build } of sheetsById) {
    api.get(
      `/admin/monitoring/${path}`,
      {
        config: admins,
        schema: { summary, params: idParamsSchema, querystring: monitoringExportQuerySchema, produces },
      },
      ({ params, query }, reply) => sendSheet(services, reply, query, (scope) => build(scope, params.id)),
    );
  }
}
