import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { serveOneFile, type OpenReply, type OpenRequest } from './protocol';

// With every look-alike code page allowed, a short French list is now and then taken for Czech.
const includeEncodings = [
  ...['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['windows-1252', 'mac-roman', 'windows-1251', 'cp932', 'cp949', 'gb18030'],
];

async function openText({ content, encoding, maxBytes }: OpenRequest): Promise<OpenReply> {
  const name = encoding ?? chardet.detect(content, { includeEncodings, maxBytes }).encoding;
  return name ? { text: iconv.decode(content, name) } : { failure: 'format' };
}

serveOneFile(openText);
