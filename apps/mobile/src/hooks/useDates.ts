import { use } from 'react';
import type { Dates } from '../i18n/dates';
import { ClockContext } from '../shell/ClockProvider';

export function useDates(): Dates {
  return use(ClockContext).dates;
}
