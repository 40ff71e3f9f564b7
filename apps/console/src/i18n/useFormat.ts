import { upperFirst } from '@mantine/hooks';
import { dayIn, daysBetween, type Day } from '@tenon/domain';
import dayjs from 'dayjs';
import { createContext, use } from 'react';

export interface Format {
  /** 14 Sep 2026 */
  day(day: Day): string;
  /** 14 Sep */
  shortDay(day: Day): string;
  /** Sep 2026 */
  month(day: Day): string;
  /** 1 Sep 2026 – 31 Aug 2027, or 4 – 15 Jan 2027 */
  dayRange(start: Day, end: Day): string;
  /** 14 Sep 2026, 09:30, in the organization's time zone */
  instant(instant: string): string;
  /** Today, Yesterday, 12 days ago */
  daysAgo(instant: string): string;
  number(value: number): string;
  /** 41%, or a dash when there is nothing to count */
  percent(percent: number | null): string;
}

export const dayPattern = 'D MMM YYYY';

export function createFormat(language: string, timeZone: string): Format {
  const distances = new Intl.RelativeTimeFormat(language, { numeric: 'auto' });
  const numbers = new Intl.NumberFormat(language);
  const percents = new Intl.NumberFormat(language, { style: 'percent' });
  const times = new Intl.DateTimeFormat(language, { timeStyle: 'short', hourCycle: 'h23', timeZone });
  const write = (day: Day, pattern = dayPattern): string => dayjs(day).locale(language).format(pattern);
  const dayOf = (instant: string): Day => dayIn(timeZone, new Date(instant));
  return {
    day: (day) => write(day),
    shortDay: (day) => write(day, 'D MMM'),
    month: (day) => write(day, 'MMM YYYY'),
    dayRange(start, end) {
      if (start === end) return write(end);
      const same = (unit: 'month' | 'year'): boolean => dayjs(start).isSame(end, unit);
      return `${write(start, same('month') ? 'D' : same('year') ? 'D MMM' : dayPattern)} – ${write(end)}`;
    },
    instant: (instant) => `${write(dayOf(instant))}, ${times.format(new Date(instant))}`,
    daysAgo: (instant) =>
      upperFirst(distances.format(daysBetween(dayIn(timeZone, new Date()), dayOf(instant)), 'day')),
    number: (value) => numbers.format(value),
    percent: (percent) => (percent === null ? '—' : percents.format(percent / 100)),
  };
}

export const FormatContext = createContext<Format | null>(null);

/** Dates and figures as a person writes them, in the console's language. */
export function useFormat(): Format {
  return use(FormatContext)!;
}
