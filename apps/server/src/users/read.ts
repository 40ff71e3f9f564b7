import { userSchema, type User } from '@tenon/domain';
import { fieldsOf } from '../db/columns';
import type { Db } from '../db/connect';

/** For an id that the server itself holds. One that a caller names goes through `findOwned`. */
export function readUser(db: Db, id: string): Promise<User> {
  return db.selectFrom('users').select(fieldsOf(userSchema)).where('id', '=', id).executeTakeFirstOrThrow();
}
