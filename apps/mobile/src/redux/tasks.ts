import {
  addDays,
  dueSoonDays,
  hasLeft,
  isReadOnly,
  trainingEnd,
  turnOf,
  type BookletRole,
  type Day,
} from '@tenon/domain';
import type { ActivityView, Booklet } from './booklets';

/** An activity that is waiting for the user now. */
export interface Task {
  id: string;
  turn: 'answer' | 'validate';
}

export function isFinished(booklet: Booklet, today: Day): boolean {
  return isReadOnly(booklet) || trainingEnd(booklet.enrollment, booklet.cohort) < today;
}

/**
 * The whole year is distributed at once, and a form that is months away is not waiting for anyone yet.
 * After the training, only what someone passed on still waits, and after an early end, only validations.
 */
export function tasksIn(views: ActivityView[], booklet: Booklet, role: BookletRole, today: Day): Task[] {
  if (isReadOnly(booklet)) return [];
  const soon = addDays(today, dueSoonDays);
  const running = !isFinished(booklet, today);
  const left = hasLeft(booklet.enrollment, today);
  return views.flatMap(({ activity, template }) => {
    const { id, dueDate, handedIn, state } = activity;
    const wantsAnswers = (running && dueDate <= soon) || handedIn.length > 0 || state === 'reopened';
    const isPressing = state === 'submitted' || (wantsAnswers && !left);
    const turn = isPressing && turnOf(role, activity, template);
    return turn ? { id, turn } : [];
  });
}
