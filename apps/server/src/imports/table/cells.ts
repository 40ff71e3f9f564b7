import { stripVTControlCharacters } from 'node:util';
import { foldText, storableText } from '@tenon/domain';
import type { Column } from './sheet';

/** Excel's own limit. A longer cell is reported, and not looked at any further. */
export const longestCell = 32_767;

/** A cell's text without what tools leave in it. Line breaks stay, as they may separate the items of a list. */
export function cleanCell(cell: string): string {
  return storableText(stripVTControlCharacters(cell.slice(0, longestCell)))
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|(?!\s)\p{Cc}/gu, '')
    .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .trim()
    .replace(/^="([^"]*)"$|^' ?(?=[=+\-@＝＋－＠])/, '$1'); // The two ways to keep text from being read as a formula.
}

export function oneLine(text: string): string {
  return text.replaceAll('\n', ' ');
}

const longestName = 200;

/** A column name or a keyword as bare words: `E-mail_Tuteur2 *` gives `e mail tuteur 2`. */
export function wordsOf(text: string): string {
  const spaced = text.slice(0, longestName).replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2');
  return (foldText(spaced).match(/\p{L}+|\d+/gu) ?? []).join(' ');
}

/** Matches any of these words or phrases, whole. Each is a pattern, and the first that fits wins. */
export function anyWord(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'g');
}

/** Takes the known words out of a column name, in the dictionary's order: which kinds it had, and what is left. */
export function parseHeader<Kind extends string>(
  header: string,
  dictionary: Record<Kind, RegExp>,
): { has: Set<Kind>; unknown: string } {
  const has = new Set<Kind>();
  let rest = wordsOf(header);
  for (const kind of Object.keys(dictionary) as Kind[]) {
    const without = rest.replace(dictionary[kind], '');
    if (without !== rest) has.add(kind);
    rest = without;
  }
  return { has, unknown: rest.trim() };
}

export function mostly({ values }: Column, test: (value: string) => unknown): boolean {
  return values.filter(test).length > values.length / 2;
}

/** A column's name for a message: its header, or else its letter in a spreadsheet. */
export function columnName(header: string, index: number): string {
  if (header) return header;
  return (
    (index >= 26 ? columnName('', Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26))
  );
}

/** The first of the items that score highest. */
export function bestOf<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}
