import { addDays, dayMoment, toDay, type Day } from './days';
import type { Cohort, Enrollment } from './records/cohorts';
import type { User } from './records/people';

const catchUpDays = 14;

export function memberIdsOf(
  enrollment: Pick<Enrollment, 'apprenticeId' | 'tutorIds' | 'referentIds'>,
): string[] {
  return [enrollment.apprenticeId, ...enrollment.tutorIds, ...enrollment.referentIds];
}

export function phaseOf(
  { closed, startDate, endDate }: Cohort,
  today: Day,
): 'upcoming' | 'running' | 'ended' | 'closed' {
  if (closed) return 'closed';
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'running';
}

export function trainingEnd(enrollment: Pick<Enrollment, 'endedOn'>, cohort: Pick<Cohort, 'endDate'>): Day {
  return enrollment.endedOn ?? cohort.endDate;
}

/** From the day after an early end, nothing more is distributed, reminded or counted in monitoring. */
export function hasLeft({ endedOn }: Pick<Enrollment, 'endedOn'>, today: Day): boolean {
  return endedOn !== null && endedOn < today;
}

/** Nothing more can be written in the booklet of a closed cohort or of an erased apprentice. */
export function isReadOnly({ cohort, apprentice }: { cohort: Cohort; apprentice: User }): boolean {
  return cohort.closed || apprentice.deleted;
}

export function isRecordAvailable(
  enrollment: Pick<Enrollment, 'endedOn'>,
  cohort: Pick<Cohort, 'endDate' | 'closed'>,
  today: Day,
): boolean {
  return cohort.closed || trainingEnd(enrollment, cohort) < today;
}

/** Someone who joins after a due date gets time to catch up. */
export function dueDateOnJoining(dueDate: Day, joinedOn: Day): Day {
  return dueDate < joinedOn ? addDays(joinedOn, catchUpDays) : dueDate;
}

/** A due date and its repeats, up to a last day. Each counts from the first, so a 31st outlives February. */
export function repeatDueDate(first: Day, every: number, unit: 'weeks' | 'months', lastDay: Day): Day[] {
  const repeats = Math.max(0, Math.floor(dayMoment(lastDay).diff(dayMoment(first), unit) / every));
  return Array.from({ length: repeats + 1 }, (_, index) => toDay(dayMoment(first).add(index * every, unit)));
}
