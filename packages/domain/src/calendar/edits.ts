import type { Day } from '../days';
import type { Highlight } from '../records/cohorts';
import { foldText } from '../text';
import { isPeriod, periodKinds, type HighlightDraft } from './highlights';
import { fillRhythm, type Rhythm, type RhythmContext } from './rhythm';
import { coveredDays, daysIn, foldDays, overlaps, type DayRange } from './spans';

/** With an id, it is a new state of that highlight. */
export type PlannedHighlight = HighlightDraft & { id?: string };

/** Puts `after` in the place of `before`. The two swapped undo it. */
export interface CalendarEdit {
  before: Highlight[];
  after: PlannedHighlight[];
}

/** Equal for two highlights that say the same. */
export function contentKey({ title, kind, start, end, weekdays }: HighlightDraft): string {
  return JSON.stringify([title, kind, start, end, weekdays]);
}

export function withEdit(highlights: Highlight[], { before, after }: CalendarEdit): PlannedHighlight[] {
  const replaced = new Set(before.map(({ id }) => id));
  return [...highlights.filter(({ id }) => !replaced.has(id)), ...after];
}

export function changesNothing({ before, after }: CalendarEdit): boolean {
  return before.length + after.length === 0;
}

/** Takes days out of highlights. The first piece that remains of each keeps its id. */
function cutOut(highlights: Highlight[], days: Set<Day>): CalendarEdit {
  const before = highlights.filter((highlight) => coveredDays(highlight).some((day) => days.has(day)));
  const after = before.flatMap(({ id, cohortId, ...draft }) => {
    const remaining = coveredDays(draft).filter((day) => !days.has(day));
    return foldDays(remaining, draft.weekdays).map((span, index) => ({
      ...draft,
      ...span,
      ...(index === 0 && { id }),
    }));
  });
  return { before, after };
}

/** Adds or changes a highlight by hand. Nobody is in two places, so a period takes its days from the others. */
export function planSave(highlights: Highlight[], saved: Omit<PlannedHighlight, 'source'>): CalendarEdit {
  const rivals = highlights.filter(
    (other) => other.id !== saved.id && isPeriod(saved) && isPeriod(other) && overlaps(other, saved),
  );
  const days = coveredDays(saved);
  const cut = cutOut(rivals, new Set(days));
  return {
    before: [...highlights.filter(({ id }) => id === saved.id), ...cut.before],
    after: [{ ...saved, ...foldDays(days, saved.weekdays)[0], source: 'manual' }, ...cut.after],
  };
}

export function planClear(highlights: Highlight[], range: DayRange): CalendarEdit {
  const touched = highlights.filter((highlight) => overlaps(highlight, range));
  return cutOut(touched, new Set(daysIn(range)));
}

/** Replaces what an earlier rhythm made. What comes out the same is left alone, and so keeps its id. */
export function planRhythm(
  highlights: Highlight[],
  rhythm: Rhythm,
  context: Omit<RhythmContext, 'kept'>,
): CalendarEdit {
  const earlier = highlights.filter(({ source }) => source === 'rhythm');
  const kept = highlights.filter(({ source }) => source !== 'rhythm');
  const filled = fillRhythm(rhythm, { ...context, kept });
  const [earlierKeys, filledKeys] = [new Set(earlier.map(contentKey)), new Set(filled.map(contentKey))];
  return {
    before: earlier.filter((highlight) => !filledKeys.has(contentKey(highlight))),
    after: filled.filter((draft) => !earlierKeys.has(contentKey(draft))),
  };
}

/** Gives what a calendar lacks of a draft: all of it, some of its days, or nothing. Days set by hand lack nothing. */
export function missingFrom(highlights: Highlight[]): (draft: HighlightDraft) => HighlightDraft[] {
  // Without the kind, which an admin may have corrected since the last import.
  const nameKey = ({ title, start, end }: HighlightDraft): string => [foldText(title), start, end].join();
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

/** Adds imported or copied highlights, less whatever is there already. Their periods take days from a rhythm's. */
export function planAdditions(highlights: Highlight[], drafts: HighlightDraft[]): CalendarEdit {
  const added = drafts.flatMap(missingFrom(highlights));
  const taken = added.filter(isPeriod).flatMap(coveredDays);
  const cuts = periodKinds.map((kind) => {
    const confirmed = new Set(drafts.filter((draft) => draft.kind === kind).flatMap(coveredDays));
    return cutOut(
      highlights.filter((period) => period.kind === kind && period.source === 'rhythm'),
      new Set(taken.filter((day) => !confirmed.has(day))),
    );
  });
  return {
    before: cuts.flatMap(({ before }) => before),
    after: [...added, ...cuts.flatMap(({ after }) => after)],
  };
}
