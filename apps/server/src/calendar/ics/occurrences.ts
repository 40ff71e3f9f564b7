import { daySchema, limits, type DayRange } from '@tenon/domain';
import type ICAL from 'ical.js';
import { expandRule, hasEnd } from './repeats';
import { dayOf, timesOf, zoneOf } from './times';
import { EventFault, type Fault } from './words';

export interface Occurrence extends DayRange {
  title: string;
  allDay: boolean;
}

export interface Setting {
  timeZone: string;
  /** The cohort's dates, when the file is read for one. */
  training?: DayRange;
}

const hour = 3_600;

function rulesOf(event: ICAL.Component): ICAL.Recur[] {
  return event.getAllProperties('rrule').map((property) => property.getFirstValue() as ICAL.Recur);
}

function secondsOf(event: ICAL.Component, start: ICAL.Time): number {
  const [end] = timesOf(event, 'dtend');
  const duration = event.getFirstPropertyValue('duration') as ICAL.Duration | null;
  const seconds = end ? end.toUnixTime() - start.toUnixTime() : (duration?.toSeconds() ?? 0);
  if (seconds < 0) throw new EventFault('endBeforeStart');
  if (seconds >= limits.highlightYears * 366 * 24 * hour) throw new EventFault('tooLong');
  return seconds;
}

/** The days of an event and of its repeats, less those that are excluded or that another event replaces. */
export function occurrencesOf(
  event: ICAL.Component,
  title: string,
  replaced: ICAL.Time[],
  { timeZone, training }: Setting,
): Occurrence[] {
  const [first] = timesOf(event, 'dtstart');
  if (!first) throw new EventFault('badDate');
  const seconds = secondsOf(event, first);
  const zone = zoneOf(event, timeZone);
  const rules = event.hasProperty('recurrence-id') ? [] : rulesOf(event);
  const repeats = rules.flatMap((rule) => expandRule(rule, first, zone, training?.end));
  const starts = [...(rules.length > 0 ? repeats : [first]), ...timesOf(event, 'rdate')];
  if (starts.length === 0) throw new EventFault('never');

  const occurrences = starts.map((time) => {
    const start = dayOf(time, zone);
    // A baker's night shift belongs to the day on which it starts. A day has 23 hours once a year.
    if (seconds < 23 * hour) return { title, start, end: start, allDay: time.isDate };
    return { title, start, end: dayOf(time, zone, seconds - 1), allDay: dayOf(time, zone, -1) < start };
  });
  const tooMany = occurrences.length > limits.importRows;
  if (tooMany) return occurrences;
  if (!daySchema.safeParse(occurrences.at(-1)?.end).success) throw new EventFault('badDate');
  const excluded = new Set([...timesOf(event, 'exdate'), ...replaced].map((time) => dayOf(time, zone)));
  return occurrences.filter(({ start }) => !excluded.has(start));
}

/** What the admin should know about an event that was read all the same. */
export function caveatOf(event: ICAL.Component): Fault | undefined {
  if (event.getFirstProperty('recurrence-id')?.getFirstParameter('range')) return 'laterRepeats';
  return rulesOf(event).every(hasEnd) ? undefined : 'endlessCut';
}
