import { layOutDays, overlaps, staysIn, type CalendarDay, type DayRange, type Stay } from '@tenon/domain';
import { useMemo } from 'react';
import { sameItems, useAppSelector } from '../../../hooks/useAppSelector';
import { useToday } from '../../../hooks/useToday';
import { selectBookletsByName, type Booklet } from '../../../redux/booklets';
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
  const booklets = useAppSelector(selectBookletsByName);
  const schedules = useAppSelector(
    (state) => booklets.map((booklet) => selectSchedule(state, booklet, today)),
    sameItems,
  );

  return useMemo(() => {
    const week = { start, end };
    return booklets.flatMap((booklet, index) => {
      const schedule = schedules[index];
      if (!schedule || booklet.apprentice.deleted || !overlaps(trainingRange(booklet), week)) return [];
      const days = layOutDays(schedule, week);
      const lateBefore = schedule.dues.filter(
        ({ mark, dueDate }) => mark === 'late' && dueDate < start,
      ).length;
      return { booklet, days, stays: staysIn(days), dues: days.flatMap(({ dues }) => dues), lateBefore };
    });
  }, [booklets, schedules, start, end]);
}
