import { userSchema, type User } from '@tenon/domain';
import type { Updateable } from 'kysely';
import { fieldsOf } from '../db/columns';
import type { Tables } from '../db/tables';
import type { SyncedWrite } from '../sync/writeSynced';

export function updateUser(
  { db, orgId, stamp, concerns }: SyncedWrite,
  id: string,
  fields: Updateable<Tables['users']>,
): Promise<User> {
  concerns([id]);
  return db
    .updateTable('users')
    .set({ ...fields, stamp })
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .returning(fieldsOf(userSchema))
    .executeTakeFirstOrThrow();
}
