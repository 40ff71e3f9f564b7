import { userSchema, type User, type UserInput } from '@tenon/domain';
import type { Caller } from '../auth/access';
import { issueCodes, revokeCodes } from '../auth/codes';
import { anyOf, fieldsOf } from '../db/columns';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import { readOrganization } from '../organizations/read';
import type { Services } from '../services';
import type { SyncedWrite } from '../sync/writeSynced';

/** With nobody, the invitation comes from the organization itself. */
type Inviter = Pick<Caller, 'userId'> | null;

export function addressTaken(email: string): Refusal {
  return new Refusal('already_exists', `${email} already has an account.`);
}

/** Adds people and queues their invitations, in a handful of statements for up to a few thousand. Keeps their order. */
export async function inviteUsers(
  services: Services,
  write: SyncedWrite,
  inputs: UserInput[],
  inviter: Inviter,
): Promise<{ user: User; code: string }[]> {
  if (inputs.length === 0) return [];
  const { db, orgId, stamp } = write;
  const organization = await readOrganization(write);
  const added = await db
    .insertInto('users')
    .values(
      inputs.map(({ email, displayName, role, language = organization.language }) => ({
        email,
        displayName,
        role,
        language,
        orgId,
        stamp,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(fieldsOf(userSchema))
    .execute();
  const taken = inputs.find(({ email }, index) => added[index]?.email !== email);
  if (taken) throw addressTaken(taken.email);

  const codes = await issueCodes(services, write, {
    purpose: 'invitation',
    userIds: added.map(({ id }) => id),
    inviterId: inviter?.userId ?? null,
  });
  return added.map((user, index) => ({ user, code: codes[index]! }));
}

/** Those of a selection who have yet to accept, and are not disabled. */
async function stillInvited({ db, orgId }: OrgScope, userIds: string[]): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'status'])
    .where('orgId', '=', orgId)
    .where('id', '=', anyOf(userIds))
    .execute();
  if (users.length < new Set(userIds).size) throw new Refusal('not_found', 'There is no such user.');
  return users.filter(({ status }) => status === 'invited').map(({ id }) => id);
}

/** Returns how many were sent. */
export async function resendInvitations(
  services: Services,
  write: SyncedWrite,
  selection: string[],
  inviter: Caller,
): Promise<number> {
  const userIds = await stillInvited(write, selection);
  await issueCodes(services, write, { purpose: 'invitation', userIds, inviterId: inviter.userId });
  return userIds.length;
}

/** Returns how many were revoked. */
export async function revokeInvitations(write: SyncedWrite, selection: string[]): Promise<number> {
  const userIds = await stillInvited(write, selection);
  write.concerns(userIds);
  return revokeCodes(write.db, userIds);
}
