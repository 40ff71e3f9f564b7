import { limits } from '@tenon/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { Refusal } from '../../http/refusal';
import { refuseFile } from './refusals';
import { mostLines, mostLinesWithEmptyOnes, type Sheet } from './sheet';

/**
 * The library gives an empty cell for a formula that failed or was never worked out.
 * As text, such a cell can be reported with its line.
 */
function showFormulaErrors(xml: string): string {
  const withoutResult = /<c [^<>]*?\b(r="\w+")[^<>]*><f\b[^<>]*>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
  return xml
    .replace(withoutResult, (cell, place) =>
      cell.includes('t="str"') ? cell : `<c ${place} t="e"><v>#N/A</v></c>`,
    )
    .replace(/(<c [^<>]*)\bt="e"/g, '$1t="str"');
}

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** The library fills each sheet out to its last row and column, so one stray cell could cost gigabytes. */
function refuseVastSheets(parts: Iterable<string>): void {
  let cells = 0;
  for (const xml of parts) {
    let [rows, columns] = [0, 0];
    for (const [, letters = '', row] of xml.matchAll(
      /[<:]c [^<>]{0,200}?\br="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g,
    )) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
      // As in a CSV file, an empty cell counts for a byte.
      const failure =
        rows > mostLinesWithEmptyOnes ? 'rows' : cells + rows * columns > limits.importBytes && 'size';
      if (failure) throw refuseFile(failure, `A sheet reaches as far as cell ${letters}${row}. `);
    }
    cells += rows * columns;
  }
}

/** Repeats a cell that is merged over several rows on each of them, as the eye reads it. */
function fillMergedCells(rows: unknown[][], xml: string): void {
  for (const [, letters = '', top, bottom] of xml.matchAll(/mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g)) {
    const column = columnNumber(letters) - 1;
    const [first, ...below] = rows.slice(Number(top) - 1, Number(bottom));
    for (const row of below) if (row.some((cell) => cell !== null)) row[column] ??= first?.[column];
  }
}

/** The XML of each sheet, in the workbook's order. */
function sheetParts(parts: Map<string, string>): string[] {
  const relations = parts.get('xl/_rels/workbook.xml.rels')?.split('<') ?? [];
  const sheets = parts.get('xl/workbook.xml')?.matchAll(/<(?:\w+:)?sheet [^<>]*:id="([^"]*)"/g) ?? [];
  return [...sheets].map(([, id]) => {
    const target = relations.find((tag) => tag.includes(`Id="${id}"`))?.match(/Target="(?:\/xl\/)?([^"]*)"/);
    return parts.get(`xl/${target?.[1]}`) ?? '';
  });
}

function textOf(cell: unknown): string {
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? '');
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  let unpacked = 0;
  const files = unzipSync(content, {
    filter: ({ name, size, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (unpacked += Math.max(size, originalSize)) <= limits.importBytes,
  });
  if (unpacked > limits.importBytes) throw refuseFile('size');

  const parts = new Map(
    Object.entries(files).map(([name, xml]) => [name, showFormulaErrors(strFromU8(xml))]),
  );
  refuseVastSheets(parts.values());
  const entries = Object.fromEntries([...parts].map(([name, xml]) => [name, strToU8(xml)]));
  const xmlOfSheets = sheetParts(parts);
  const sheets = (await readExcelFile(zipSync(entries, { level: 0 }))).map(({ sheet, data }, index) => {
    fillMergedCells(data, xmlOfSheets[index] ?? '');
    const lines = data.flatMap((row, at) => {
      const filled = row.slice(0, row.findLastIndex((cell) => cell !== null) + 1);
      return filled.length > 0 ? [{ number: at + 1, cells: Array.from(filled, textOf) }] : [];
    });
    return { name: sheet, lines };
  });
  if (sheets.some(({ lines }) => lines.length > mostLines)) throw refuseFile('rows');
  return sheets;
}

export function isWorkbook(content: Buffer): boolean {
  return content.toString('latin1', 0, 4) === 'PK\x03\x04';
}

export function parseWorkbook(content: Buffer): Promise<Sheet[]> {
  return readSheets(content).catch((error: unknown) => {
    throw error instanceof Refusal ? error : refuseFile('format');
  });
}
