import { importProblem, type ImportField, type ImportProblem, type ImportProblemCode } from '@tenon/domain';
import { cleanCell, columnName, longestCell, oneLine } from './cells';
import type { Table } from './readTable';
import type { Line } from './sheet';

/** A line that can be trusted. */
export interface Entry<Field> {
  line: number;
  /** By column, cleaned. Those that are not read are empty. */
  cells: string[];
  /** The texts of all its columns, read or not. */
  texts(): string[];
  get(field: Field): string;
  report(code: ImportProblemCode, values?: ImportProblem['values']): undefined;
}

const spreadsheetError =
  /^#(N\/A|(REF|VALUE|VALEUR|DIV\/0|NUM|NOMBRE|NULL?|SPILL|CALC|ERROR) ?!|(NAME|NOM) ?\?)$/;
const formula = /^=([A-Z.]+\(|\$?[A-Z]{1,3}\$?\d+\b)/;

function flawOf(
  line: Line,
  cells: string[],
  { headers, fields }: Table<ImportField>,
): ImportProblem | undefined {
  const extra = headers.length > 0 && line.cells.slice(headers.length).find((cell) => cell.trim());
  if (extra) return importProblem('extra_cells', line.number, { value: extra.trim() });
  for (const [index, value] of cells.entries()) {
    if (!fields[index]) continue;
    const written = line.cells[index] ?? '';
    if (written.length > longestCell)
      return importProblem('too_long', line.number, { value, limit: longestCell });
    if (value.includes('\uFFFD')) return importProblem('garbled_text', line.number, { value });
    if (spreadsheetError.test(value) || formula.test(written)) {
      return importProblem('formula_error', line.number, {
        value,
        column: columnName(headers[index] ?? '', index),
      });
    }
  }
  return undefined;
}

/** Hands each sound line to `read`, and adds the others to the table's problems. */
export function eachLine<Field extends ImportField>(
  table: Table<Field>,
  read: (entry: Entry<Field>) => void,
): void {
  const { lines, fields, headers, problems } = table;
  const repeatsHeader = (cells: string[]): boolean =>
    cells.some(Boolean) && cells.every((cell, index) => !fields[index] || oneLine(cell) === headers[index]);

  lines.forEach((line) => {
    const cells = fields.map((field, index) => (field ? cleanCell(line.cells[index] ?? '') : ''));
    const flaw = line.problem ?? flawOf(line, cells, table);
    if (flaw) problems.push(flaw);
    if (flaw || repeatsHeader(cells)) return;
    read({
      line: line.number,
      cells,
      texts: () => line.cells.map((cell) => oneLine(cleanCell(cell))).filter(Boolean),
      get: (field) => oneLine(cells[fields.indexOf(field)] ?? ''),
      report: (code, values) => void problems.push(importProblem(code, line.number, values)),
    });
  });
}

/** Those of the whole file first, then by line. */
export function inLineOrder(problems: ImportProblem[]): ImportProblem[] {
  return problems.toSorted((one, other) => (one.line ?? 0) - (other.line ?? 0));
}
