import { adminOrganizationSchema, organizationEditSchema, setupSchema } from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { editOrganization, readAdminOrganization } from './settings';
import { readSetup } from './setup';

export function organizationRoutes(api: Api, { db, writeSynced }: Services): void {
  const response = { 200: adminOrganizationSchema };

  api.get(
    '/admin/organization',
    { config: admins, schema: { summary: 'Read the organization’s settings', response } },
    ({ caller }) => readAdminOrganization({ db, orgId: caller.orgId }),
  );

  api.patch(
    '/admin/organization',
    {
      config: admins,
      schema: { summary: 'Change the organization’s settings', body: organizationEditSchema, response },
    },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => editOrganization(write, body)),
  );

  api.get(
    '/admin/organization/setup',
    { config: admins, schema: { summary: 'See which first steps are done', response: { 200: setupSchema } } },
    ({ caller }) => readSetup({ db, orgId: caller.orgId }),
  );
}
