import type { CalendarDay, Day, DistributionRow, Due, PlannedHighlight, Schedule } from '@tenon/domain';

export type DueDistribution = DistributionRow & Due;
export type Plan = Schedule<DueDistribution, PlannedHighlight>;
export type PlanDay = CalendarDay<DueDistribution, PlannedHighlight>;
export type HighlightValues = Omit<PlannedHighlight, 'source'>;

/** The dialog that is open over the planner. */
export type Task =
  | { name: 'highlight'; highlight: HighlightValues }
  | { name: 'due'; id: string; dueDate: Day }
  | { name: 'import' | 'copy' };

/** A distribution is late as soon as one apprentice is, and done once they all are. */
export function withMark(distribution: DistributionRow): DueDistribution {
  const { late, todo, inProgress, submitted, validated } = distribution.tally;
  const done = todo + inProgress === 0 && submitted + validated > 0;
  if (late > 0) return { ...distribution, mark: 'late' };
  return { ...distribution, mark: done ? 'done' : 'open' };
}
