import { userSchema, type Credentials, type PasswordChange, type SignedIn, type User } from '@tenon/domain';
import { fieldsOf } from '../db/columns';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import { queueMails } from '../mail/queue';
import { readUser } from '../users/read';
import type { Caller } from './access';
import { refuseClosedAccount } from './callers';
import { revokeCodes } from './codes';
import { refuseWrongEntrance, type Entrance } from './entrance';
import { hashPassword, matchesPassword, refuseWeakPassword } from './passwords';
import { endOtherSessions, startSession } from './sessions';

interface Proof {
  id: string;
  passwordHash: string | null;
}

function provePassword(
  { db, throttle }: Entrance,
  { email, password }: Credentials,
  ip: string,
): Promise<Proof> {
  return throttle.guess('password', { email, ip }, async () => {
    const found = await db
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    return (await matchesPassword(found?.passwordHash, password)) ? found : undefined;
  });
}

/** Checking a password takes a while. A reset or a disabling that came meanwhile must still have the last word. */
async function lockProvenUser(trx: Db, { id, passwordHash }: Proof): Promise<User> {
  const user = await trx
    .selectFrom('users')
    .select(fieldsOf(userSchema))
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('invalid_credentials', 'The password has just been changed.'));
  refuseClosedAccount(user);
  return user;
}

export async function logIn(entrance: Entrance, credentials: Credentials, ip: string): Promise<SignedIn> {
  const proof = await provePassword(entrance, credentials, ip);
  return entrance.db.transaction().execute(async (db) => {
    const user = await lockProvenUser(db, proof);
    refuseWrongEntrance(entrance, user.role);
    return { ...(await startSession({ ...entrance, db }, user.id, entrance.client)), user };
  });
}

/** Also signs the caller's other devices out, and tells them by e-mail. */
export async function changePassword(
  entrance: Entrance,
  caller: Caller,
  { currentPassword, password }: PasswordChange,
  ip: string,
): Promise<void> {
  const { id, email } = await readUser(entrance.db, caller.userId);
  const proof = await provePassword(entrance, { email, password: currentPassword }, ip);
  refuseWeakPassword(password, email);
  const passwordHash = await hashPassword(password);
  await entrance.writeSynced(caller.orgId, async ({ db, concerns }) => {
    await lockProvenUser(db, proof);
    await db.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await endOtherSessions(db, caller);
    await revokeCodes(db, [id]);
    await queueMails(db, 'passwordChanged', [{ userId: id, aboutId: id }]);
    concerns([id]);
  });
}
