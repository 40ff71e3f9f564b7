import moment from 'moment';

/** A calendar day as `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

/** The day at midnight UTC, so that neither the device's zone nor daylight saving can shift it. */
export function dayMoment(day: Day): moment.Moment {
  return moment.utc(Date.parse(day));
}

export function toDay(utcMoment: moment.Moment): Day {
  return utcMoment.toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return toDay(dayMoment(day).add(count, 'days'));
}

/** Positive when `to` comes after `from`. */
export function daysBetween(from: Day, to: Day): number {
  return dayMoment(to).diff(dayMoment(from), 'days');
}

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The day that it is in a time zone at an instant. "Today" is this, in the organization's zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
