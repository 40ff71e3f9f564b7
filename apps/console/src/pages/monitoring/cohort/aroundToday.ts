import { clamp } from '@mantine/hooks';
import type { CohortReport } from '@tenon/domain';

/** Where `count` activities in a row begin, so that most were due lately and a quarter come next. */
export function startAroundToday({ distributions, today }: CohortReport, count: number): number {
  const due = distributions.filter(({ dueDate }) => dueDate <= today).length;
  return clamp(due + Math.floor(count / 4) - count, 0, Math.max(0, distributions.length - count));
}
