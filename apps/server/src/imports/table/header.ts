import type { ImportField } from '@tenon/domain';
import { bestOf, cleanCell, oneLine } from './cells';
import { headLength, type Line, type Sheet, type Vocabulary } from './sheet';

export interface Header {
  /** 0 when the sheet has none. */
  line: number;
  names: string[];
  rating: number;
}

const noHeader: Header = { line: 0, names: [], rating: 0 };

function namesOn({ cells }: Line): string[] {
  return cells.map((cell) => oneLine(cleanCell(cell)));
}

/** Under a row of groups, such as "Apprentice" and "Tutor", each column also takes the name of the group it is in. */
function withGroups(groups: string[], names: string[], { knows }: Vocabulary<ImportField>): string[] {
  let group = '';
  return names.map((name, index) => {
    group = groups[index] || group;
    if (!name || name === group) return groups[index] || name;
    const joined = `${group} ${name}`.trim();
    return knows(joined) ? joined : name;
  });
}

function headerOn(line: Line, above: Line | undefined, vocabulary: Vocabulary<ImportField>): Header {
  const readings = [namesOn(line)];
  const groups = above?.number === line.number - 1 ? namesOn(above) : [];
  // A lone text in the first column is a title, and not a group.
  if (groups.slice(1).some(Boolean) && vocabulary.rate(readings[0]!) > 0) {
    readings.push(withGroups(groups, readings[0]!, vocabulary));
  }
  const headers = readings.map((names) => ({ line: line.number, names, rating: vocabulary.rate(names) }));
  // Between equals, the reading that tells more columns apart.
  return bestOf(headers, ({ names, rating }) => rating + new Set(names).size / (names.length + 1))!;
}

export function findHeader(
  { lines }: Sheet,
  vocabulary: Vocabulary<ImportField>,
  chosenLine?: number,
): Header {
  const headerAt = (index: number): Header => headerOn(lines[index]!, lines[index - 1], vocabulary);
  if (chosenLine !== undefined) {
    const index = lines.findIndex(({ number }) => number === chosenLine);
    return index < 0 ? { ...noHeader, line: chosenLine } : headerAt(index);
  }
  const candidates = lines.slice(0, headLength).map((_, index) => headerAt(index));
  return bestOf([noHeader, ...candidates], ({ rating }) => rating)!;
}
