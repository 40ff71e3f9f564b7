import { limits } from '@tenon/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// With every look-alike code page allowed, a short French list is now and then taken for Czech.
const includeEncodings = [
  ...['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['windows-1252', 'mac-roman', 'windows-1251', 'cp932', 'cp949', 'gb18030'],
];

export interface DecodedText {
  text: string;
  /**
   * Outside Unicode, the detector is as sure of its wrong readings as of its right ones. So the admin is always
   * shown the encoding's name, and a few words that depend on it.
   */
  guess?: { name: string; value: string };
}

function wordsBeyondAscii(text: string): string {
  const words = new Set<string>();
  for (const [word] of text.matchAll(/[a-zA-Z]{0,20}\P{ASCII}[a-zA-Z\P{ASCII}]{0,20}/gu)) {
    if (words.add(word).size === 4) break;
  }
  return [...words].join(', ');
}

/** The text of an imported file, or null if it is not text. */
export function decodeText(content: Buffer, chosenEncoding?: string): DecodedText | null {
  const name =
    chosenEncoding ?? chardet.detect(content, { includeEncodings, maxBytes: limits.importBytes }).encoding;
  if (!name) return null;
  const text = iconv.decode(content, name);
  const value = chosenEncoding || /^utf/i.test(name) ? '' : wordsBeyondAscii(text);
  return { text, guess: value ? { name, value } : undefined };
}
