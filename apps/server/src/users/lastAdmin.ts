import type { User } from '@tenon/domain';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';

/** Comes before whatever takes a user out of the console. An admin who is only invited may never come. */
export async function refuseLastAdmin(
  { db, orgId }: OrgScope,
  user: Pick<User, 'id' | 'role'>,
): Promise<void> {
  if (user.role !== 'admin') return;
  await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .where('id', '<>', user.id)
    .executeTakeFirstOrThrow(
      () => new Refusal('last_admin', 'The organization needs another active administrator first.'),
    );
}
