import { isLate, openStates } from '../activities/status';
import type { Day } from '../days';
import type { Tally } from '../monitoring';
import type { Activity } from '../records/activities';

/** The most pressing comes first. */
export const dueMarks = ['late', 'open', 'done'] as const;
export type DueMark = (typeof dueMarks)[number];

/** Anything that a calendar marks on its due date: one apprentice's activity, or a cohort's distribution. */
export interface Due {
  dueDate: Day;
  mark: DueMark;
}

export function dueMarkOf(activity: Pick<Activity, 'state' | 'dueDate'>, today: Day): DueMark {
  if (isLate(activity, today)) return 'late';
  return openStates.includes(activity.state) ? 'open' : 'done';
}

/** A distribution is late as soon as one apprentice is, and done once they all are. */
export function dueMarkIn({ late, todo, inProgress, submitted, validated }: Tally): DueMark {
  if (late > 0) return 'late';
  return todo + inProgress === 0 && submitted + validated > 0 ? 'done' : 'open';
}

export function mostPressing(marks: DueMark[]): DueMark | undefined {
  return dueMarks.find((mark) => marks.includes(mark));
}
