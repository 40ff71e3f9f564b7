import { foldText } from '@tenon/domain';
import { dictionary } from '@zxcvbn-ts/language-common';

/** What comes first to the minds of this product's users, and is missing from a mostly English list. */
const localWords = [
  'tenon',
  'apprentice',
  'apprenticeship',
  'apprenti',
  'apprentie',
  'apprentissage',
  'alternance',
  'bienvenue',
  'entreprise',
  'formation',
  'livret',
  'referent',
  'tuteur',
  'tutrice',
];
const commonWords = new Set([...dictionary['passwords-common'], ...localWords]);

const runs = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
  'azertyuiopqsdfghjklmwxcvbn',
].flatMap((run) => [run, [...run].reverse().join('')]);

/** A listed password, bare or with a year or the like after it; a run or repeat of keys; or one's own address. */
export function isCommonPassword(password: string, email: string): boolean {
  const plain = foldText(password).replaceAll(' ', '');
  const stem = plain.replace(/[^\p{L}]{1,5}$/u, '');
  const [, repeated] = /^(.+?)\1+$/u.exec(plain) ?? [];
  return (
    [plain, stem].some((text) => commonWords.has(text) || text === email || text === email.split('@')[0]) ||
    runs.some((run) => run.includes(plain)) ||
    (repeated !== undefined && (repeated.length <= 4 || commonWords.has(repeated)))
  );
}
