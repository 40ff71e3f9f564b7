import {
  foldText,
  layOutDays,
  overlaps,
  staysIn,
  type CalendarDay,
  type DayRange,
  type Stay,
} from '@tenon/domain';
import { useMemo } from 'react';
import { sameItems, useAppSelector } from '../../../hooks/useAppSelector';
import { useToday } from '../../../hooks/useToday';
import { selectBooklets, type Booklet } from '../../../redux/booklets';
import { selectSchedule, trainingRange, type DueActivity } from '../schedule';

export interface ApprenticeWeek {
  booklet: Booklet;
  days: CalendarDay<DueActivity>[];
  stays: Stay[];
  dues: DueActivity[];
  lateBefore: number;
}

/** The week of each apprentice who is in training then, by name. */
export function useApprenticeWeeks({ start, end }: DayRange): ApprenticeWeek[] {
  const today = useToday();
  const booklets = useAppSelector(selectBooklets);
  const schedules = useAppSelector(
    (state) => booklets.map((booklet) => selectSchedule(state, booklet, today)),
    sameItems,
  );

  return useMemo(() => {
    const week = { start, end };
    const weeks = booklets.flatMap((booklet, index) => {
      const schedule = schedules[index];
      if (!schedule || booklet.apprentice.deleted || !overlaps(trainingRange(booklet), week)) return [];
      const days = layOutDays(schedule, week);
      const lateBefore = schedule.dues.filter(
        ({ mark, dueDate }) => mark === 'late' && dueDate < start,
      ).length;
      const name = foldText(booklet.apprentice.displayName);
      return {
        booklet,
        name,
        days,
        stays: staysIn(days),
        dues: days.flatMap(({ dues }) => dues),
        lateBefore,
      };
    });
    return weeks.sort((one, other) => one.name.localeCompare(other.name));
  }, [booklets, schedules, start, end]);
}
