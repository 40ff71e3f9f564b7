import type { UserEdit, UserStatus } from '@tenon/domain';
import type pg from 'pg';
import type { Caller } from '../auth/access';
import { revokeCodes } from '../auth/codes';
import { eraseSignInData } from '../auth/erase';
import { endSessions } from '../auth/sessions';
import { findOwned, type OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import { wakeFellowsOf } from '../live/wake';
import type { Services } from '../services';
import type { SyncedWrite } from '../sync/writeSynced';
import { addressTaken, resendInvitations } from './invite';
import { refuseLastAdmin } from './lastAdmin';
import { updateUser } from './update';

async function refusePaired({ db }: OrgScope, userId: string): Promise<void> {
  const seat = await db
    .selectFrom('memberships')
    .select('userId')
    .where('userId', '=', userId)
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (seat)
    throw new Refusal('in_use', 'This person is in a booklet under their present role. Unpair them first.');
}

export async function editUser(
  services: Services,
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: UserEdit,
  admin: Caller,
): Promise<void> {
  const current = await findOwned(write, 'users', id, baseRev);
  if (current.deleted) throw new Refusal('wrong_state', 'This account has been deleted.');
  const { email = current.email, role = current.role } = edit;
  const newAddress = email !== current.email;
  const newRole = role !== current.role;
  const disabled = (edit.status ?? current.status) === 'disabled';
  if (newAddress || newRole || disabled) await refuseLastAdmin(write, current);
  if (newRole) await refusePaired(write, id);

  // Whoever reads the mistyped address may have chosen the password, so it goes with the address.
  const passwordHash = newAddress ? null : current.passwordHash;
  const statusIfEnabled: UserStatus = passwordHash ? 'active' : 'invited';
  await updateUser(write, id, {
    ...edit,
    passwordHash,
    status: disabled ? 'disabled' : statusIfEnabled,
  }).catch((error: pg.DatabaseError) => {
    throw error.constraint === 'users_email' ? addressTaken(email) : error;
  });

  await wakeFellowsOf(write, [id]);
  if (newRole || disabled) await endSessions(write.db, id);
  if (disabled) await revokeCodes(write.db, [id]);
  if (newAddress) {
    await eraseSignInData(services, write.db, current);
    await resendInvitations(services, write, [id], admin);
  }
}
