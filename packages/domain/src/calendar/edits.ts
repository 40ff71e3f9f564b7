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
  const cut = cutOut(rivals, new Set(coveredDays(saved)));
  return {
    before: [...highlights.filter(({ id }) => id === saved.id), ...cut.before],
    after: [{ ...saved, source: 'manual' }, ...cut.after],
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

/**
 * Adds imported or copied highlights, less whatever is there already. Their periods take days from
 * a rhythm's, and never from those set by hand.
 */
export function planAdditions(highlights: Highlight[], drafts: HighlightDraft[]): CalendarEdit {
  // Without the kind, which an admin may have corrected since the last import.
  const nameKey = ({ title, start, end }: HighlightDraft): string => [foldText(title), start, end].join();
  const known = new Set(highlights.map(nameKey));
  const fresh = drafts.filter((draft) => !known.has(nameKey(draft)));
  const periods = highlights.filter(isPeriod);
  const settledFor = (wanted: Highlight['kind']): Set<Day> =>
    new Set(
      periods.filter(({ kind, source }) => kind === wanted || source === 'manual').flatMap(coveredDays),
    );
  const [center, company] = [settledFor('center'), settledFor('company')];

  const added = fresh.filter(isPeriod).flatMap((draft) => {
    const settled = draft.kind === 'center' ? center : company;
    const missing = coveredDays(draft).filter((day) => !settled.has(day));
    return foldDays(missing, draft.weekdays).map((span) => ({ ...draft, ...span }));
  });
  const cuts = periodKinds.map((kind) => {
    const confirmed = new Set(drafts.filter((draft) => draft.kind === kind).flatMap(coveredDays));
    return cutOut(
      periods.filter((period) => period.kind === kind && period.source === 'rhythm'),
      new Set(added.flatMap(coveredDays).filter((day) => !confirmed.has(day))),
    );
  });
  return {
    before: cuts.flatMap(({ before }) => before),
    after: [...fresh.filter((draft) => !isPeriod(draft)), ...added, ...cuts.flatMap(({ after }) => after)],
  };
}
