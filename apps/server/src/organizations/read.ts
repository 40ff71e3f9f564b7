import { dayIn, organizationSchema, type Day, type Organization } from '@tenon/domain';
import { fieldsOf } from '../db/columns';
import type { OrgScope } from '../db/owned';
import type { Services } from '../services';

export function readOrganization({ db, orgId }: OrgScope): Promise<Organization> {
  return db
    .selectFrom('organizations')
    .select(fieldsOf(organizationSchema))
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function todayFor(scope: OrgScope, now: Date): Promise<Day> {
  return dayIn((await readOrganization(scope)).timeZone, now);
}

/** An organization with no support page of its own gets the one that the server shows. */
export function withSupportUrl(
  { settings }: Pick<Services, 'settings'>,
  organization: Organization,
): Organization {
  return {
    ...organization,
    supportUrl: organization.supportUrl || `${settings.PUBLIC_URL}/support/${organization.id}`,
  };
}
