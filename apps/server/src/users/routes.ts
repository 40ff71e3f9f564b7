import {
  adminUserSchema,
  idParamsSchema,
  pageSchema,
  userEditSchema,
  userInputSchema,
  userQuerySchema,
  userSelectionSchema,
} from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { editUser } from './edit';
import { inviteUsers, resendInvitations, revokeInvitations } from './invite';
import { listUsers, readAdminUser } from './list';

export function userRoutes(api: Api, services: Services): void {
  const { db, writeSynced, now } = services;
  const response = { 200: adminUserSchema };
  const onSelection = { body: userSelectionSchema, response: { 200: z.object({ count: z.int() }) } };

  api.get(
    '/admin/users',
    {
      config: admins,
      schema: {
        summary: 'List users, with their invitations and pairings',
        querystring: userQuerySchema,
        response: { 200: pageSchema(adminUserSchema) },
      },
    },
    ({ caller: { orgId }, query }) => listUsers({ db, orgId }, query, now()),
  );

  api.get(
    '/admin/users/:id',
    { config: admins, schema: { summary: 'One user', params: idParamsSchema, response } },
    ({ caller: { orgId }, params }) => readAdminUser({ db, orgId }, params.id, now()),
  );

  api.post(
    '/admin/users',
    { config: admins, schema: { summary: 'Invite someone by e-mail', body: userInputSchema, response } },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => {
        const [invited] = await inviteUsers(services, write, [body], caller);
        return readAdminUser(write, invited!.user.id, now());
      }),
  );

  api.patch(
    '/admin/users/:id',
    {
      config: admins,
      schema: {
        summary: 'Change, disable or enable a user. A new address is invited afresh.',
        params: idParamsSchema,
        body: userEditSchema,
        response,
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, async (write) => {
        await editUser(services, write, params.id, body, caller);
        return readAdminUser(write, params.id, now());
      }),
  );

  api.post(
    '/admin/invitations/resend',
    { config: admins, schema: { summary: 'Send new codes to those who have yet to accept', ...onSelection } },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => ({
        count: await resendInvitations(services, write, body.userIds, caller),
      })),
  );

  api.post(
    '/admin/invitations/revoke',
    { config: admins, schema: { summary: 'Revoke invitations that are not yet accepted', ...onSelection } },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => ({ count: await revokeInvitations(write, body.userIds) })),
  );
}
