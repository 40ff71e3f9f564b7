import {
  calendarEditSchema,
  cohortCalendarSchema,
  editedCalendarSchema,
  holidayRegionsQuerySchema,
  holidayRegionsSchema,
  holidaySchema,
  holidaysQuerySchema,
  idParamsSchema,
} from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { readOrganization } from '../organizations/read';
import type { Services } from '../services';
import { editCalendar } from './edit';
import { listHolidayRegions, readHolidays } from './holidays';
import { readCalendar } from './read';

export function plannerRoutes(api: Api, { db, writeSynced }: Services): void {
  api.get(
    '/admin/cohorts/:id/calendar',
    {
      config: admins,
      schema: {
        summary: 'Read all the highlights of a cohort, and its last rhythm',
        params: idParamsSchema,
        response: { 200: cohortCalendarSchema },
      },
    },
    ({ caller, params }) => readCalendar({ db, orgId: caller.orgId }, params.id),
  );

  api.patch(
    '/admin/cohorts/:id/calendar',
    {
      config: admins,
      schema: {
        summary: 'Replace some highlights with others, all at once or not at all',
        params: idParamsSchema,
        body: calendarEditSchema,
        response: { 200: editedCalendarSchema },
      },
    },
    async ({ caller, params, body }) => {
      const undo = await writeSynced(caller.orgId, (write) => editCalendar(write, params.id, body));
      return { undo, calendar: await readCalendar({ db, orgId: caller.orgId }, params.id) };
    },
  );

  api.get(
    '/admin/holiday-regions',
    {
      config: admins,
      schema: {
        summary: 'List the countries and regions whose public holidays are known',
        querystring: holidayRegionsQuerySchema,
        response: { 200: holidayRegionsSchema },
      },
    },
    async ({ caller, query }) => {
      const { timeZone } = await readOrganization({ db, orgId: caller.orgId });
      return listHolidayRegions(query.language, timeZone);
    },
  );

  api.get(
    '/admin/holidays',
    {
      config: admins,
      schema: {
        summary: 'List the public holidays of a region (data from date-holidays, CC BY-SA 4.0)',
        querystring: holidaysQuerySchema,
        response: { 200: holidaySchema.array() },
      },
    },
    ({ query }) => readHolidays(query),
  );
}
