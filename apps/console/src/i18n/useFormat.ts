import { dayIn, daysBetween, type Day } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useOrganization } from '../api/organization';

export interface Format {
  /** 14 Sept 2026 */
  day(day: Day): string;
  /** 14 Sept */
  shortDay(day: Day): string;
  /** 1 Sept 2026 – 31 Aug 2027 */
  dayRange(start: Day, end: Day): string;
  /** 14 Sept 2026, 09:30, in the organization's time zone */
  instant(instant: string): string;
  /** Today, Yesterday, 12 days ago */
  daysAgo(instant: string): string;
  number(value: number): string;
  /** 41%, or a dash when there is nothing to count */
  percent(percent: number | null): string;
}

function createFormat(language: string, timeZone: string): Format {
  const locale = language === 'en' ? 'en-GB' : language;
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const shortDays = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  const instants = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short', timeZone });
  const distances = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });
  const numbers = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });
  return {
    day: (day) => days.format(new Date(day)),
    shortDay: (day) => shortDays.format(new Date(day)),
    dayRange: (start, end) => days.formatRange(new Date(start), new Date(end)),
    instant: (instant) => instants.format(new Date(instant)),
    daysAgo(instant) {
      const distance = daysBetween(dayIn(timeZone, new Date()), dayIn(timeZone, new Date(instant)));
      return distances.format(distance, 'day').replace(/^./, (letter) => letter.toUpperCase());
    },
    number: (value) => numbers.format(value),
    percent: (percent) => (percent === null ? '—' : percents.format(percent / 100)),
  };
}

// Building formatters is slow, and every cell of a table may ask for them.
const formats: Record<string, Format> = {};

/** Dates and figures as a person writes them, in the console's language. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const { timeZone } = useOrganization();
  return (formats[`${language} ${timeZone}`] ??= createFormat(language, timeZone));
}
