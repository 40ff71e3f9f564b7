import {
  addDays,
  copyHighlights,
  daysBetween,
  fillRhythm,
  limits,
  movedByWeeks,
  type CalendarEditRequest,
  type DayRange,
} from '@tenon/domain';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import { readOrganization } from '../organizations/read';
import { readHolidays } from './holidays';
import { readCalendar } from './read';

/** Fills an empty calendar like a cohort's, some weeks later. Its rhythm runs afresh, around the new public holidays. */
export async function planCalendarCopy(
  scope: OrgScope,
  cohortId: string,
  training: DayRange,
  weeks: number,
): Promise<CalendarEditRequest> {
  const { highlights, rhythm: model } = await readCalendar(scope, cohortId);
  // An imported timetable or holiday feed is only true of its own year.
  const lasting = highlights.filter(({ source }) =>
    source === 'import' ? weeks === 0 : source === 'manual' || !model,
  );
  const kept = copyHighlights(lasting, training, weeks);
  if (!model) return { before: [], after: kept };
  if (daysBetween(training.start, training.end) > limits.rhythmYears * 366)
    throw new Refusal('too_large', `endDate: a rhythm fills at most ${limits.rhythmYears} years.`);

  const rhythm = {
    ...model,
    firstCenterDay: addDays(model.firstCenterDay, weeks * 7),
    until: addDays(model.until, weeks * 7),
    closures: model.closures.map((closure) => movedByWeeks(closure, weeks)),
  };
  const { language } = await readOrganization(scope);
  const region = model.holidayRegion;
  const holidays = region ? await readHolidays({ region, language, ...training }) : [];
  return {
    before: [],
    after: [...kept, ...fillRhythm(rhythm, { training, language, holidays, kept })],
    rhythm,
  };
}
