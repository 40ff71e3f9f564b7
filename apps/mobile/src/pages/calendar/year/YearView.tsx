import { trainingYears, weekOfTraining, yearsLabel, type Day, type DayRange } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { useScrollProps } from '../../../components/Screen';
import { useDates } from '../../../hooks/useDates';
import { useToday } from '../../../hooks/useToday';
import { FeedRow } from '../feed/FeedRow';
import { Legend } from '../Legend';
import { RemindersRow } from '../RemindersRow';
import type { BookletSchedule } from '../schedule';
import { Stepper } from '../Stepper';
import { MonthStrip } from './MonthStrip';

interface Props {
  schedule: BookletSchedule;
  training: DayRange;
  /** It opens on this day's year. */
  chosen: Day;
  onOpenMonth(month: Day): void;
}

export function YearView({ schedule, training, chosen, onOpenMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const progress = weekOfTraining(training, useToday(), useDates().firstWeekday);
  const [shown, setShown] = useState(chosen);
  const years = trainingYears(training, schedule);
  const index = Math.max(
    0,
    years.findLastIndex(({ start }) => start <= shown),
  );
  const year = years[index]!;
  const step = (direction: number): void => setShown(years[index + direction]?.start ?? shown);

  return (
    <ScrollView {...useScrollProps()}>
      <Card summary style={styles.card}>
        <Stepper
          title={yearsLabel(year)}
          caption={progress && t('calendar.weekOf', progress)}
          unit="year"
          canStep={(direction) => index + direction in years}
          onStep={step}
        />
        {year.months.map((month) => (
          <MonthStrip key={month} schedule={schedule} month={month} onPress={() => onOpenMonth(month)} />
        ))}
        <Legend strong />
      </Card>
      <FeedRow />
      <RemindersRow />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
