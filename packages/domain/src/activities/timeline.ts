import type { TimelineEntry } from '../records/activities';
import type { Author } from '../records/people';

type Writer = Pick<Author, 'userId' | 'deviceId'>;

export function isSameWriter(one: Writer, other: Writer): boolean {
  return one.userId === other.userId && one.deviceId === other.deviceId;
}

/** A run of saves from one device stays one entry, so that autosave does not lengthen the timeline. */
export function withEntry(timeline: TimelineEntry[], entry: TimelineEntry): TimelineEntry[] {
  if (entry.action !== 'save') return [...timeline, entry];
  // Saves by others don't break a run: two people often type side by side.
  const runStart = timeline.findLastIndex(({ action, conflict }) => action !== 'save' || conflict) + 1;
  const earlier = timeline.slice(runStart).find((save) => isSameWriter(save, entry));
  return [
    ...timeline.filter((kept) => kept !== earlier),
    { ...entry, changed: { ...earlier?.changed, ...entry.changed } },
  ];
}

/** The entry that last changed a question, provided that it did so after a given revision. */
export function lastChangeSince(
  timeline: TimelineEntry[],
  questionId: string,
  baseRev: number,
): TimelineEntry | undefined {
  let latest: TimelineEntry | undefined;
  for (const entry of timeline) {
    if ((entry.changed[questionId] ?? 0) > (latest?.changed[questionId] ?? baseRev)) latest = entry;
  }
  return latest;
}
