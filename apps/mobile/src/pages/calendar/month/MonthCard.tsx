import { layOutMonth, monthOf, type Day } from '@tenon/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { useDates } from '../../../hooks/useDates';
import { useToday } from '../../../hooks/useToday';
import { Legend } from '../Legend';
import type { BookletSchedule } from '../schedule';
import { Stepper } from '../Stepper';
import { Swipe } from '../Swipe';
import { useCalendarWords } from '../useCalendarWords';
import { WeekdayInitials, WeekRow } from '../WeekRow';

export interface MonthProps {
  schedule: BookletSchedule;
  /** The month on show is this day's. */
  chosen: Day;
  onChoose(day: Day): void;
  onOpenMonth(month: Day): void;
}

export function MonthCard({ schedule, chosen, onChoose, onOpenMonth }: MonthProps): ReactNode {
  const words = useCalendarWords();
  const today = useToday();
  const weeks = layOutMonth(schedule, monthOf(chosen), useDates().firstWeekday);
  const step = (direction: number): void => onOpenMonth(monthOf(chosen, direction));

  return (
    <Card summary style={styles.card}>
      <Stepper
        title={words.month(chosen)}
        shortTitle={words.month(chosen, 'MMM YYYY')}
        unit="month"
        onStep={step}
        onToday={() => onChoose(today)}
      />
      <WeekdayInitials />
      <Swipe onStep={step}>
        <View style={styles.weeks}>
          {weeks.map((days, row) => (
            <WeekRow key={row} days={days} chosen={chosen} onChoose={onChoose} />
          ))}
        </View>
      </Swipe>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, overflow: 'hidden' },
  weeks: { gap: 4, marginTop: 2 },
});
