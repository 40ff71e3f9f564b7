import { dayIn, type Day, type Language } from '@tenon/domain';
import memoize from 'memoize';
import type { RecordContents } from '../contents';
import { recordWords, type RecordWords } from './words';

/** One record's words, with its way of writing dates, shares and names. */
export interface Wording extends RecordWords {
  longDay(day: Day): string;
  shortDay(day: Day): string;
  /** The day of an instant, in the organization's time zone. */
  dayOf(instant: string): string;
  percent(percent: number | null): string;
  nameOf(userId: string): string;
}

export function wordingOf({ organization, people }: RecordContents, language: Language): Wording {
  const words = recordWords[language];
  const percents = new Intl.NumberFormat(words.locale, { style: 'percent' });

  function dayWriter(dateStyle: 'long' | 'medium'): (day: Day) => string {
    const { format } = new Intl.DateTimeFormat(words.locale, { dateStyle, timeZone: 'UTC' });
    return (day) => format(new Date(day)).replace(/^1(?=\s)/, words.firstOfMonth);
  }

  const shortDay = memoize(dayWriter('medium'));
  return {
    ...words,
    shortDay,
    longDay: dayWriter('long'),
    dayOf: (instant) => shortDay(dayIn(organization.timeZone, new Date(instant))),
    percent: (percent) => (percent === null ? '—' : percents.format(percent / 100)),
    nameOf: (userId) => people.get(userId)?.displayName || words.deletedUser,
  };
}
