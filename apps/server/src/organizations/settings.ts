import { organizationSchema, type AdminOrganization, type OrganizationEdit } from '@tenon/domain';
import { fieldsOf } from '../db/columns';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

export function readAdminOrganization({ db, orgId }: OrgScope): Promise<AdminOrganization> {
  return db
    .selectFrom('organizations')
    .select([...fieldsOf(organizationSchema), 'stamp as rev'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function editOrganization(
  write: SyncedWrite,
  { baseRev, ...edit }: OrganizationEdit,
): Promise<AdminOrganization> {
  const current = await readAdminOrganization(write);
  if (baseRev !== undefined && baseRev !== current.rev)
    throw new Refusal('edit_conflict', 'Someone else has changed the settings since you loaded them.');
  await write.db
    .updateTable('organizations')
    .set({ ...edit, stamp: write.stamp })
    .where('id', '=', write.orgId)
    .execute();
  return { ...current, ...edit, rev: write.stamp };
}
