import { monthOf } from '@tenon/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { useToday } from '../../../hooks/useToday';
import { Legend } from '../Legend';
import { Stepper } from '../Stepper';
import { Swipe } from '../Swipe';
import { useCalendarWords } from '../useCalendarWords';
import { WeekdayInitials } from '../WeekRow';
import { MonthGrids, openingDayOf, type MonthProps } from './MonthGrids';

export function MonthCard({ schedule, chosen, onChoose }: MonthProps): ReactNode {
  const words = useCalendarWords();
  const today = useToday();
  const step = (direction: number): void => onChoose(openingDayOf(monthOf(chosen, direction), today));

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
        <MonthGrids schedule={schedule} chosen={chosen} onChoose={onChoose} />
      </Swipe>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, overflow: 'hidden' } });
