import { z } from 'zod';
import { groupOf, isLate, openStates } from './activities/status';
import { monthOf, monthsBetween } from './calendar/layout';
import type { Day } from './days';
import { progressOf, type Progress } from './progress';
import type { Activity } from './records/activities';
import { scaleSteps, type Question } from './records/templates';

/** Where an activity stands in monitoring. Each has exactly one standing, so that their counts add up. */
export const standings = ['validated', 'submitted', 'late', 'inProgress', 'todo'] as const;
export const standingSchema = z.enum(standings);
export type Standing = z.infer<typeof standingSchema>;

export const tallySchema = z.record(standingSchema, z.int());
export type Tally = z.infer<typeof tallySchema>;

export function standingOf(activity: Pick<Activity, 'state' | 'dueDate'>, today: Day): Standing {
  return isLate(activity, today) ? 'late' : groupOf(activity);
}

function tallyBy(count: (standing: Standing) => number): Tally {
  return Object.fromEntries(standings.map((standing) => [standing, count(standing)])) as Tally;
}

export function tallyOfStandings(counted: Standing[]): Tally {
  return tallyBy((standing) => counted.filter((one) => one === standing).length);
}

export function tallyOf(activities: Pick<Activity, 'state' | 'dueDate' | 'withdrawn'>[], today: Day): Tally {
  const assigned = activities.filter(({ withdrawn }) => !withdrawn);
  return tallyOfStandings(assigned.map((activity) => standingOf(activity, today)));
}

export function sumOfTallies(tallies: Tally[]): Tally {
  return tallyBy((standing) => tallies.reduce((sum, tally) => sum + tally[standing], 0));
}

export function completionIn(tally: Tally): Progress {
  const assigned = standings.reduce((sum, standing) => sum + tally[standing], 0);
  return progressOf(tally.validated, assigned);
}

interface MonthTally {
  month: Day;
  tally: Tally;
}

/** Fills the gaps between months, for a time axis. Those of a year or more stay: a mistyped year makes one. */
export function withQuietMonths(months: MonthTally[]): MonthTally[] {
  return months.flatMap((busy, index) => {
    const distance = monthsBetween(busy.month, months[index + 1]?.month ?? busy.month);
    const quiet = Array.from({ length: distance > 12 ? 0 : distance - 1 }, (_, offset) => ({
      month: monthOf(busy.month, offset + 1),
      tally: sumOfTallies([]),
    }));
    return [busy, ...quiet];
  });
}

/** A summary leaves drafts out: an answer counts once its side has handed in. */
export function isAnswerFinal(
  { state, handedIn }: Pick<Activity, 'state' | 'handedIn'>,
  { respondent }: Pick<Question, 'respondent'>,
): boolean {
  return !openStates.includes(state) || handedIn.includes(respondent);
}

/** Choices and scales are counted. Texts, dates and photos are listed. */
export function isCountable({ type }: Pick<Question, 'type'>): boolean {
  return type === 'single' || type === 'multi' || type === 'scale';
}

export function choicesOf(question: Pick<Question, 'type' | 'options'>): string[] {
  if (!isCountable(question)) return [];
  return question.type === 'scale' ? scaleSteps.map(String) : question.options;
}
