import {
  importProblem,
  limits,
  type Enrollment,
  type ImportProblem,
  type ImportProblemCode,
  type RosterChange,
  type RosterPerson,
} from '@tenon/domain';
import type { KnownCohort } from './cohorts';
import type { Account, Directory } from './directory';

/** What importing one person would do. The preview shows it, and the import works it out again under the lock. */
export interface Plan<Person extends RosterPerson = RosterPerson> {
  person: Person;
  account?: Account;
  enrollment?: Enrollment;
  changes: RosterChange[];
}

type Pairings = Pick<Enrollment, 'tutorIds' | 'referentIds'>;

/** Those that the line names take the place of the current ones. Where it names none, nothing changes. */
export function pairingsOf(
  { person, enrollment }: Omit<Plan, 'changes'>,
  idOf: (email: string) => string,
): Pairings {
  function seated(emails: string[], current: string[] = []): string[] {
    const kept = emails.length === 0 || person.keepPairings ? current : [];
    return [...new Set([...kept, ...emails.map(idOf)])].sort();
  }
  return {
    tutorIds: seated(person.tutors, enrollment?.tutorIds),
    referentIds: seated(person.referents, enrollment?.referentIds),
  };
}

function obstacleTo(
  { email, role }: Pick<RosterPerson, 'email' | 'role'>,
  { accounts, takenElsewhere }: Directory,
): ImportProblemCode | undefined {
  const account = accounts.get(email);
  if (takenElsewhere.has(email)) return 'email_taken';
  if (account?.status === 'disabled') return 'account_disabled';
  return account && account.role !== role ? 'role_differs' : undefined;
}

/** An empty cell erases nothing, and capitals alone are no change. */
const rewrites = (given: string, current: string): boolean =>
  given !== '' && given.toLowerCase() !== current.toLowerCase();

const sameIds = (one: string[], other: string[]): boolean =>
  one.length === other.length && one.every((id) => other.includes(id));

function changesOf(
  { person, account, enrollment }: Omit<Plan, 'changes'>,
  pairings: Pairings,
): RosterChange[] {
  const changed: Record<RosterChange, unknown> = {
    name: account && rewrites(person.displayName, account.displayName),
    cohort: person.cohortId && !enrollment,
    company: enrollment && rewrites(person.company, enrollment.company),
    tutors: enrollment && !sameIds(pairings.tutorIds, enrollment.tutorIds),
    referents: enrollment && !sameIds(pairings.referentIds, enrollment.referentIds),
  };
  return (Object.keys(changed) as RosterChange[]).filter((change) => changed[change]);
}

/** Compares people with what the organization has. Those who can't be imported go to `problems`. */
export function planRoster<Person extends RosterPerson>(
  people: Person[],
  directory: Directory,
  cohorts: KnownCohort[],
  problems: ImportProblem[],
): Plan<Person>[] {
  const closedIds = new Set(cohorts.filter(({ closed }) => closed).map(({ id }) => id));
  const listed = new Map(people.toReversed().map((person) => [person.email, person]));

  function pairable(emails: string[], role: 'tutor' | 'referent', line?: number): string[] {
    return emails.filter((email) => {
      const known = directory.accounts.get(email) ?? listed.get(email);
      if (known?.role === role && !obstacleTo(known, directory)) return true;
      problems.push(importProblem('unpaired_email', line, { email }));
      return false;
    });
  }

  const plans: Plan<Person>[] = [];
  people.forEach((given) => {
    const { email, line } = given;
    const refuse = (code: ImportProblemCode, values: ImportProblem['values']): unknown =>
      problems.push(importProblem(code, line, values));
    const first = listed.get(email)!;
    if (first !== given)
      return refuse('repeated', { value: email, other: first.line ?? people.indexOf(first) + 1 });
    const obstacle = obstacleTo(given, directory);
    if (obstacle) return refuse(obstacle, { email });

    const tutors = pairable(given.tutors, 'tutor', line);
    const referents = pairable(given.referents, 'referent', line);
    const someLeftOut = tutors.length + referents.length < given.tutors.length + given.referents.length;
    const person = { ...given, tutors, referents, keepPairings: given.keepPairings || someLeftOut };
    const found = {
      person,
      account: directory.accounts.get(email),
      enrollment: directory.enrollmentOf(person),
    };
    // Someone with no account yet has no id, and their address stands for it.
    const pairings = pairingsOf(found, (address) => directory.accounts.get(address)?.id ?? address);
    if (Math.max(pairings.tutorIds.length, pairings.referentIds.length) > limits.supervisorsPerRole) {
      return refuse('too_many_supervisors', { limit: limits.supervisorsPerRole });
    }
    const changes = changesOf(found, pairings);
    if (closedIds.has(person.cohortId ?? '') && changes.some((change) => change !== 'name')) {
      return refuse('closed_cohort', { value: person.cohort });
    }
    return plans.push({ ...found, changes });
  });
  return plans;
}
