import { dayIn, daySchema, isTimeZone, type Day } from '@tenon/domain';
import ICAL from 'ical.js';
import { EventFault } from './words';

// A time written in a named zone, or in none, falls on the day that it reads. So only UTC times are
// converted, and a file needs no VTIMEZONE.

const utcNames = /^(etc\/)?(utc|gmt|z)$/i;

/** Every day or time that an event gives under a name. */
export function timesOf(event: ICAL.Component, name: string): ICAL.Time[] {
  return event.getAllProperties(name).flatMap((property) => {
    const inUtc = utcNames.test(property.getFirstParameter('tzid') ?? '');
    const [, , , ...values] = property.toJSON() as unknown[];
    return values.map((value) => {
      // Checked as text, since ical.js would turn 31 February into a day of March.
      const [, day = '', clock, zulu] = /^(.{10})(T\d\d:\d\d:\d\d)?(Z)?/.exec(String(value)) ?? [];
      if (!daySchema.safeParse(day).success) throw new EventFault('badDate');
      return clock
        ? ICAL.Time.fromDateTimeString(day + clock + (zulu || inUtc ? 'Z' : ''))
        : ICAL.Time.fromDateString(day);
    });
  });
}

/** The zone in which an event's UTC times are read: its own if it names one, or else the organization's. */
export function zoneOf(event: ICAL.Component, organizationZone: string): string {
  const named = event.getFirstProperty('dtstart')?.getFirstParameter('tzid');
  // Only a repeat can mix the two forms, and looking a zone up is slow.
  const matters = named && !utcNames.test(named) && event.hasProperty('rrule');
  return matters && isTimeZone(named) ? named : organizationZone;
}

export function isUtc(time: ICAL.Time): boolean {
  return !time.isDate && time.zone === ICAL.Timezone.utcTimezone;
}

export function dayOf(time: ICAL.Time, zone: string, secondsLater = 0): Day {
  return dayIn(isUtc(time) ? zone : 'UTC', new Date((time.toUnixTime() + secondsLater) * 1000));
}

/** What clocks in the zone read at a UTC time. */
export function wallClock(time: ICAL.Time, timeZone: string): ICAL.Time {
  return ICAL.Time.fromDateTimeString(
    time.toJSDate().toLocaleString('sv-SE', { timeZone }).replace(' ', 'T'),
  );
}
