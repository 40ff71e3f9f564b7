import { page, type Sheet } from './sheet';
import type { Piece } from './typesetter';

/** Skills and activities share one grid: a wide column beside room for a tick, then three narrow ones. */
export const columns = [
  { x: page.left + 17, width: 200 },
  { x: page.left + 229, width: 70 },
  { x: page.left + 305, width: 92 },
  { x: page.left + 405, width: 92 },
] as const;

const padding = 7;
const titlesHeight = 17;

export interface Table {
  /** Shown above the column titles, on every page that the table runs over. */
  banner?: Piece;
  titles: string[];
  rows: Piece[];
}

/** The least room in which a table may begin. */
export function openingHeight({ banner, rows }: Table): number {
  return (banner?.height ?? 0) + titlesHeight + (rows[0]?.height ?? 0) + 2 * padding;
}

function drawHead(sheet: Sheet, { banner, titles }: Table): void {
  banner?.draw(sheet.y);
  sheet.y += banner?.height ?? 0;
  titles.forEach((text, index) => sheet.write({ ...columns[index], text, style: 'label' }, sheet.y + 1));
  sheet.y += titlesHeight;
}

export function drawTable(sheet: Sheet, table: Table): void {
  sheet.makeRoom(openingHeight(table));
  drawHead(sheet, table);
  for (const row of table.rows) {
    if (sheet.makeRoom(row.height + 2 * padding)) drawHead(sheet, table);
    sheet.rule(sheet.y);
    row.draw(sheet.y + padding + 1);
    sheet.y += row.height + 2 * padding;
  }
}
