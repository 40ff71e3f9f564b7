import type { AgendaEntry } from '@tenon/domain';
import type { ReactNode } from 'react';
import { DueRow } from './DueRow';
import { HighlightRow } from './HighlightRow';
import type { DueActivity } from './schedule';

export type Entry = AgendaEntry<DueActivity>;

export function keyOf(entry: Entry): string {
  return 'due' in entry ? entry.due.activity.id : entry.highlight.id + entry.start;
}

export function EntryRow({
  entry,
  dues,
  tile,
}: {
  entry: Entry;
  dues: DueActivity[];
  tile?: ReactNode;
}): ReactNode {
  return 'due' in entry ? (
    <DueRow due={entry.due} tile={tile} />
  ) : (
    <HighlightRow highlight={entry.highlight} dues={dues} tile={tile} />
  );
}
