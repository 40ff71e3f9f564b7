import { addDays, type Day } from '../days';
import type { Enrollment, Highlight, HighlightKind } from '../records/cohorts';
import type { Due } from './dues';
import { highlightsOn, isPeriod, periodKinds, type HighlightDraft, type PeriodKind } from './highlights';
import type { CalendarDay, Schedule } from './layout';
import {
  byStart,
  coveredDays,
  firstCoveredDay,
  foldDays,
  mondayToFriday,
  overlaps,
  type DayRange,
  type Span,
} from './spans';

export type AgendaEntry<Item extends Due> = DayRange & ({ highlight: Highlight } | { due: Item });

export interface Agenda<Item extends Due> {
  overdue: AgendaEntry<Item>[];
  past: AgendaEntry<Item>[];
  /** What runs today, and all that follows. */
  ahead: AgendaEntry<Item>[];
}

/** "Every Tuesday until June" does not say what comes next, so it is listed one stay at a time. */
function asStays(highlight: Highlight, _: number, all: Highlight[]): Highlight[] {
  const { weekdays } = highlight;
  const sharesItsWeeks = (): boolean =>
    isPeriod(highlight) &&
    all.some(
      (other) =>
        other.kind !== highlight.kind &&
        isPeriod(other) &&
        overlaps(other, highlight) &&
        other.weekdays !== null,
    );
  if (!weekdays || (weekdays.length >= mondayToFriday.length && !sharesItsWeeks())) return [highlight];
  return foldDays(coveredDays(highlight), null).map((span) => ({ ...highlight, ...span }));
}

export function agendaOf<Item extends Due>({ highlights, dues }: Schedule<Item>, today: Day): Agenda<Item> {
  const entries: AgendaEntry<Item>[] = [
    ...highlights
      .flatMap(asStays)
      .map((highlight) => ({ highlight, start: highlight.start, end: highlight.end })),
    ...dues.map((due) => ({ due, start: due.dueDate, end: due.dueDate })),
  ];
  const agenda: Agenda<Item> = { overdue: [], past: [], ahead: [] };
  for (const entry of entries.sort(byStart)) {
    if ('due' in entry && entry.due.mark === 'late') agenda.overdue.push(entry);
    else agenda[entry.end < today ? 'past' : 'ahead'].push(entry);
  }
  return agenda;
}

/** A cohort's highlights as they concern one apprentice: they stop when a contract ends early. */
export function highlightsUntil<Item extends Span>(
  highlights: Item[],
  endedOn: Enrollment['endedOn'],
): Item[] {
  if (endedOn === null) return highlights;
  return highlights
    .map((highlight) => (highlight.end > endedOn ? { ...highlight, end: endedOn } : highlight))
    .filter((highlight) => firstCoveredDay(highlight));
}

export interface Stay {
  kind: HighlightKind;
  days: Day[];
}

/** Where an apprentice is over some days, in order. A period says more about that than what lies on top of it. */
export function staysIn(days: CalendarDay<Due, HighlightDraft>[]): Stay[] {
  const stays = new Map<HighlightKind, Day[]>();
  for (const { day, highlights } of days) {
    const kind = (highlights.find(isPeriod) ?? highlights[0])?.kind;
    if (kind) stays.set(kind, [...(stays.get(kind) ?? []), day]);
  }
  return [...stays].map(([kind, spent]) => ({ kind, days: spent }));
}

/** The next day at the center or, for someone who is there today or has no more to come, at the company. */
export function nextMove(highlights: Highlight[], today: Day): { kind: PeriodKind; day: Day } | undefined {
  const periods = highlights.filter((highlight) => isPeriod(highlight) && highlight.end >= today);
  const placeOn = (day: Day): HighlightKind | undefined => highlightsOn(periods, day)[0]?.kind;

  for (const kind of periodKinds.filter((candidate) => candidate !== placeOn(today))) {
    let next: Day | undefined;
    for (const period of periods.filter((candidate) => candidate.kind === kind).sort(byStart)) {
      if (next && next <= period.start) break;
      let day = firstCoveredDay(period, addDays(today, 1));
      while (day && placeOn(day) !== kind) day = firstCoveredDay(period, addDays(day, 1));
      if (day && (!next || day < next)) next = day;
    }
    if (next) return { kind, day: next };
  }
  return undefined;
}
