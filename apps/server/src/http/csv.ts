import { foldText, type Language } from '@tenon/domain';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

/** Give a day as `YYYY-MM-DD`, which Excel reads as a date in every language. */
export type CsvCell = string | number | null;

export interface CsvFile {
  /** Any text, such as a cohort's name. It is made safe and given its extension. */
  name: string;
  /** The reader's. Excel splits on the list separator of its own language, and on no other. */
  language: Language;
  /** The header first. */
  rows: CsvCell[][];
}

const separators: Record<Language, string> = { en: ',', fr: ';' };

/** Without it, Excel takes UTF-8 for Windows-1252. */
const byteOrderMark = '\uFEFF';

/** Papa's own pattern lets through text of several lines, leading spaces and full-width signs. */
const formulaStart = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

function fileNameOf(name: string): string {
  const words = foldText(name).match(/[a-z0-9]+/g) ?? ['export'];
  return `${words.join('-').slice(0, 100)}.csv`;
}

/** Answers with a download that opens properly in Excel, and in which no text is read as a formula. */
export function sendCsv(reply: FastifyReply, { name, language, rows }: CsvFile): FastifyReply {
  const text = Papa.unparse(rows, { delimiter: separators[language], escapeFormulae: formulaStart });
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileNameOf(name)}"`)
    .send(`${byteOrderMark}${text}\r\n`);
}
