import {
  activityReportSchema,
  answersQuerySchema,
  bookletReportSchema,
  cohortReportSchema,
  distributionReportSchema,
  gridQuerySchema,
  gridRowSchema,
  historyEventSchema,
  historyQuerySchema,
  idParamsSchema,
  listedAnswerSchema,
  overviewQuerySchema,
  overviewSchema,
  pageSchema,
} from '@tenon/domain';
import { admins, type Caller } from '../auth/access';
import { findOwned } from '../db/owned';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { listAnswers, readDistributionReport } from './answers';
import { readActivityReport, readBookletReport, readHistory } from './booklet';
import { readCohortReport } from './cohort';
import { monitoringExportRoutes } from './exports/routes';
import { readGrid } from './grid';
import { readOverview } from './overview';
import { dayScope, type DayScope } from './scope';

export function monitoringRoutes(api: Api, services: Services): void {
  const scopeOf = ({ orgId }: Caller): Promise<DayScope> => dayScope(services, orgId);
  monitoringExportRoutes(api, services);

  api.get(
    '/admin/monitoring/cohorts',
    {
      config: admins,
      schema: {
        summary: 'Completion and late activities, by cohort',
        querystring: overviewQuerySchema,
        response: { 200: overviewSchema },
      },
    },
    async ({ caller, query: { page, pageSize, ...query } }) => {
      const overview = await readOverview(await scopeOf(caller), query);
      return { ...overview, items: overview.items.slice((page - 1) * pageSize, page * pageSize) };
    },
  );

  api.get(
    '/admin/monitoring/cohorts/:id',
    {
      config: admins,
      schema: {
        summary: 'A cohort’s figures, in all and by distribution',
        params: idParamsSchema,
        response: { 200: cohortReportSchema },
      },
    },
    async ({ caller, params }) => {
      const scope = await scopeOf(caller);
      return readCohortReport(scope, await findOwned(scope, 'cohorts', params.id));
    },
  );

  api.get(
    '/admin/monitoring/cohorts/:id/apprentices',
    {
      config: admins,
      schema: {
        summary: 'A cohort’s grid of apprentices by activity',
        params: idParamsSchema,
        querystring: gridQuerySchema,
        response: { 200: pageSchema(gridRowSchema) },
      },
    },
    async ({ caller, params, query }) => {
      const scope = await scopeOf(caller);
      return readGrid(scope, await findOwned(scope, 'cohorts', params.id), query);
    },
  );

  api.get(
    '/admin/monitoring/enrollments/:id',
    {
      config: admins,
      schema: {
        summary: 'A booklet’s people, activities and skills',
        params: idParamsSchema,
        response: { 200: bookletReportSchema },
      },
    },
    async ({ caller, params }) => readBookletReport(await scopeOf(caller), params.id),
  );

  api.get(
    '/admin/monitoring/enrollments/:id/history',
    {
      config: admins,
      schema: {
        summary: 'Who did what in a booklet, the latest first',
        params: idParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: pageSchema(historyEventSchema) },
      },
    },
    async ({ caller, params, query }) => readHistory(await scopeOf(caller), params.id, query),
  );

  api.get(
    '/admin/monitoring/activities/:id',
    {
      config: admins,
      schema: {
        summary: 'An activity with its form and answers',
        params: idParamsSchema,
        response: { 200: activityReportSchema },
      },
    },
    async ({ caller, params }) => readActivityReport(await scopeOf(caller), params.id),
  );

  api.get(
    '/admin/monitoring/distributions/:id',
    {
      config: admins,
      schema: {
        summary: 'A distribution’s answers, summed up per question',
        params: idParamsSchema,
        response: { 200: distributionReportSchema },
      },
    },
    async ({ caller, params }) => readDistributionReport(await scopeOf(caller), params.id),
  );

  api.get(
    '/admin/monitoring/distributions/:id/answers',
    {
      config: admins,
      schema: {
        summary: 'The answers to one question of a distribution',
        params: idParamsSchema,
        querystring: answersQuerySchema,
        response: { 200: pageSchema(listedAnswerSchema) },
      },
    },
    async ({ caller, params, query }) => listAnswers(await scopeOf(caller), params.id, query),
  );
}
