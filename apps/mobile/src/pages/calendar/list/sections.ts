import { monthOf, type Agenda, type Day } from '@tenon/domain';
import type { Entry } from '../EntryRow';
import type { DueActivity } from '../schedule';

export interface Section {
  key: 'overdue' | Day;
  month: Day;
  data: Entry[];
}

function byMonth(entries: Entry[], earliest: Day = ''): Section[] {
  const sections: Section[] = [];
  for (const entry of entries) {
    const month = monthOf(entry.start < earliest ? earliest : entry.start);
    if (sections.at(-1)?.month !== month) sections.push({ key: month, month, data: [] });
    sections.at(-1)?.data.push(entry);
  }
  return sections;
}

/** What is overdue, then from today on. A period that is still running counts as this month's. */
export function sectionsAhead({ overdue, ahead }: Agenda<DueActivity>, today: Day): Section[] {
  const late = overdue.length > 0 ? [{ key: 'overdue', month: monthOf(today), data: overdue }] : [];
  return [...late, ...byMonth(ahead, today)];
}

/** The most recent comes first. */
export function sectionsPast({ past }: Agenda<DueActivity>): Section[] {
  return byMonth([...past].reverse());
}
