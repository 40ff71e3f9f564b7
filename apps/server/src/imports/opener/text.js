import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// With every look-alike code page allowed, a short French list is now and then taken for Czech.
const includeEncodings = [
  ...['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['windows-1252', 'mac-roman', 'windows-1251', 'cp932', 'cp949', 'gb18030'],
];

/**
 * @param {import('./openFile').OpenRequest} request
 * @returns {Promise<import('./openFile').OpenReply>}
 */
export async function openText({ content, encoding, maxBytes }) {
  const name = encoding ?? chardet.detect(content, { includeEncodings, maxBytes }).encoding;
  return name ? { text: iconv.decode(content, name) } : { failure: 'format' };
}
