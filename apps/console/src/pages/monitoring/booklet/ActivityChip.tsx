import { standingOf, type Activity } from '@tenon/domain';
import type { ReactNode } from 'react';
import { StandingChip } from '../parts/StandingChip';
import { useBooklet } from './useBooklet';

export function ActivityChip({
  activity,
}: {
  activity: Pick<Activity, 'state' | 'dueDate' | 'withdrawn'>;
}): ReactNode {
  const { today } = useBooklet();
  return <StandingChip standing={activity.withdrawn ? 'withdrawn' : standingOf(activity, today)} />;
}
