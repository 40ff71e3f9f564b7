import { enrollmentSchema, type Enrollment, type RosterPerson, type User } from '@tenon/domain';
import { anyOf, fieldsOf } from '../../db/columns';
import type { OrgScope } from '../../db/owned';

export type Account = Pick<User, 'id' | 'email' | 'displayName' | 'role' | 'status'>;

/** What the database already holds about the people of a roster. */
export interface Directory {
  accounts: Map<string, Account>;
  /** An address is one account on the whole server. Of those in other organizations, nothing else is known. */
  takenElsewhere: Set<string>;
  enrollmentOf(person: RosterPerson): Enrollment | undefined;
}

export async function readDirectory({ db, orgId }: OrgScope, people: RosterPerson[]): Promise<Directory> {
  const emails = new Set(people.flatMap(({ email, tutors, referents }) => [email, ...tutors, ...referents]));
  const users = await db
    .selectFrom('users')
    .select(['id', 'orgId', 'email', 'displayName', 'role', 'status'])
    .where('email', '=', anyOf([...emails]))
    .where('email', '!=', '') // Lets PostgreSQL use the partial index.
    .execute();
  const own = users.filter((user) => user.orgId === orgId);
  const enrollments = await db
    .selectFrom('enrollments')
    .select(fieldsOf(enrollmentSchema))
    .where('orgId', '=', orgId)
    .where('cohortId', '=', anyOf([...new Set(people.flatMap(({ cohortId }) => cohortId ?? []))]))
    .where('apprenticeId', '=', anyOf(own.filter(({ role }) => role === 'apprentice').map(({ id }) => id)))
    .execute();

  const accounts = new Map(own.map((account) => [account.email, account]));
  const bySeat = new Map(enrollments.map((held) => [`${held.cohortId} ${held.apprenticeId}`, held]));
  return {
    accounts,
    takenElsewhere: new Set(users.filter((user) => user.orgId !== orgId).map(({ email }) => email)),
    enrollmentOf: ({ cohortId, email }) => bySeat.get(`${cohortId} ${accounts.get(email)?.id}`),
  };
}
