import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  completionOf,
  isLate,
  type Activity,
  type BookletRole,
  type Day,
  type Progress,
} from '@tenon/domain';
import type { BookletSummary } from '../sync/cache/cache';
import { selectActivityViews, selectBookletsByName, type ActivityView, type Booklet } from './booklets';
import type { AppState } from './store';
import { isFinished, tasksIn, type Task } from './tasks';
import { selectUnreadCount } from './unread';

/** Where one apprentice stands, for the tutor or referent who follows them. */
export interface Standing extends BookletSummary {
  id: string;
  booklet: Booklet;
}

export const standingGroups = ['needYou', 'upToDate', 'finished'] as const;

/** Erasing an apprentice withdraws all that was not validated, so what is left would always make 100%. */
export function bookletCompletion(
  { apprentice }: Booklet,
  activities: Pick<Activity, 'state' | 'withdrawn'>[],
): Progress {
  return completionOf(apprentice.deleted ? [] : activities);
}

const workIn = weakMapMemoize((views: ActivityView[], booklet: Booklet, role: BookletRole, today: Day) => {
  const finished = isFinished(booklet, today);
  const activities = views.map(({ activity }) => activity);
  const tasks = tasksIn(views, booklet, role, today);
  const awaiting = (turn: Task['turn']): number => tasks.filter((task) => task.turn === turn).length;
  return {
    finished,
    percent: bookletCompletion(booklet, activities).percent,
    toValidate: awaiting('validate'),
    toAnswer: awaiting('answer'),
    late: finished ? 0 : activities.filter((activity) => isLate(activity, today)).length,
  };
});

export function waitingIn({ toValidate, toAnswer }: Standing): number {
  return toValidate + toAnswer;
}

export function standingGroupOf(standing: Standing): (typeof standingGroups)[number] {
  if (waitingIn(standing) + standing.late + standing.unread > 0) return 'needYou';
  return standing.finished ? 'finished' : 'upToDate';
}

/** Those with the most waiting come first, and the rest by name. */
export function selectStandings(state: AppState, role: BookletRole, today: Day): Standing[] {
  return selectBookletsByName(state)
    .map((booklet) => {
      const { id } = booklet.enrollment;
      const remembered = state.cache.unopened[id];
      if (remembered) return { id, booklet, ...remembered };
      const work = workIn(selectActivityViews(state, id), booklet, role, today);
      return { id, booklet, unread: selectUnreadCount(state, id), ...work };
    })
    .sort((one, other) => waitingIn(other) - waitingIn(one) || other.late - one.late);
}
