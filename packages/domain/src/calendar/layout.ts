import { dayMoment, daysBetween, toDay, type Day } from '../days';
import type { Highlight, HighlightKind } from '../records/cohorts';
import { mostPressing, type Due, type DueMark } from './dues';
import { highlightsOn, type HighlightDraft } from './highlights';
import { byStart, daysIn, isWithin, overlaps, weekAround, type DayRange } from './spans';

/** What a calendar shows. */
export interface Schedule<Item extends Due = Due, Marked extends HighlightDraft = Highlight> {
  highlights: Marked[];
  dues: Item[];
}

export interface CalendarDay<
  Item extends Due = Due,
  Marked extends HighlightDraft = Highlight,
> extends Schedule<Item, Marked> {
  day: Day;
  kind: HighlightKind | undefined;
  mark: DueMark | undefined;
}

/** Neighboring days of one kind, drawn as one shape. */
export interface Band {
  kind: HighlightKind;
  from: number;
  length: number;
}

/** A month is named by its first day. */
export function monthOf(day: Day, monthsLater = 0): Day {
  return toDay(dayMoment(day).startOf('month').add(monthsLater, 'months'));
}

export function monthRange(month: Day): DayRange {
  return { start: month, end: toDay(dayMoment(month).endOf('month')) };
}

export function layOutDays<Item extends Due, Marked extends HighlightDraft>(
  schedule: Schedule<Item, Marked>,
  range: DayRange,
): CalendarDay<Item, Marked>[] {
  const nearby = schedule.highlights.filter((highlight) => overlaps(highlight, range));
  return daysIn(range).map((day) => {
    const highlights = highlightsOn(nearby, day);
    const dues = schedule.dues.filter(({ dueDate }) => dueDate === day);
    return {
      day,
      highlights,
      dues,
      kind: highlights[0]?.kind,
      mark: mostPressing(dues.map(({ mark }) => mark)),
    };
  });
}

/** A month as rows of seven. Null stands where a day of another month would be. */
export function layOutMonth<Item extends Due>(
  schedule: Schedule<Item>,
  month: Day,
  firstWeekday: number,
): (CalendarDay<Item> | null)[][] {
  const days = layOutDays(schedule, monthRange(month));
  const lead = daysBetween(weekAround(month, firstWeekday).start, month);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => days[row * 7 + column - lead] ?? null),
  );
}

export function bandsOf(row: (Pick<CalendarDay, 'kind'> | null)[]): Band[] {
  const bands: Band[] = [];
  row.forEach((cell, index) => {
    if (!cell?.kind) return;
    const last = bands.at(-1);
    if (last?.kind === cell.kind && last.from + last.length === index) last.length += 1;
    else bands.push({ kind: cell.kind, from: index, length: 1 });
  });
  return bands;
}

export interface CalendarYear extends DayRange {
  months: Day[];
}

export function monthsBetween(from: Day, to: Day): number {
  return dayMoment(monthOf(to)).diff(dayMoment(monthOf(from)), 'months');
}

function yearFrom(start: Day, length = 12): CalendarYear {
  const months = Array.from({ length }, (_, index) => monthOf(start, index));
  return { months, start, end: monthRange(monthOf(start, length - 1)).end };
}

/** A training's months, twelve at a time from its first, and any other year in which something is planned. */
export function trainingYears(
  training: DayRange,
  { highlights, dues }: Schedule<Due, HighlightDraft>,
): CalendarYear[] {
  const monthCount = Math.max(1, monthsBetween(training.start, training.end) + 1);
  // From mid-September to mid-September is one year, though it touches thirteen months.
  const length = Math.max(1, Math.ceil((monthCount - 1) / 12));
  const years = Array.from({ length }, (_, year) =>
    yearFrom(monthOf(training.start, year * 12), year < length - 1 ? 12 : monthCount - year * 12),
  );
  for (const day of [...highlights.map(({ start }) => start), ...dues.map(({ dueDate }) => dueDate)]) {
    if (years.some((year) => isWithin(year, day))) continue;
    const edge = monthOf(training.start, day < training.start ? 0 : monthCount);
    years.push(yearFrom(monthOf(edge, Math.floor(monthsBetween(edge, day) / 12) * 12)));
  }
  return years.sort(byStart);
}

/** As in "2026 – 2027". */
export function yearsLabel({ start, end }: DayRange): string {
  return [...new Set([start.slice(0, 4), end.slice(0, 4)])].join(' – ');
}

/** As in "week 19 of 53", while the training runs. */
export function weekOfTraining(
  training: DayRange,
  today: Day,
  firstWeekday: number,
): { week: number; weeks: number } | undefined {
  const { start } = weekAround(training.start, firstWeekday);
  const weekOf = (day: Day): number => Math.floor(daysBetween(start, day) / 7) + 1;
  return isWithin(training, today) ? { week: weekOf(today), weeks: weekOf(training.end) } : undefined;
}
