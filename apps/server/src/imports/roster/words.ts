import type { Language, Role, RosterField } from '@tenon/domain';
import { anyWord, parseHeader, wordsOf } from '../table/cells';

const tutor = 'tutors?|tuteurs?|tutrices?';

const roleWords = {
  // First, as the center's "tuteur pédagogique" is not the company's tutor.
  referent: anyWord(
    `(${tutor}) (pedagogique|ecole|academique|universitaire|enseignant|cfa)|(academic|school|college) tutor`,
    '(training )?referente?s?( pedagogique| (de )?formation| cfa)?|format(eur|rice)s?|enseignante?s?',
    'prof(esseur)?( principal)?|trainers?|(editing ?)?teachers?|instructors?|assessors?|coach',
  ),
  tutor: anyWord(
    `(company |workplace |employer )?(${tutor}|mentors?|supervisors?)( (en |d |de l )?entreprise)?`,
    'maitre(sse)?s? (d |de )?(apprentissage|stage|app)|line manager|ma',
  ),
  apprentice: anyWord(
    'apprentices?|learners?|students?|trainees?',
    '(apprenti|apprenant|alternant|etudiant)e?s?|eleves?|stagiaires?|jeunes?',
  ),
};
const genderEndings = 'e|s|t?rice|se';

const headerWords = {
  foreign: anyWord(
    `(${tutor}|representants?) lega(le?|ux)|responsables?|resp|rl|parents?|pere|mere|urgence|handicap`,
    'guardians?|father|mother|emergency|spouse|assistant|mail( \\d)? display',
  ),
  ...roleWords,
  email: anyWord('(e ?)?mails?|courriels?|mel|electronique|messagerie'),
  login: anyWord('user ?name|nom d utilisateur'),
  name: anyWord(
    '(full|display) ?name|noms? (et )?prenoms?|prenoms? (et )?noms?|nom (complet|affiche)|identite',
    'first (name )?(and )?last name',
  ),
  firstName: anyWord('(first|given|fore) ?names?|first|prenoms?'),
  lastName: anyWord('(last|family|sur) ?name|last|nom (de famille|d usage|usage|usuel)'),
  birthName: anyWord('nom (de naissance|patronymique)|birth name'),
  anyName: anyWord('names?|noms?|libelle'),
  cohort: anyWord('cohorte?s?|promo(tion)?s?'),
  group: anyWord('class(es?)?|groupe?s?|division|intake|session|formation|program(me)?'),
  company: anyWord('company|employer|entreprise|employeur|societe|raison sociale|organi[sz]ation|workplace'),
  role: anyWord('roles?'),
  language: anyWord('lang|language|langue|locale'),
  address: anyWord('address|adresse|contact'),
  filler: anyWord(
    `\\d+|${genderEndings}|de|du|des|d|l|la|le|of|the|your|votre|value|user|utilisateur`,
    'primary|principale?|work|pro|professionnel(le)?|perso|personal|personnel(le)?|accueil|host',
    'required|obligatoire|optional|facultatif',
  ),
};

export type Seat = 'self' | 'tutor' | 'referent';
export type PersonPart = 'email' | 'name' | 'firstName' | 'lastName';

export const personFields: Record<Seat, Record<PersonPart, RosterField>> = {
  self: { email: 'email', name: 'name', firstName: 'firstName', lastName: 'lastName' },
  tutor: { email: 'tutorEmail', name: 'tutorName', firstName: 'tutorFirstName', lastName: 'tutorLastName' },
  referent: {
    email: 'referentEmail',
    name: 'referentName',
    firstName: 'referentFirstName',
    lastName: 'referentLastName',
  },
};

/** 2 for "Tutor 2 e-mail". */
export function personNumber(header = ''): number {
  return Number(/\d{1,2}/.exec(header)?.[0] ?? 1);
}

export interface Meaning {
  /** Null for someone who is not to be invited, such as a guardian or the company itself. */
  field: RosterField | null;
  seat: Seat;
  /**
   * 2 leaves no doubt. At 1, "Name" may be all of it or a half, and "Group" gives way to "Cohort".
   * At 0 the values decide: "Tutor" may be a name or an address, and "Address" a postal one.
   */
  sureness: 0 | 1 | 2;
}

/** Every word must be known: "Middle name" and "Tutor's phone" are not names. */
export function meaningOf(header: string): Meaning | undefined {
  const { has, unknown } = parseHeader(header, headerWords);
  const part = (['email', 'name', 'firstName', 'lastName'] as const).find((kind) => has.has(kind));
  const seat = (['referent', 'tutor'] as const).find((kind) => has.has(kind)) ?? 'self';
  const means = (field: Meaning['field'], sureness: Meaning['sureness']): Meaning => ({
    field,
    seat,
    sureness,
  });
  if (has.has('foreign')) return part || has.has('anyName') ? means(null, 2) : undefined;
  if (unknown || has.has('login')) return undefined;

  const fact = (['cohort', 'group', 'company', 'role', 'language'] as const).find((kind) => has.has(kind));
  if (fact && (seat === 'self' || !part)) {
    if (part) return means(null, 1);
    if (seat !== 'self' || has.has('address')) return undefined;
    return fact === 'group' ? means('cohort', 1) : means(fact, 2);
  }
  const { email, name, lastName } = personFields[seat];
  if (part) return means(personFields[seat][part], 2);
  if (has.has('anyName')) return means(name, 1);
  if (has.has('birthName')) return means(lastName, 0);
  if (has.has('address')) return means(email, 0);
  return has.has('apprentice') || seat !== 'self' ? means(name, 0) : undefined;
}

const roleValueWords = {
  ...roleWords,
  admin: anyWord('admins?|administrat(or|eur|rice)s?'),
  filler: anyWord(genderEndings),
};

export function roleOf(text: string): Role | undefined {
  const { has, unknown } = parseHeader(text, roleValueWords);
  const named = [...has].filter((kind) => kind !== 'filler');
  return !unknown && named.length === 1 ? named[0] : undefined;
}

export function languageOf(text: string): Language | undefined {
  const words = wordsOf(text);
  if (/^(en|eng|english|anglais)\b/.test(words)) return 'en';
  return /^(fr|fra|french|francais)\b/.test(words) ? 'fr' : undefined;
}
