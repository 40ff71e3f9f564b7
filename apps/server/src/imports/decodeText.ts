import { limits } from '@tenon/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// With every look-alike code page allowed, a short French list is now and then taken for Czech.
const includeEncodings = [
  ...['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['windows-1252', 'mac-roman', 'windows-1251', 'cp932', 'cp949', 'gb18030'],
];

/** The text of an imported file, or null if it is not text. */
export function decodeText(content: Buffer, chosenEncoding?: string): string | null {
  const encoding =
    chosenEncoding ?? chardet.detect(content, { includeEncodings, maxBytes: limits.importBytes }).encoding;
  return encoding && iconv.decode(content, encoding);
}
