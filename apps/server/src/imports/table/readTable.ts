import {
  importProblem,
  isRepeatableField,
  limits,
  type ImportedTable,
  type ImportField,
  type ImportProblem,
  type TableChoices,
} from '@tenon/domain';
import { Refusal } from '../../http/refusal';
import { bestOf, cleanCell, oneLine, wordsOf } from './cells';
import { parseCsv } from './csv';
import { findHeader } from './header';
import { refuseFile } from './refusals';
import type { Column, Line, Mapping, Vocabulary } from './sheet';
import { isWorkbook, parseWorkbook } from './workbook';

export interface Table<Field> extends Mapping<Field> {
  headers: string[];
  /** The lines below the header. */
  lines: Line[];
  /** The text that stands alone above the header, if any. */
  title: string;
  description: ImportedTable;
}

const valuesSampled = 50;

function columnsOf(headers: string[], lines: Line[]): Column[] {
  const columns = headers.map((header): Column => ({ header, values: [] }));
  for (const { cells } of lines) {
    cells.forEach((cell, index) => {
      const { values } = (columns[index] ??= { header: '', values: [] });
      if (values.length < valuesSampled && cell.trim()) values.push(oneLine(cleanCell(cell)));
    });
  }
  return columns;
}

function examplesOf({ header, values }: Column): string[] {
  if (/pass ?word|mot de passe/.test(wordsOf(header))) return [];
  return [...new Set(values)].slice(0, 3).map((value) => value.slice(0, limits.nameLength));
}

function chosenMapping<Field extends ImportField>(
  chosen: (Field | null)[],
  columns: Column[],
): Mapping<Field> {
  const fields = columns.map((_, index) => chosen[index] ?? null);
  const twice = fields.find(
    (field, index) => field && !isRepeatableField(field) && fields.indexOf(field) < index,
  );
  if (twice) throw new Refusal('invalid_request', `mapping: only one column can hold ${twice}.`);
  return { fields, problems: [] };
}

/** Sorting a sheet can leave its header in the middle. A detail such as "Exported by:" stands apart from the table. */
function peopleAbove(above: Line[], headerLine: number, fields: (ImportField | null)[]): ImportProblem[] {
  return above
    .filter(({ number }, index) => headerLine - number === above.length - index)
    .filter(({ cells }) => cells[fields.indexOf('email')]?.includes('@') && !cells[0]?.trim().endsWith(':'))
    .map(({ number }) => importProblem('above_header', number, { other: headerLine }));
}

/** Finds the table in a CSV or XLSX file: its sheet, its header and what its columns hold. The admin's choices win. */
export async function readTable<Field extends ImportField>(
  content: Buffer,
  choices: TableChoices<Field>,
  vocabulary: Vocabulary<Field>,
): Promise<Table<Field>> {
  const sheets = isWorkbook(content)
    ? await parseWorkbook(content)
    : [parseCsv(content, vocabulary.rate, choices.encoding)];
  const candidates = sheets.map((sheet) => {
    if (sheet.lines.some(({ cells }) => cells.length > limits.importColumns)) throw refuseFile('columns');
    const header = findHeader(sheet, vocabulary, choices.headerLine);
    const lines = sheet.lines.filter(({ number, problem }) => number > header.line || problem);
    // A header with nothing under it gives way to any real list.
    const score = lines.length > 0 ? header.rating : Math.min(header.rating, vocabulary.convincing - 0.5);
    return { sheet, header, lines, score };
  });
  const chosen = choices.sheet
    ? candidates.find(({ sheet }) => sheet.name === choices.sheet)
    : bestOf(candidates, ({ score, sheet }) => (sheet.lines.length > 0 ? score : -1));
  if (!chosen) throw new Refusal('invalid_request', 'sheet: the file has no such sheet.');
  const { sheet, header, lines } = chosen;
  if (lines.length > limits.importRows) throw refuseFile('rows');

  const columns = columnsOf(header.names, lines);
  const { fields, problems } = choices.mapping
    ? chosenMapping(choices.mapping, columns)
    : vocabulary.map(columns);
  const notes: ImportProblem[] = candidates
    .filter((other) => other !== chosen && other.score >= vocabulary.convincing)
    .map((other) => importProblem('other_sheet', undefined, { value: other.sheet.name }));
  if (sheet.doubt) notes.push(sheet.doubt);
  if (!lines[0]) notes.push(importProblem('no_rows'));
  else if (header.line === 0 && choices.headerLine === undefined && fields.some(Boolean)) {
    notes.push(importProblem('no_header', lines[0].number));
  }

  const above = sheet.lines.filter(({ number }) => number < header.line);
  notes.push(...peopleAbove(above, header.line, fields));

  const [title = '', beside] = above[0]?.cells.filter(Boolean) ?? [];
  return {
    fields,
    problems: [...notes, ...problems],
    headers: header.names,
    lines,
    title: beside ? '' : oneLine(cleanCell(title)),
    description: {
      sheets: sheets.map(({ name }) => name).filter(Boolean),
      sheet: sheet.name,
      headerLine: header.line,
      columns: columns.map((column, index) => ({
        header: column.header,
        field: fields[index] ?? null,
        examples: examplesOf(column),
      })),
    },
  };
}
