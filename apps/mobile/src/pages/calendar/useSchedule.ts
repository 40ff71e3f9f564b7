import { sameItems, useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import type { Booklet } from '../../redux/booklets';
import { selectSchedule, type BookletSchedule } from './schedule';

function shownIn({ dues }: BookletSchedule): object[] {
  return dues.map(({ activity: { id, state }, template, dueDate, mark }) => ({
    id,
    state,
    template,
    dueDate,
    mark,
  }));
}

/** It does not follow the answers, or the calendar would be drawn again at each keystroke in a form above it. */
export function useSchedule(booklet: Booklet): BookletSchedule {
  const today = useToday();
  return useAppSelector(
    (state) => selectSchedule(state, booklet, today),
    (one, other) =>
      one === other || (one.highlights === other.highlights && sameItems(shownIn(one), shownIn(other))),
  );
}
