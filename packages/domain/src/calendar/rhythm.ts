import { z } from 'zod';
import { daysBetween, type Day } from '../days';
import { weekdaysSchema } from '../records/cohorts';
import { daySchema, type Language } from '../records/fields';
import { defaultTitles, isPeriod, periodKinds, type HighlightDraft, type PeriodKind } from './highlights';
import {
  byStart,
  coveredDays,
  daysIn,
  foldDays,
  isWithin,
  weekAround,
  weekdayOf,
  type DayRange,
} from './spans';

const weeksSchema = z.int().min(1).max(52);

export const rhythmSchema = z
  .object({
    /** Whole weeks in turn, or the same days at the center every week. */
    pattern: z.enum(['weeks', 'weekdays']),
    centerWeeks: weeksSchema,
    companyWeeks: weeksSchema,
    centerDays: weekdaysSchema,
    companyDays: weekdaysSchema,
    firstCenterDay: daySchema,
    /** The rhythm's last day. Before and after it, the apprentice is at the company. */
    until: daySchema,
    /** While the center is closed, the apprentice is at the company. The rhythm does not shift. */
    closures: z.array(z.object({ start: daySchema, end: daySchema })).max(100),
  })
  .refine(({ firstCenterDay, until }) => firstCenterDay <= until, {
    path: ['until'],
    message: 'The rhythm ends before its first day at the center',
  });
export type Rhythm = z.infer<typeof rhythmSchema>;

export const holidaySchema = z.object({ day: daySchema, title: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

export interface RhythmContext {
  training: DayRange;
  language: Language;
  holidays?: Holiday[];
  /** Highlights that stay, and that the rhythm flows around. */
  kept?: HighlightDraft[];
}

function placeOn(rhythm: Rhythm, day: Day): PeriodKind | undefined {
  const { firstCenterDay, until, centerWeeks, companyWeeks, centerDays } = rhythm;
  const center = centerDays.includes(weekdayOf(day)) ? 'center' : undefined;
  const company = rhythm.companyDays.includes(weekdayOf(day)) ? 'company' : undefined;
  const closed = rhythm.closures.some((closure) => isWithin(closure, day));
  if (closed || day < firstCenterDay || day > until) return company;
  if (rhythm.pattern === 'weekdays') return center ?? company;

  const firstWeekday = centerDays.includes(7) && !centerDays.includes(6) ? 7 : 1;
  const week = Math.floor(daysBetween(weekAround(firstCenterDay, firstWeekday).start, day) / 7);
  return week % (centerWeeks + companyWeeks) < centerWeeks ? center : company;
}

/** A whole training's periods at the center and at the company, with the public holidays that interrupt them. */
export function fillRhythm(
  rhythm: Rhythm,
  { training, language, holidays = [], kept = [] }: RhythmContext,
): HighlightDraft[] {
  const holidayTitles = new Map(holidays.map(({ day, title }) => [day, title]));
  const placed = new Set(kept.filter(isPeriod).flatMap(coveredDays));
  const marked = new Set(kept.flatMap(coveredDays));
  const days: Record<PeriodKind, Day[]> = { center: [], company: [] };
  const drafts: HighlightDraft[] = [];

  for (const day of daysIn(training)) {
    const place = placeOn(rhythm, day);
    if (!place || placed.has(day)) continue;
    const title = holidayTitles.get(day);
    if (title === undefined) days[place].push(day);
    else if (!marked.has(day)) {
      drafts.push({ title, kind: 'other', start: day, end: day, weekdays: null, source: 'rhythm' });
    }
  }
  for (const kind of periodKinds) {
    for (const span of foldDays(days[kind], rhythm[`${kind}Days`])) {
      drafts.push({ ...span, title: defaultTitles[language][kind], kind, source: 'rhythm' });
    }
  }
  return drafts.sort(byStart);
}
