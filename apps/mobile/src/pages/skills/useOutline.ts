import type { LatestRatings, SkillBlock } from '@tenon/domain';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useMe } from '../../hooks/usePeople';
import { outlineOf, type Line } from './outline';

export interface Filter {
  search: string;
  /** Only the skills that nobody in my role has rated. */
  unrated: boolean;
}

export const noFilter: Filter = { search: '', unrated: false };

/** A framework with more skills than this opens on its first block alone. */
const fewSkills = 12;

interface Outline {
  lines: Line[];
  filter: Filter;
  setFilter(filter: Filter): void;
  setOpen(blockId: string, open: boolean): void;
}

export function useOutline(blocks: SkillBlock[], latest: Map<string, LatestRatings>): Outline {
  const { role } = useMe();
  const [view, setView] = useState({ filter: noFilter, opened: {} as Record<string, boolean> });
  // Typing never waits for the list.
  const { filter, opened } = useDeferredValue(view);

  const lines = useMemo(() => {
    const allOpen =
      filter.search !== '' || filter.unrated || blocks.flatMap(({ skills }) => skills).length <= fewSkills;
    return outlineOf(blocks, {
      search: filter.search,
      wanted: ({ id }) => !filter.unrated || !latest.get(id)?.[role],
      isOpen: ({ id }, index) => opened[id] ?? (allOpen || index === 0),
    });
  }, [blocks, latest, role, filter, opened]);

  return {
    lines,
    filter: view.filter,
    setFilter: (next) => setView({ filter: next, opened: {} }),
    setOpen: useCallback(
      (blockId, open) => setView((held) => ({ ...held, opened: { ...held.opened, [blockId]: open } })),
      [],
    ),
  };
}
