import { dayMoment, daysBetween, type Day, type Language } from '@tenon/domain';
import { getCalendars, getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/en-gb';
import 'moment/locale/fr';

// Loading a locale also makes it the default.
moment.locale('en');

/** Dates in the app's language, and in the order and clock of the device's region. Instants are ISO strings. */
export interface Dates {
  /** moment's name for the locale. */
  locale: string;
  /** From 1 (Monday) to 7 (Sunday). */
  firstWeekday: number;
  /** In any pattern of moment's. */
  format(day: Day, pattern: string): string;
  /** "5 Jan", with the year when it is far enough to be in doubt. */
  short(day: Day): string;
  /** "Mon 18 Jan" */
  withWeekday(day: Day): string;
  /** "1 Sep 2026" */
  withYear(day: Day): string;
  /** "Thursday 7 January" */
  long(day: Day): string;
  /** "today", "in 8 days", "2 days ago" */
  relative(day: Day): string;
  /** "08:12" */
  time(instant: string): string;
  /** "today at 08:12", "5 Jan at 08:12" */
  dayAndTime(instant: string): string;
  /** The day of an instant, on the device's clock. */
  dayOf(instant: string): Day;
}

const daysWithoutYear = 240;
const nearDays = ['yesterday', 'today', 'tomorrow'] as const;

export function createDates(language: Language, today: Day, t: TFunction): Dates {
  const monthFirst = language === 'en' && getLocales()[0].regionCode === 'US';
  const locale = language === 'en' && !monthFirst ? 'en-gb' : language;
  // The device counts weekdays from Sunday.
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  // French says "1er", and plain numbers for the other days.
  const dayPattern = language === 'fr' ? 'Do' : 'D';
  const timePattern = language === 'fr' || (uses24hourClock ?? !monthFirst) ? 'HH:mm' : 'h:mm A';

  const format = (day: Day, pattern: string): string => dayMoment(day).locale(locale).format(pattern);
  const dates: Dates = {
    locale,
    firstWeekday: (firstWeekday ?? 2) - 1 || 7,
    format,
    short: (day) =>
      Math.abs(daysBetween(today, day)) > daysWithoutYear
        ? dates.withYear(day)
        : format(day, monthFirst ? 'MMM D' : 'D MMM'),
    withWeekday: (day) => format(day, monthFirst ? 'ddd, MMM D' : 'ddd D MMM'),
    withYear: (day) => format(day, 'll'),
    long: (day) => format(day, monthFirst ? 'dddd, MMMM D' : `dddd ${dayPattern} MMMM`),
    relative(day) {
      const days = daysBetween(today, day);
      const near = nearDays[days + 1];
      if (near) return t(`common.dates.${near}`);
      return t(days > 0 ? 'common.dates.inDays' : 'common.dates.daysAgo', { days: Math.abs(days) });
    },
    time: (instant) => moment(instant).format(timePattern),
    dayAndTime(instant) {
      const day = dates.dayOf(instant);
      // The time is on the device's clock, whose day may not be the organization's.
      const near = nearDays[daysBetween(dates.dayOf(new Date().toISOString()), day) + 1];
      return t('common.dates.dayAtTime', {
        day: near ? t(`common.dates.${near}`) : dates.short(day),
        time: dates.time(instant),
      });
    },
    dayOf: (instant) => moment(instant).format('YYYY-MM-DD'),
  };
  return dates;
}
