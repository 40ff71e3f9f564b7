import type { CheckedCode, CodeClaim, CodePurpose, Redemption, SignedIn, User } from '@tenon/domain';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';
import { updateUser } from '../users/update';
import { refuseClosedAccount } from './callers';
import { refuseWrongEntrance, type Entrance } from './entrance';
import { hashPassword, refuseWeakPassword } from './passwords';
import { keyedHash } from './secrets';
import { endSessions, startSession } from './sessions';
import type { SignInTables } from './tables';
import { clearThrottle } from './throttle';

type FoundCode = CheckedCode &
  Pick<Selectable<SignInTables['codes']>, 'id' | 'userId' | 'state' | 'expiresAt'> &
  Pick<User, 'orgId' | 'status' | 'deleted'>;

function findCode(settings: Settings, db: Db, { email, code }: CodeClaim): Promise<FoundCode | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('codes', 'codes.userId', 'users.id')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .select(['codes.id', 'userId', 'purpose', 'state', 'expiresAt'])
    .select(['orgId', 'displayName', 'role', 'status', 'deleted', 'organizations.name as organizationName'])
    .where('email', '=', email)
    .where('hash', '=', keyedHash(settings, 'code', code))
    .executeTakeFirst();
}

function refuseSpentCode(code: FoundCode | undefined, now: Date): void {
  const revoked = new Refusal('code_revoked', 'This code was withdrawn. Ask your training center.');
  if (!code) throw revoked;
  refuseClosedAccount(code);
  // Once an invitation is accepted, each of its e-mails leads to signing in.
  if (code.state === 'used' || (code.purpose === 'invitation' && code.status === 'active')) {
    throw new Refusal('code_used', 'This code has already been used. Sign in with your password.');
  }
  if (code.state === 'replaced') throw new Refusal('code_replaced', 'Use the code in the newest e-mail.');
  if (code.state === 'revoked') throw revoked;
  if (new Date(code.expiresAt) <= now)
    throw new Refusal('code_expired', 'This code has expired. Ask for a new one.');
}

/** Says whether a code would be taken, without using it up. */
export async function checkCode(entrance: Entrance, claim: CodeClaim, ip: string): Promise<FoundCode> {
  const { settings, db, throttle, now } = entrance;
  const code = await throttle.guess('code', { email: claim.email, ip }, () => findCode(settings, db, claim));
  refuseSpentCode(code, now());
  return code;
}

/** Uses up a code to set a password, ends every earlier sign-in, and starts a new one. */
export async function redeemCode(
  entrance: Entrance,
  purpose: CodePurpose,
  { password, ...claim }: Redemption,
  ip: string,
): Promise<SignedIn> {
  const { settings, now } = entrance;
  const code = await checkCode(entrance, claim, ip);
  if (code.purpose !== purpose)
    throw new Refusal('invalid_credentials', `This is not the code of any ${purpose}.`);
  refuseWrongEntrance(entrance, code.role);
  refuseWeakPassword(password, claim.email);
  const passwordHash = await hashPassword(password);

  return entrance.writeSynced(code.orgId, async (write) => {
    const { db } = write;
    // Read again under the organization's lock: of two simultaneous redemptions, the second stops here.
    refuseSpentCode(await findCode(settings, db, claim), now());
    await db
      .updateTable('codes')
      .set({ state: 'used', usedAt: now().toISOString(), sealed: null })
      .where('id', '=', code.id)
      .execute();
    const user = await updateUser(write, code.userId, { status: 'active', passwordHash });
    await endSessions(db, user.id);
    await clearThrottle(settings, db, user.email);
    return { ...(await startSession({ ...entrance, db }, user.id, entrance.client)), user };
  });
}
