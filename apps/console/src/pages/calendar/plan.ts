import type { CalendarDay, Day, DistributionRow, Due, PlannedHighlight, Schedule } from '@tenon/domain';

export type DueDistribution = DistributionRow & Due;
export type Plan = Schedule<DueDistribution, PlannedHighlight>;
export type PlanDay = CalendarDay<DueDistribution, PlannedHighlight>;
export type HighlightValues = Omit<PlannedHighlight, 'source'>;

/** The dialog that is open over the planner. */
export type Task =
  | { name: 'highlight'; highlight: HighlightValues }
  | { name: 'due'; id: string; droppedOn?: Day }
  | { name: 'import' | 'copy' };
