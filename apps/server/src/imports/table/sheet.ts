import { limits, type ImportField, type ImportProblem } from '@tenon/domain';

/** A row that is not empty. */
export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** Why it cannot be trusted. */
  problem?: ImportProblem;
}

export interface Sheet {
  name: string;
  lines: Line[];
  /** What may have been misread throughout. */
  doubt?: ImportProblem;
}

/** How many lines are searched for the header. */
export const headLength = 50;

/** Past this, no header can bring a sheet back within the limit. */
export const mostLines = limits.importRows + headLength;

export const mostLinesWithEmptyOnes = 10 * mostLines;

export interface Column {
  header: string;
  /** Its first values that are not empty. */
  values: string[];
}

export interface Mapping<Field> {
  fields: (Field | null)[];
  problems: ImportProblem[];
}

/** How one kind of import knows its columns. */
export interface Vocabulary<Field extends ImportField> {
  /** Whether it can tell what a column name means, even if that is of no use to it. */
  knows(header: string): boolean;
  /** How much a line looks like the header. 0 when it is not one. */
  rate(cells: string[]): number;
  /** The rating from which a sheet is surely a list of this kind. */
  convincing: number;
  /** Decides for all the columns together, with their values in view. */
  map(columns: Column[]): Mapping<Field>;
}
