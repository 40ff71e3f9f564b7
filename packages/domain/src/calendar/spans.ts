import { addDays, dayMoment, daysBetween, type Day } from '../days';
import type { Cohort, Highlight } from '../records/cohorts';

/** Both days are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

/** A range that may leave out some days of the week. */
export type Span = Pick<Highlight, 'start' | 'end' | 'weekdays'>;

export const mondayToFriday = [1, 2, 3, 4, 5];
export const everyWeekday = [1, 2, 3, 4, 5, 6, 7];

/** From 1 (Monday) to 7 (Sunday). */
export function weekdayOf(day: Day): number {
  return dayMoment(day).isoWeekday();
}

export function weekAround(day: Day, firstWeekday: number): DayRange {
  const start = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return { start, end: addDays(start, 6) };
}

export function trainingOf({ startDate, endDate }: Pick<Cohort, 'startDate' | 'endDate'>): DayRange {
  return { start: startDate, end: endDate };
}

export function rangeBetween(one: Day, other: Day): DayRange {
  return one <= other ? { start: one, end: other } : { start: other, end: one };
}

export function daysIn({ start, end }: DayRange): Day[] {
  return Array.from({ length: daysBetween(start, end) + 1 }, (_, index) => addDays(start, index));
}

export function isWithin({ start, end }: DayRange, day: Day): boolean {
  return start <= day && day <= end;
}

export function nearestWithin({ start, end }: DayRange, day: Day): Day {
  if (day < start) return start;
  return day > end ? end : day;
}

export function overlaps(one: DayRange, other: DayRange): boolean {
  return one.start <= other.end && other.start <= one.end;
}

export function byStart(one: Pick<DayRange, 'start'>, other: Pick<DayRange, 'start'>): number {
  return Number(one.start > other.start) - Number(one.start < other.start);
}

export function covers(span: Span, day: Day): boolean {
  return isWithin(span, day) && (span.weekdays?.includes(weekdayOf(day)) ?? true);
}

export function coveredDays(span: Span): Day[] {
  return daysIn(span).filter((day) => covers(span, day));
}

/** The first day that a span covers, on or after `from`. */
export function firstCoveredDay(span: Span, from: Day = span.start): Day | undefined {
  const day = from < span.start ? span.start : from;
  const weekday = weekdayOf(day);
  const waits = (span.weekdays ?? everyWeekday).map((wanted) => (wanted - weekday + 7) % 7);
  const first = addDays(day, Math.min(7, ...waits));
  return covers(span, first) ? first : undefined;
}

/** The fewest spans that cover exactly these days, which must all fall on `weekdays`. */
export function foldDays(days: Iterable<Day>, weekdays: Span['weekdays']): Span[] {
  const spans: Span[] = [];
  for (const day of [...new Set(days)].sort()) {
    const last = spans.at(-1);
    if (last && firstCoveredDay({ start: addDays(last.end, 1), end: day, weekdays }) === day) last.end = day;
    else spans.push({ start: day, end: day, weekdays });
  }
  return spans;
}
