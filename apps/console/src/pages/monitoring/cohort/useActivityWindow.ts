import { useMatches } from '@mantine/core';
import { clamp, useMediaQuery } from '@mantine/hooks';
import type { CohortReport } from '@tenon/domain';
import { useSearchParams } from 'react-router';
import { startAroundToday } from './aroundToday';

export interface ActivityWindow {
  /** The bounds of a slice of the cohort's distributions. */
  start: number;
  end: number;
  total: number;
  move(direction: -1 | 1): void;
}

const atOnce = { getInitialValueInEffect: false };

/** The activities that the grid has room for. The address keeps the first, so that coming back finds them again. */
export function useActivityWindow(cohort: CohortReport): ActivityWindow {
  const [address, setAddress] = useSearchParams();
  const onLaptop = useMatches({ base: 2, lg: 3, xl: 4 }, atOnce);
  const size = useMediaQuery('(min-width: 112em)', undefined, atOnce) ? 7 : onLaptop;

  const ids = cohort.distributions.map(({ id }) => id);
  const within = (index: number): number => clamp(index, 0, Math.max(0, ids.length - size));
  const asked = ids.indexOf(address.get('from') ?? '');
  const start = asked < 0 ? startAroundToday(cohort, size) : within(asked);

  function move(direction: -1 | 1): void {
    const from = ids[within(start + direction * size)]!;
    setAddress({ ...Object.fromEntries(address), from }, { replace: true, preventScrollReset: true });
  }
  return { start, end: Math.min(start + size, ids.length), total: ids.length, move };
}
