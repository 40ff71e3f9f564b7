import { importProblem, isRepeatableField, type ImportProblem, type RosterField } from '@tenon/domain';
import { bestOf, columnName, mostly, wordsOf } from '../table/cells';
import type { Column, Mapping, Vocabulary } from '../table/sheet';
import { meaningOf, personFields, personNumber, roleOf, type Meaning } from './words';

/** Its `field` is undefined while nothing is known of it, and null once it is left out. */
type Guess = Column & Partial<Meaning> & { name: string };

const holdsAddresses = (column: Column): boolean => mostly(column, (value) => value.includes('@'));

function rate(cells: string[]): number {
  if (cells.some((cell) => /\w@\w/.test(cell))) return 0;
  const meanings = cells.flatMap((cell) => meaningOf(cell) ?? []).filter(({ field }) => field);
  const hasAddress = meanings.some(
    ({ field, seat, sureness }) => sureness && field === personFields[seat].email,
  );
  return new Set(meanings.map(({ field }) => field)).size + (hasAddress ? 10 : 0);
}

/** In "Name, E-mail, Tutor, E-mail", the second "E-mail" is the tutor's. */
function seatRepeatedNames(guesses: Guess[]): void {
  guesses.forEach((guess, index) => {
    const seat = guesses[index - 1]?.seat ?? 'self';
    const isRepeat =
      guess.seat === 'self' && guesses.findIndex(({ header }) => header === guess.header) < index;
    if (isRepeat && seat !== 'self') Object.assign(guess, meaningOf(`${seat} ${guess.header}`));
  });
}

/** "Nom" beside "Prénom" is the last name, and a "Tutor" column of addresses holds the tutor's address. */
function settleDoubts(guesses: Guess[]): void {
  for (const guess of [1, 0].flatMap((level) => guesses.filter(({ sureness }) => sureness === level))) {
    const { email, name, firstName, lastName } = personFields[guess.seat!];
    const siblings = guesses.filter(({ header }) => personNumber(header) === personNumber(guess.header));
    const surely = (wanted: RosterField, least: number): boolean =>
      siblings.some(({ field, sureness = 0 }) => field === wanted && sureness >= least);
    const [hasFirst, hasLast] = [firstName, lastName].map((half) => surely(half, guess.sureness! + 1));
    if (guess.field === email && !holdsAddresses(guess)) guess.field = null;
    if (guess.field !== name) continue;
    if (holdsAddresses(guess)) guess.field = email;
    else if (hasFirst !== hasLast) guess.field = hasFirst ? lastName : firstName;
    else if (guess.sureness === 0 && (hasFirst || surely(name, 1))) guess.field = null;
  }
}

function keepOneColumnEach(guesses: Guess[]): ImportProblem[] {
  return guesses.flatMap((guess) => {
    if (!guess.field || isRepeatableField(guess.field)) return [];
    const rivals = guesses.filter(({ field }) => field === guess.field);
    const kept = bestOf(rivals, ({ values, sureness = 0 }) => (values[0] ? 3 : 0) + sureness)!;
    if (kept === guess) return [];
    Object.assign(guess, { field: null, sureness: 2 });
    return guess.values[0]
      ? [importProblem('second_column', undefined, { column: guess.name, value: kept.name })]
      : [];
  });
}

/** Not any column of role words: a job title such as "Administrator" must not make an administrator. */
function holdsRoles(guess: Guess): boolean {
  const isNamedSo = /^$|\b(type|statut|status|profile?|qualite|fonction|categor(y|ie))\b/.test(
    wordsOf(guess.header),
  );
  return mostly(guess, roleOf) && (isNamedSo || guess.values.some((value) => roleOf(value) === 'apprentice'));
}

/** Columns with no known name may still be told by what they hold. */
function guessFromValues(guesses: Guess[]): ImportProblem[] {
  const lacks = (field: RosterField): boolean => guesses.every((guess) => guess.field !== field);
  const unknown = (): Guess[] => guesses.filter(({ field, values }) => field === undefined && values[0]);
  const problems: ImportProblem[] = [];

  const roles = lacks('role') && unknown().find(holdsRoles);
  if (roles) roles.field = 'role';

  const [addresses, rival] = unknown().filter(holdsAddresses);
  if (addresses && !rival && lacks('email')) {
    addresses.field = 'email';
    problems.push(importProblem('guessed_column', undefined, { column: addresses.name }));
    const [last, another] = unknown();
    if (last && !another && guesses.every(({ header }) => !header)) last.field = 'name';
  }

  const unread = guesses.filter((guess) => !guess.field && guess.sureness !== 2 && holdsAddresses(guess));
  return [
    ...problems,
    ...unread.map(({ name }) => importProblem('unread_addresses', undefined, { column: name })),
  ];
}

function map(columns: Column[]): Mapping<RosterField> {
  const guesses = columns.map((column, index): Guess => ({
    ...column,
    name: columnName(column.header, index),
    ...meaningOf(column.header),
  }));
  seatRepeatedNames(guesses);
  settleDoubts(guesses);
  const problems = [...keepOneColumnEach(guesses), ...guessFromValues(guesses)];
  return { fields: guesses.map(({ field }) => field ?? null), problems };
}

export const rosterVocabulary: Vocabulary<RosterField> = {
  knows: (header) => meaningOf(header) !== undefined,
  rate,
  convincing: 12,
  map,
};
