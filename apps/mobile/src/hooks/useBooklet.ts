import type { Day } from '@tenon/domain';
import { useCallback } from 'react';
import { selectBooklet, selectBooklets, type Booklet } from '../redux/booklets';
import { selectMe } from '../redux/lookups';
import type { AppState } from '../redux/store';
import { useAppSelector } from './useAppSelector';
import { useAccount } from './useServices';
import { useToday } from './useToday';

function currentFirst(one: Booklet, other: Booklet, today: Day): number {
  const isOver = ({ cohort, enrollment }: Booklet): number =>
    Number(cohort.closed || enrollment.endedOn !== null);
  const isToCome = ({ cohort }: Booklet): number => Number(cohort.startDate > today);
  return (
    isOver(one) - isOver(other) ||
    isToCome(one) - isToCome(other) ||
    other.cohort.startDate.localeCompare(one.cohort.startDate)
  );
}

export function selectChosenBooklet(state: AppState): Booklet | undefined {
  return selectBooklet(state, state.notes.chosenEnrollmentId ?? '');
}

function selectShownBooklet(state: AppState, today: Day): Booklet | undefined {
  const chosen = selectChosenBooklet(state);
  if (chosen || selectMe(state)?.role !== 'apprentice') return chosen;
  return [...selectBooklets(state)].sort((one, other) => currentFirst(one, other, today))[0];
}

/** The booklet that the tabs show. Until an apprentice chooses another, it is that of their current training. */
export function useBooklet(): Booklet | undefined {
  const today = useToday();
  return useAppSelector((state) => selectShownBooklet(state, today));
}

export function useChooseBooklet(): (enrollmentId: string | null) => void {
  const { notes } = useAccount();
  // The choice holds at once. If it cannot be stored, it is only forgotten at the next start.
  return useCallback(
    (enrollmentId) => void notes.set('chosenEnrollmentId', enrollmentId).catch(() => undefined),
    [notes],
  );
}
