import type { Day } from '@tenon/domain';
import { use } from 'react';
import { ClockContext } from '../shell/ClockProvider';

/** Today in the organization's time zone. It rolls over at midnight. */
export function useToday(): Day {
  return use(ClockContext).today;
}
