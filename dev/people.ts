import { userSchema, type SignedIn, type User, type UserInput } from '@tenon/domain';
import { startSession } from '../apps/server/src/auth/sessions';
import { hashPassword } from '../apps/server/src/auth/passwords';
import { fieldsOf } from '../apps/server/src/db/columns';
import type { Services } from '../apps/server/src/services';

/** The password of every sample and test account. */
export const samplePassword = 'oak beam and ash peg';

let passwordHash: Promise<string> | undefined;

/** Adds people as if each had accepted an invitation. */
export async function addActiveUsers(
  { writeSynced }: Services,
  orgId: string,
  people: UserInput[],
): Promise<User[]> {
  passwordHash ??= hashPassword(samplePassword);
  const account = { orgId, status: 'active', passwordHash: await passwordHash } as const;
  return writeSynced(orgId, ({ db, stamp }) =>
    db
      .insertInto('users')
      .values(people.map((person) => ({ ...person, ...account, language: person.language ?? 'en', stamp })))
      .returning(fieldsOf(userSchema))
      .execute(),
  );
}

/** A sign-in without the cost of checking a password. */
export async function signInDirectly(services: Services, user: User): Promise<SignedIn> {
  return { ...(await startSession(services, user.id)), user };
}
