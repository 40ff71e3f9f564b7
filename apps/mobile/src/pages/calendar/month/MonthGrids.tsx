import { layOutMonth, monthOf, type Day } from '@tenon/domain';
import { Activity, memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../../hooks/useDates';
import { useToday } from '../../../hooks/useToday';
import type { BookletSchedule } from '../schedule';
import { WeekRow } from '../WeekRow';

export interface MonthProps {
  schedule: BookletSchedule;
  /** The month on show is this day's. */
  chosen: Day;
  onChoose(day: Day): void;
}

export function openingDayOf(month: Day, today: Day): Day {
  return month === monthOf(today) ? today : month;
}

/** The month's days. Those of its two neighbors are drawn ahead and hidden, so that a step has only to show them. */
export function MonthGrids({ chosen, ...props }: MonthProps): ReactNode {
  const today = useToday();
  return [-1, 0, 1].map((step) => {
    const month = monthOf(chosen, step);
    return (
      <Activity key={month} mode={step === 0 ? 'visible' : 'hidden'}>
        <MonthGrid {...props} chosen={step === 0 ? chosen : openingDayOf(month, today)} />
      </Activity>
    );
  });
}

const MonthGrid = memo(function MonthGrid({ schedule, chosen, onChoose }: MonthProps): ReactNode {
  const weeks = layOutMonth(schedule, monthOf(chosen), useDates().firstWeekday);
  // A swipe can end as a press on the day where it began, which would undo it. A hidden grid's effects are cleaned up.
  const shown = useRef(false);
  useLayoutEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  return (
    <View style={styles.weeks}>
      {weeks.map((days, row) => (
        <WeekRow key={row} days={days} chosen={chosen} onChoose={(day) => shown.current && onChoose(day)} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ weeks: { gap: 4, marginTop: 2 } });
