import type { Day } from '../days';
import type { Highlight } from '../records/cohorts';
import { isPeriod, type HighlightDraft } from './highlights';
import { fillRhythm, type Rhythm, type RhythmContext } from './rhythm';
import { coveredDays, foldDays, isWithin, overlaps, type DayRange } from './spans';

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
export function cutOut(highlights: Highlight[], isCut: (day: Day, from: Highlight) => boolean): CalendarEdit {
  const before = highlights.filter((highlight) =>
    coveredDays(highlight).some((day) => isCut(day, highlight)),
  );
  const after = before.flatMap((highlight) => {
    const { id, cohortId, ...draft } = highlight;
    const remaining = coveredDays(draft).filter((day) => !isCut(day, highlight));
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
  const days = new Set(coveredDays(saved));
  const cut = cutOut(rivals, (day) => days.has(day));
  return {
    before: [...highlights.filter(({ id }) => id === saved.id), ...cut.before],
    after: [{ ...saved, ...foldDays(days, saved.weekdays)[0], source: 'manual' }, ...cut.after],
  };
}

export function planClear(highlights: Highlight[], range: DayRange): CalendarEdit {
  const touched = highlights.filter((highlight) => overlaps(highlight, range));
  return cutOut(touched, (day) => isWithin(range, day));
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
