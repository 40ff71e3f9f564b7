import { addDays, byStart } from '@tenon/domain';
import ical, { ICalEventTransparency } from 'ical-generator';
import type { FeedEvent } from './events';

const refreshSeconds = 60 * 60;

/** iCalendar has no way to write a control character, and a title is one line. */
function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function writeFeed(name: string, events: FeedEvent[], now: Date): string {
  const calendar = ical({
    name: oneLine(name),
    prodId: { company: 'Tenon', product: 'Calendar' },
    ttl: refreshSeconds,
    events: events.toSorted(byStart).map(({ id, title, start, end }) => ({
      id: `${id}@tenon`,
      summary: oneLine(title),
      allDay: true,
      start: new Date(start),
      // An all-day event ends on the first day that it no longer covers.
      end: new Date(addDays(end, 1)),
      stamp: now,
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  });
  return `${calendar.toString()}\r\n`;
}
