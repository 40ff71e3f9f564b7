import type { Organization } from '@tenon/domain';
import type { Db } from '../db/connect';

/** Adds an organization with its counter, and returns its id. */
export async function insertOrganization(
  db: Db,
  organization: Pick<Organization, 'name' | 'timeZone' | 'language'> & Partial<Organization>,
): Promise<string> {
  const { orgId } = await db
    .with('added', (query) => query.insertInto('organizations').values(organization).returning('id'))
    .insertInto('syncCounters')
    .columns(['orgId'])
    .expression((query) => query.selectFrom('added').select('id'))
    .returning('orgId')
    .executeTakeFirstOrThrow();
  return orgId;
}
