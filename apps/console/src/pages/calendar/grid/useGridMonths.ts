import { isWithin, layOutDays, monthRange, trainingOf, type Day, type PlannedHighlight } from '@tenon/domain';
import { useMemo } from 'react';
import { useCohort } from '../../cohorts/cohortTab';
import type { Plan } from '../plan';
import { usePlannerWords } from '../usePlannerWords';
import type { GridDay } from './DayCell';

/** The days of each month: as they are saved, or as a rhythm on preview would leave them. */
export function useGridMonths(
  months: Day[],
  plan: Plan,
  preview: PlannedHighlight[] | undefined,
): GridDay[][] {
  const cohort = useCohort();
  const words = usePlannerWords();
  return useMemo(
    () =>
      months.map((month) => {
        const saved = layOutDays(plan, monthRange(month));
        const days = preview ? layOutDays({ ...plan, highlights: preview }, monthRange(month)) : saved;
        return days.map((cell, index) => ({
          ...cell,
          label: words.spoken(cell),
          startsBand: cell.kind !== days[index - 1]?.kind,
          faded: cell.kind
            ? !!preview && cell.kind === saved[index]?.kind
            : !isWithin(trainingOf(cohort), cell.day),
        }));
      }),
    [months, plan, preview, cohort, words],
  );
}
