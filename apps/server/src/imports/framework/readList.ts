import type { FrameworkField, FrameworkLine } from '@tenon/domain';
import { oneLine, wordsOf } from '../table/cells';
import { eachLine } from '../table/eachLine';
import type { Table } from '../table/readTable';
import { isBlockHeading } from './words';

export type ListedSkill = FrameworkLine & { line: number };

const bullet = /^(?:[•·▪●◦] ?|[-–*] )/;

/** A cell with a bulleted list holds one skill for each bullet. */
function skillsIn(cell: string): string[] {
  const items = cell.split(/\n(?=[•·▪●◦]|[-–*] )/);
  if (items.length === 1 || !bullet.test(cell)) return cell ? [oneLine(cell)] : [];
  return items.map((item) => oneLine(item.replace(bullet, '')).trim()).filter(Boolean);
}

/** Sorts by the number that ends each block's code, and keeps the file's order between series such as two diplomas. */
function inCodeOrder(rows: ListedSkill[], codes: Map<string, string>): ListedSkill[] {
  const series = new Map<string, number>();
  const ranks = new Map<string, [number, number]>();
  for (const [block, code] of codes) {
    const [, prefix = '', number] = /^(.{0,50}?)(\d{1,9})$/.exec(code) ?? [];
    if (!number) return rows;
    if (!series.has(prefix)) series.set(prefix, series.size);
    ranks.set(block, [series.get(prefix)!, Number(number)]);
  }
  return rows.toSorted((one, other) => {
    const [first, second] = [ranks.get(one.block)!, ranks.get(other.block)!];
    return first[0] - second[0] || first[1] - second[1];
  });
}

/** In a numbered list, "BC01" is a block, and so is "2" if there is a "2.1". */
function outlineHeadings({ lines, fields }: Table<FrameworkField>): (code: string) => boolean {
  const parentOf = (code = ''): string => wordsOf(code).split(' ').slice(0, -1).join(' ');
  const parents = new Set(lines.map(({ cells }) => parentOf(cells[fields.indexOf('id')])));
  return (code) =>
    code !== '' && (isBlockHeading(code) || parents.has(wordsOf(code))) && !isBlockHeading(parentOf(code));
}

/** Reads a list in which a block is named on its skills' lines, on the first of them, or on a line above them. */
export function readList(table: Table<FrameworkField>): ListedSkill[] {
  const { fields } = table;
  const blockField = (['block', 'blockCode'] as const).find((field) => fields.includes(field));
  const rows: ListedSkill[] = [];
  const codes = new Map<string, string>();
  const isOutlineHeading = outlineHeadings(table);
  let block = '';

  eachLine(table, ({ line, cells, texts, get, report }) => {
    let skills = cells.flatMap((cell, index) => (fields[index] === 'skill' ? skillsIn(cell) : []));
    let named = blockField ? get(blockField) : '';
    const code = get('blockCode');
    // A new code with no title is a new block, and not more of the one above.
    if (!named && code !== codes.get(block)) named = code;
    if (!blockField && skills.length === 1 && (isBlockHeading(skills[0]!) || isOutlineHeading(get('id'))))
      [named, skills] = [skills[0]!, []];
    else if (!blockField && skills.length === 0 && texts().length === 1 && /\p{L}{3}/u.test(texts()[0]!)) {
      named = texts()[0]!;
    }

    const opensBlock = named !== '' && (named !== block || !fields.includes('skill'));
    if (skills.length === 0 && !opensBlock) return report('missing_skill');
    block = named || block;
    if (!codes.get(block)) codes.set(block, code);
    for (const skill of skills.length > 0 ? skills : ['']) rows.push({ line, block, skill });
  });

  return inCodeOrder(rows, codes);
}
