import type { Day } from '../days';
import type { Highlight } from '../records/cohorts';
import { foldText } from '../text';
import { cutOut, type CalendarEdit } from './edits';
import { isPeriod, type HighlightDraft } from './highlights';
import { coveredDays, foldDays, isWithin, overlaps, weekAround, type DayRange } from './spans';

/** Without the kind, which an admin may have corrected since the last import. */
function nameKey({ title, start, end }: HighlightDraft): string {
  return [foldText(title), start, end].join();
}

function daysBy<Field extends 'id' | 'kind'>(
  field: Field,
  highlights: (HighlightDraft & Pick<Highlight, Field>)[],
): (day: Day, highlight: Highlight) => boolean {
  const keys = new Set(highlights.flatMap((each) => coveredDays(each).map((day) => day + each[field])));
  return (day, highlight) => keys.has(day + highlight[field]);
}

/** Gives what a calendar lacks of a draft: all of it, some of its days, or nothing. Days set by hand lack nothing. */
export function missingFrom(highlights: Highlight[]): (draft: HighlightDraft) => HighlightDraft[] {
  const known = new Set(highlights.map(nameKey));
  const periods = highlights.filter(isPeriod);
  const settledFor = (wanted: Highlight['kind']): Set<Day> =>
    new Set(
      periods.filter(({ kind, source }) => kind === wanted || source === 'manual').flatMap(coveredDays),
    );
  // A rhythm's public holiday is the one in a holiday feed, whatever each calls it.
  const holidays = new Set(
    highlights
      .filter(({ kind, source }) => kind === 'other' && source === 'rhythm')
      .map(({ start }) => start),
  );
  const settled = { center: settledFor('center'), company: settledFor('company') };
  const imported = new Set(periods.filter(({ source }) => source === 'import').flatMap(coveredDays));

  return (draft) => {
    const { kind, start, end, weekdays, source } = draft;
    if (known.has(nameKey(draft)) || (kind === 'other' && start === end && holidays.has(start))) return [];
    if (kind === 'exam' || kind === 'other') return [draft];
    // A copied rhythm flows around a timetable, as the cohort's own would.
    const isTaken = (day: Day): boolean =>
      settled[kind].has(day) || (source === 'rhythm' && imported.has(day));
    const missing = coveredDays(draft).filter((day) => !isTaken(day));
    return foldDays(missing, weekdays).map((span) => ({ ...draft, ...span }));
  };
}

function weeksCoveredBy(drafts: HighlightDraft[]): DayRange {
  const edges = drafts.flatMap(({ start, end }) => [start, end]).sort();
  return { start: weekAround(edges[0]!, 1).start, end: weekAround(edges.at(-1)!, 1).end };
}

/**
 * What earlier imports added and a file lacks, within its own weeks, kinds and titles: whole highlights, or some days
 * of a period. They may come from another calendar, so only an admin can say which should go.
 */
export function leftoversOf(highlights: Highlight[], drafts: HighlightDraft[]): Highlight[] {
  const names = new Set(drafts.map(nameKey));
  const titles = new Set(drafts.map(({ title }) => foldText(title)));
  const isConfirmed = daysBy('kind', drafts);
  const kinds = [...new Set(drafts.map(({ kind }) => kind))];
  const weeksByKind = new Map(
    kinds.map((kind) => [kind, weeksCoveredBy(drafts.filter((draft) => draft.kind === kind))]),
  );
  const allWeeks = drafts.length > 0 && weeksCoveredBy(drafts);

  return highlights.flatMap((highlight): Highlight[] => {
    if (!allWeeks || highlight.source !== 'import' || names.has(nameKey(highlight))) return [];
    const weeks = weeksByKind.get(highlight.kind);
    if (isPeriod(highlight)) {
      const gone = coveredDays(highlight).filter(
        (day) => weeks && isWithin(weeks, day) && !isConfirmed(day, highlight),
      );
      return foldDays(gone, highlight.weekdays).map((span) => ({ ...highlight, ...span }));
    }
    const named = titles.has(foldText(highlight.title));
    return named || (weeks && overlaps(highlight, allWeeks)) ? [highlight] : [];
  });
}

/**
 * Adds imported or copied highlights, less whatever is there already, and takes out the `dropped` leftovers.
 * Their periods take days from any that were not set by hand.
 */
export function planAdditions(
  highlights: Highlight[],
  drafts: HighlightDraft[],
  dropped: Highlight[] = [],
): CalendarEdit {
  const added = drafts.flatMap(missingFrom(highlights));
  const taken = new Set(added.filter(isPeriod).flatMap(coveredDays));
  const [isConfirmed, isDropped] = [daysBy('kind', drafts), daysBy('id', dropped)];
  const givesWay = (day: Day, held: Highlight): boolean =>
    isPeriod(held) && held.source !== 'manual' && taken.has(day) && !isConfirmed(day, held);
  const cut = cutOut(highlights, (day, held) => isDropped(day, held) || givesWay(day, held));
  return { before: cut.before, after: [...added, ...cut.after] };
}
