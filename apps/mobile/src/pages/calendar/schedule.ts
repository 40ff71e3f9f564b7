import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  dueMarkOf,
  highlightsUntil,
  trainingEnd,
  type Day,
  type DayRange,
  type Due,
  type Highlight,
  type Schedule,
} from '@tenon/domain';
import { selectActivityViews, type ActivityView, type Booklet } from '../../redux/booklets';
import type { AppState } from '../../redux/store';

export type DueActivity = ActivityView & Due;
export type BookletSchedule = Schedule<DueActivity>;

const highlightsOf = weakMapMemoize((held: Highlight[], cohortId: string, endedOn: Day | null) =>
  highlightsUntil(
    held.filter((highlight) => highlight.cohortId === cohortId),
    endedOn,
  ),
);

const scheduleOf = weakMapMemoize(
  (highlights: Highlight[], views: ActivityView[], today: Day): BookletSchedule => ({
    highlights,
    dues: views
      .map((view) => ({ ...view, dueDate: view.activity.dueDate, mark: dueMarkOf(view.activity, today) }))
      .sort((one, other) => one.dueDate.localeCompare(other.dueDate)),
  }),
);

export function selectHighlights(state: AppState, { enrollment }: Booklet): Highlight[] {
  return highlightsOf(state.cache.highlights, enrollment.cohortId, enrollment.endedOn);
}

export function selectSchedule(state: AppState, booklet: Booklet, today: Day): BookletSchedule {
  return scheduleOf(
    selectHighlights(state, booklet),
    selectActivityViews(state, booklet.enrollment.id),
    today,
  );
}

export function trainingRange({ enrollment, cohort }: Booklet): DayRange {
  return { start: cohort.startDate, end: trainingEnd(enrollment, cohort) };
}
