import { useCallback } from 'react';
import { selectBooklet, selectBooklets, type Booklet } from '../redux/booklets';
import { selectMe } from '../redux/lookups';
import type { AppState } from '../redux/store';
import { useAppSelector } from './useAppSelector';
import { useAccount } from './useServices';

function currentFirst(one: Booklet, other: Booklet): number {
  const isOver = ({ cohort, enrollment }: Booklet): number =>
    Number(cohort.closed || enrollment.endedOn !== null);
  return isOver(one) - isOver(other) || other.cohort.startDate.localeCompare(one.cohort.startDate);
}

export function selectChosenBooklet(state: AppState): Booklet | undefined {
  const chosen = selectBooklet(state, state.notes.chosenEnrollmentId ?? '');
  if (chosen || selectMe(state)?.role !== 'apprentice') return chosen;
  return [...selectBooklets(state)].sort(currentFirst)[0];
}

/** The booklet that the tabs show. Until an apprentice chooses another, it is that of their current training. */
export function useBooklet(): Booklet | undefined {
  return useAppSelector(selectChosenBooklet);
}

export function useChooseBooklet(): (enrollmentId: string | null) => void {
  const { notes } = useAccount();
  // The choice holds at once. If it cannot be stored, it is only forgotten at the next start.
  return useCallback(
    (enrollmentId) => void notes.set('chosenEnrollmentId', enrollmentId).catch(() => undefined),
    [notes],
  );
}
