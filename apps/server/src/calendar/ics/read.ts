import { clipTo, limits, overlaps, type CalendarPreview, type Language } from '@tenon/domain';
import type ICAL from 'ical.js';
import { Refusal } from '../../http/refusal';
import { decodeText } from '../../imports/decodeText';
import { isCancelled, readEntries, type Entry } from './entries';
import { foldOccurrences } from './fold';
import { caveatOf, occurrencesOf, type Occurrence, type Setting } from './occurrences';
import { RunawayRepeat } from './repeats';
import { timesOf } from './times';
import { EventFault, importWords, type Fault } from './words';

/** Some tools fold a long line in the middle of a letter. This moves the fold to just after it. */
function mendFolds(content: Buffer): Buffer {
  return Buffer.from(content.toString('latin1').replace(/(\r?\n[ \t])([\x80-\xbf]+)/g, '$2$1'), 'latin1');
}

/** Reads an iCalendar file as highlights, and says what it leaves out. */
export function readCalendarFile(content: Buffer, setting: Setting, language: Language): CalendarPreview {
  const say = importWords[language];
  const { text, guess } = decodeText(mendFolds(content)) ?? {};
  if (!text || !/^\s*BEGIN:V(CALENDAR|EVENT)/i.test(text))
    throw new Refusal('unreadable_file', say.notCalendar);

  const problems: CalendarPreview['problems'] = [];
  const report = ({ line, title }: Entry, fault: Fault): void =>
    void problems.push({ line, message: say.about(title, say.faults[fault]) });
  function checkLimit(eventCount: number): void {
    if (eventCount > limits.importRows) throw new Refusal('too_large', say.tooMany);
  }

  const entries: Entry[] = [];
  for (const entry of readEntries(text)) checkLimit(entries.push(entry));

  const occurrences: Occurrence[] = [];
  const replacedByUid = new Map<unknown, ICAL.Time[]>();
  let cancelled = 0;
  function take(entry: Entry): void {
    const { event, title } = entry;
    if (!event) throw new EventFault('unreadable');
    const uid = event.getFirstPropertyValue('uid');
    const replaced = replacedByUid.get(uid) ?? [];
    const replaces = timesOf(event, 'recurrence-id');
    replaced.push(...replaces);
    replacedByUid.set(uid, replaced);
    if (isCancelled(event)) {
      cancelled += 1;
      return;
    }
    occurrences.push(...occurrencesOf(event, title, replaces.length > 0 ? [] : replaced, setting));
    const caveat = caveatOf(event);
    if (caveat) report(entry, caveat);
  }

  // An event that replaces one repeat is read before its series, wherever it stands in the file.
  const rank = ({ event }: Entry): number => (event?.hasProperty('recurrence-id') ? 0 : 1);
  for (const entry of entries.toSorted((one, other) => rank(one) - rank(other))) {
    try {
      take(entry);
    } catch (error) {
      if (error instanceof RunawayRepeat)
        throw new Refusal('unreadable_file', say.impossibleRepeat(entry.line));
      report(entry, error instanceof EventFault ? error.fault : 'unreadable');
    }
    checkLimit(occurrences.length);
  }

  const { training } = setting;
  const inside = occurrences.filter((occurrence) => !training || overlaps(occurrence, training));
  const rows = foldOccurrences(inside, language);
  if (cancelled > 0) problems.push({ message: say.cancelled(cancelled) });
  if (inside.length < occurrences.length)
    problems.push({ message: say.outside(occurrences.length - inside.length) });
  if (!/END:VCALENDAR/i.test(text)) problems.push({ message: say.cutShort });
  if (rows.length + problems.length === 0) problems.push({ message: say.noEvents });
  if (guess) problems.push({ message: say.guessedEncoding(guess.name, guess.value) });
  return { rows: training ? clipTo(training, rows) : rows, problems };
}
