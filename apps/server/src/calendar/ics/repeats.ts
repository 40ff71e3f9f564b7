import { createContext, Script } from 'node:vm';
import { daySchema, limits, type Day } from '@tenon/domain';
import ICAL from 'ical.js';
import { isUtc, wallClock } from './times';
import { EventFault } from './words';

export class RunawayRepeat extends Error {}

const frequencies = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
// A sound rule fills a batch in a few milliseconds, so a busy server never takes it for a runaway.
const batch = { size: 250, deadlineMs: 750 };
const watched = { script: new Script('work()'), context: createContext() };

/** ical.js looks for ever for a day such as 30 February, and only `vm` can interrupt a loop. */
function withDeadline<Result>(work: () => Result): Result {
  try {
    return watched.script.runInContext(Object.assign(watched.context, { work }), {
      timeout: batch.deadlineMs,
    });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT'
      ? new RunawayRepeat()
      : error;
  }
}

function endOf(day: Day): ICAL.Time {
  return ICAL.Time.fromDateTimeString(`${day}T23:59:59`);
}

/** A rule's end, on the same clock as its start. */
function untilOf({ until }: ICAL.Recur, start: ICAL.Time, zone: string): ICAL.Time | null {
  if (until?.isDate) return endOf(until.toString());
  return until && isUtc(until) && !isUtc(start) ? wallClock(until, zone) : until;
}

/** Some tools write "for ever" as an end in the year 4500 or 9999. */
export function hasEnd({ count, until }: ICAL.Recur): boolean {
  return until ? daySchema.safeParse(until.toString().slice(0, 10)).success : !!count;
}

/** The starts that a rule gives, until there are more than a file may hold. An endless rule stops on `lastDay`. */
export function expandRule(rule: ICAL.Recur, start: ICAL.Time, zone: string, lastDay?: Day): ICAL.Time[] {
  if (!frequencies.includes(rule.freq)) throw new EventFault(rule.freq ? 'tooFrequent' : 'unreadable');
  const bounded = rule.clone();
  if (hasEnd(rule)) bounded.until = untilOf(rule, start, zone);
  else if (lastDay) bounded.until = endOf(lastDay);
  else throw new EventFault('endless');

  const starts: ICAL.Time[] = [];
  let iterator: ICAL.RecurIterator | undefined;
  function addBatch(): boolean {
    iterator ??= bounded.iterator(start);
    for (let next = iterator.next(); next; next = iterator.next()) {
      if (starts.push(next.clone()) % batch.size === 0) return true;
    }
    return false;
  }
  let more = true;
  while (more && starts.length <= limits.importRows) more = withDeadline(addBatch);
  return starts;
}
