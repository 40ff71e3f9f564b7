import {
  emailSchema,
  importProblem,
  limits,
  type Language,
  type Role,
  type RosterField,
} from '@tenon/domain';
import { eachLine, type Entry } from '../table/eachLine';
import type { Table } from '../table/readTable';
import { contactsIn, slotsOf, type Contact } from './contacts';
import { languageOf, roleOf } from './words';

/** One appearance of a person in the file. The name may be empty, and for a tutor or referent the address. */
export interface Mention {
  line: number;
  email: string;
  name: string;
  role: Role;
}

export interface RosterLine {
  /** Whose line it is. A list of tutors or referents alone has nobody here. */
  person?: Mention & { language?: Language; cohort: string; company: string };
  supervisors: Mention[];
  /** One of its tutors or referents was left out. */
  incomplete: boolean;
}

type RosterEntry = Entry<RosterField>;

function fits({ report }: RosterEntry, ...texts: string[]): boolean {
  const value = texts.find((text) => text.length > limits.nameLength);
  if (value) report('too_long', { value, limit: limits.nameLength });
  return !value;
}

function mentionOf(entry: RosterEntry, { name, address }: Contact, role: Role): Mention | undefined {
  const email = address && emailSchema.safeParse(address).data;
  if (email === undefined) return entry.report('invalid_email', { value: address });
  return fits(entry, name) ? { line: entry.line, email, name, role } : undefined;
}

function personOf(entry: RosterEntry, contacts: Contact[], defaultRole: Role): RosterLine['person'] {
  const { get, report } = entry;
  const [contact, second] = contacts;
  if (second) return report('several_emails', { value: get('email') || get('name') });
  if (!contact?.address) return report('missing_email', { value: contact?.name ?? entry.texts()[0] ?? '' });
  const role = get('role') ? roleOf(get('role')) : defaultRole;
  if (!role) return report('unknown_role', { value: get('role') });
  const [cohort, company] = role === 'apprentice' ? [get('cohort'), get('company')] : ['', ''];
  const mention = mentionOf(entry, contact, role);
  if (!mention || !fits(entry, cohort, company)) return undefined;

  const language = get('language') ? languageOf(get('language')) : undefined;
  if (get('language') && !language) report('unknown_language', { value: get('language') });
  return { ...mention, language, cohort, company };
}

/** What each line says, taken alone. */
export function readRosterLines(table: Table<RosterField>, defaultRole: Role): RosterLine[] {
  const { fields, headers, problems } = table;
  const [own] = slotsOf('self', fields, headers);
  const seats = (['tutor', 'referent'] as const).flatMap((role) =>
    slotsOf(role, fields, headers).map((slot) => ({ role, slot })),
  );
  if (own ? own.email === undefined : seats.every(({ slot }) => slot.email === undefined)) {
    if (table.lines.length > 0) problems.push(importProblem('no_email_column'));
    return [];
  }

  const lines: RosterLine[] = [];
  eachLine(table, (entry) => {
    const person = own && personOf(entry, contactsIn(entry.cells, own, 'self'), defaultRole);
    if (own && !person) return;
    if (person && fields.includes('role') && !entry.get('role'))
      entry.report('blank_role', { email: person.email });

    let named = seats.flatMap(({ role, slot }) =>
      contactsIn(entry.cells, slot, role).map((contact) => ({ role, contact })),
    );
    if (named.length > 2 * limits.supervisorsPerRole) {
      return entry.report('too_many_supervisors', { limit: limits.supervisorsPerRole });
    }
    if (person && person.role !== 'apprentice' && named.length > 0) {
      entry.report('not_an_apprentice', { email: person.email });
      named = [];
    }
    const supervisors = named.flatMap(({ role, contact }) => mentionOf(entry, contact, role) ?? []);
    lines.push({ person, supervisors, incomplete: supervisors.length < named.length });
  });
  return lines;
}
