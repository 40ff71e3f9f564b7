import { addDays, daysBetween, type Day } from '../days';
import { isPeriod, periodKinds, type HighlightDraft } from './highlights';
import {
  coveredDays,
  firstCoveredDay,
  foldDays,
  nearestWithin,
  overlaps,
  weekdayOf,
  type DayRange,
} from './spans';

/** The part of each highlight that falls within a training. */
export function clipTo(training: DayRange, drafts: HighlightDraft[]): HighlightDraft[] {
  return drafts
    .filter((draft) => overlaps(draft, training))
    .map(({ title, kind, start, end, weekdays, source }) => ({
      title,
      kind,
      start: nearestWithin(training, start),
      end: nearestWithin(training, end),
      weekdays,
      source,
    }))
    .filter((draft) => firstCoveredDay(draft));
}

/** The whole weeks that bring one cohort's start closest to another's, so that Mondays stay Mondays. */
export function weeksApart(from: Day, to: Day): number {
  return Math.round(daysBetween(from, to) / 7);
}

/** Cohorts that start within a term of each other are taken to share their dates. */
export function isSameIntake(weeks: number): boolean {
  return Math.abs(weeks) <= 13;
}

export function movedByWeeks<Range extends DayRange>(range: Range, weeks: number): Range {
  return { ...range, start: addDays(range.start, weeks * 7), end: addDays(range.end, weeks * 7) };
}

/** Gives each of a rhythm's public holidays back to the period that it interrupted. */
function withoutHolidays(highlights: HighlightDraft[]): HighlightDraft[] {
  const filled = highlights.filter(({ source }) => source === 'rhythm');
  const periods = filled.filter(isPeriod);
  const holidays = filled.filter((highlight) => !isPeriod(highlight)).map(({ start }) => start);
  function interrupted(day: Day): HighlightDraft | undefined {
    const distance = (period: DayRange): number => Math.abs(daysBetween(day, nearestWithin(period, day)));
    return periods
      .filter(({ weekdays }) => weekdays?.includes(weekdayOf(day)))
      .sort((one, other) => distance(one) - distance(other))[0];
  }

  const mended = periodKinds.flatMap((kind) => {
    const own = periods.filter((period) => period.kind === kind);
    const [model] = own;
    const days = [...own.flatMap(coveredDays), ...holidays.filter((day) => interrupted(day)?.kind === kind)];
    return model ? foldDays(days, model.weekdays).map((span) => ({ ...model, ...span })) : [];
  });
  return [...highlights.filter(({ source }) => source !== 'rhythm'), ...mended];
}

/** Another cohort's highlights for this training. Moved ones leave their public holidays behind. */
export function copyHighlights(
  highlights: HighlightDraft[],
  training: DayRange,
  weeksLater: number,
): HighlightDraft[] {
  const moved = (weeksLater === 0 ? highlights : withoutHolidays(highlights)).map((highlight) =>
    movedByWeeks(highlight, weeksLater),
  );
  return clipTo(training, moved);
}
