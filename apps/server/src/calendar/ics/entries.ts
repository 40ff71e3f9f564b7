import { foldText, limits, storableText } from '@tenon/domain';
import ICAL from 'ical.js';

// Lets through a day that is written without VALUE=DATE, as many holiday feeds do.
ICAL.design.strict = false;

export interface Entry {
  line: number;
  title: string;
  /** Missing when its text cannot be parsed. */
  event?: ICAL.Component;
}

function parseEntry(line: number, text: string): Entry {
  try {
    const unfolded = text.replace(/\r\n[ \t]/g, '').split('\r\n');
    const event = ICAL.Component.fromString(unfolded.map((field) => field.trimEnd()).join('\r\n'));
    const summary = String(event.getFirstPropertyValue('summary') ?? '').replace(/\s+/g, ' ');
    return { line, event, title: storableText(summary.slice(0, limits.nameLength)).trim() };
  } catch {
    return { line, title: '' };
  }
}

/** Parses each event by itself, so that it has a line number and a broken one costs no other. */
export function* readEntries(text: string): Generator<Entry> {
  const lines = text.split(/\r*\n|\r/);
  let begin: number | undefined;
  for (const [index, line] of lines.entries()) {
    const edge = /^(BEGIN|END):VEVENT\s*$/i.exec(line)?.[1]?.toUpperCase();
    if (!edge) continue;
    if (begin !== undefined) {
      yield parseEntry(
        begin + 1,
        ['BEGIN:VEVENT', ...lines.slice(begin + 1, index), 'END:VEVENT'].join('\r\n'),
      );
    }
    begin = edge === 'BEGIN' ? index : undefined;
  }
}

/** Outlook and Hyperplanning say it in the title or the category, and not in the status. */
export function isCancelled(event: ICAL.Component): boolean {
  const read = (name: string): string => foldText(String(event.getFirstPropertyValue(name) ?? ''));
  return (
    read('status') === 'cancelled' ||
    /^(cancell?ed|annulee?|annulation|cours annule) ?:/.test(read('summary')) ||
    /\bcours annule\b/.test(read('categories'))
  );
}
