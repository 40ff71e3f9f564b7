/** Drops U+0000 and mends half emojis, both of which PostgreSQL refuses to store. */
export function storableText(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

const lettersWithoutAccentForm: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** The form in which names are searched and sorted: no case, accents or stray spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđı’]/g, (letter) => lettersWithoutAccentForm[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when every word of the search is somewhere in the text, in any order. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = foldText(text);
  return foldText(search)
    .split(' ')
    .every((word) => folded.includes(word));
}

/** French puts a space before some marks, where a line must not break. */
export function withPunctuationBound(text: string): string {
  return text.replace(/ (?=[?!:;»])/g, '\u00a0');
}

export function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  return [words[0], words.slice(1).at(-1)]
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
