import {
  loggedReminderSchema,
  pageSchema,
  reminderLogQuerySchema,
  remindOutcomeSchema,
  remindRequestSchema,
} from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { dayScope } from '../monitoring/scope';
import type { Services } from '../services';
import { readReminderLog } from './log';
import { findRecipients, queueReminders } from './queue';
import { findRequested } from './requested';

export function reminderRoutes(api: Api, services: Services): void {
  const response = { 200: remindOutcomeSchema };

  api.get(
    '/admin/reminders/preview',
    {
      config: admins,
      schema: { summary: 'Who a reminder would go to', querystring: remindRequestSchema, response },
    },
    async ({ caller, query }) => {
      const scope = await dayScope(services, caller.orgId);
      const { notices, unattended } = await findRequested(scope, query);
      return { people: await findRecipients(scope, notices), unattended };
    },
  );

  api.post(
    '/admin/reminders',
    {
      config: admins,
      schema: { summary: 'Remind those whom late activities wait for', body: remindRequestSchema, response },
    },
    async ({ caller, body }) => {
      const scope = await dayScope(services, caller.orgId);
      const { notices, unattended } = await findRequested(scope, body);
      const people = await queueReminders(scope, notices, { at: services.now(), requestedBy: caller.userId });
      return { people, unattended };
    },
  );

  api.get(
    '/admin/reminders',
    {
      config: admins,
      schema: {
        summary: 'The log of reminders',
        querystring: reminderLogQuerySchema,
        response: { 200: pageSchema(loggedReminderSchema) },
      },
    },
    ({ caller, query }) => readReminderLog({ db: services.db, orgId: caller.orgId }, query),
  );
}
