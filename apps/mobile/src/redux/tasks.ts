import { addDays, dueSoonDays, turnOf, type BookletRole, type Day } from '@tenon/domain';
import type { ActivityView } from './booklets';

/** An activity that is waiting for the user now. */
export interface Task {
  id: string;
  turn: 'answer' | 'validate';
}

/** The whole year is distributed at once, and a form that is months away is not waiting for anyone yet. */
export function tasksIn(views: ActivityView[], role: BookletRole, today: Day): Task[] {
  const soon = addDays(today, dueSoonDays);
  return views.flatMap(({ activity, template }) => {
    const { id, dueDate, handedIn, state } = activity;
    const isPressing =
      dueDate <= soon || handedIn.length > 0 || state === 'reopened' || state === 'submitted';
    const turn = isPressing && turnOf(role, activity, template);
    return turn ? { id, turn } : [];
  });
}
