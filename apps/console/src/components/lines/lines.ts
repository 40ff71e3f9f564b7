import { nanoid } from '@reduxjs/toolkit';

/** One of a list of short texts being edited: an option, or a skill. */
export interface Line {
  key: string;
  /** The stored record's, if it has one. */
  id?: string;
  label: string;
}

export function newLine(label = ''): Line {
  return { key: nanoid(), label };
}

/** Enter leaves a blank line ready at the end, which is not one to save. */
export function withoutBlankEnd(lines: Line[]): Line[] {
  return lines.slice(0, lines.findLastIndex(({ label }) => label.trim() !== '') + 1);
}

/** The lines of a pasted list, without its blank ones or its bullets. */
export function splitPasted(text: string): string[] {
  return text
    .split(/\r?\n/)
    .map((line) => line.replace(/^\s*[-•*–]\s+/, '').trim())
    .filter(Boolean);
}

export function lineFieldId({ key }: Line): string {
  return `line-${key}`;
}
