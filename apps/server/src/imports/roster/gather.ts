import { foldText, importProblem, type ImportProblem, type RosterPerson } from '@tenon/domain';
import type { OrgScope } from '../../db/owned';
import { nameKey } from './contacts';
import type { Mention, RosterLine } from './readLines';

export type ListedPerson = RosterPerson & { line: number };

/** Gives its address to a tutor or referent who has only a name, if just one in the file or the organization bears it. */
export async function findMissingAddresses({ db, orgId }: OrgScope, lines: RosterLine[]): Promise<void> {
  const mentions = lines.flatMap(({ person, supervisors }) =>
    person ? [person, ...supervisors] : supervisors,
  );
  const unaddressed = mentions.filter(({ email }) => !email);
  if (unaddressed.length === 0) return;
  const accounts = await db
    .selectFrom('users')
    .select(['email', 'displayName as name', 'role'])
    .where('orgId', '=', orgId)
    .where('role', 'in', ['tutor', 'referent'])
    .where('status', '!=', 'disabled')
    .execute();

  const keyOf = ({ role, name }: Omit<Mention, 'line'>): string => `${role} ${nameKey(name)}`;
  const addresses = new Map<string, Set<string>>();
  for (const known of [...accounts, ...mentions].filter(
    ({ email, role }) => email && role !== 'apprentice',
  )) {
    const key = keyOf(known);
    addresses.set(key, (addresses.get(key) ?? new Set<string>()).add(known.email));
  }
  for (const mention of unaddressed) {
    const [only = '', namesake] = addresses.get(keyOf(mention)) ?? [];
    if (!namesake) mention.email = only;
  }
}

const differ = (one: string, other: string, keyOf: (text: string) => string): boolean =>
  Boolean(one && other) && one !== other && keyOf(one) !== keyOf(other);

/** Makes one person of all the mentions of an address. A person's own line counts before their mentions on others. */
export function gatherPeople(lines: RosterLine[], problems: ImportProblem[]): ListedPerson[] {
  const people = new Map<string, ListedPerson>();
  const report = (...problem: Parameters<typeof importProblem>): undefined =>
    void problems.push(importProblem(...problem));

  function add({ line, email, name, role }: Mention): ListedPerson | undefined {
    const blank = { cohort: '', cohortId: null, company: '', tutors: [], referents: [], keepPairings: false };
    const known = people.get(email) ?? { line, email, displayName: name, role, ...blank };
    if (known.role !== role) return report('two_roles', line, { email, other: known.line });
    if (differ(known.displayName, name, nameKey)) {
      report('other_spelling', line, { value: name, name: known.displayName, other: known.line });
    }
    known.displayName ||= name;
    people.set(email, known);
    return known;
  }

  function addOwner(person: NonNullable<RosterLine['person']>): ListedPerson | undefined {
    const { line, email, name, role, cohort, company, language } = person;
    const known = people.get(email);
    if (known?.role === role) {
      const other = known.line;
      if (differ(known.displayName, name, nameKey)) {
        return report('two_names', line, { email, other, name: known.displayName });
      }
      if (differ(known.cohort, cohort, foldText)) return report('two_cohorts', line, { email, other });
      if (differ(known.company, company, foldText)) {
        report('other_spelling', line, { value: company, name: known.company, other });
      }
      report('repeated', line, { value: email, other });
    }
    const owner = add(person);
    if (!owner) return undefined;
    owner.cohort ||= cohort;
    owner.company ||= company;
    owner.language ??= language;
    return owner;
  }

  const owners = lines.map(({ person }) => person && addOwner(person));
  lines.forEach(({ person, supervisors, incomplete }, index) => {
    const owner = owners[index];
    if (person && !owner) return;
    const added = supervisors.flatMap(
      (mention) =>
        (mention.email ? add(mention) : report('unpaired_name', mention.line, { value: mention.name })) ?? [],
    );
    if (!owner) return;
    for (const { role, email } of added) {
      const paired = role === 'tutor' ? owner.tutors : owner.referents;
      if (!paired.includes(email)) paired.push(email);
    }
    owner.keepPairings ||= incomplete || added.length < supervisors.length;
  });
  return [...people.values()].sort((one, other) => one.line - other.line);
}
