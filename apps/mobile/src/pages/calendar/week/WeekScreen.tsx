import { addDays, periodKinds, weekAround } from '@tenon/domain';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Screen, useScrollProps } from '../../../components/Screen';
import { useDates } from '../../../hooks/useDates';
import { useToday } from '../../../hooks/useToday';
import { layout } from '../../../theme/layout';
import { kindIcons } from '../kindIcons';
import { Stepper } from '../Stepper';
import { useCalendarWords } from '../useCalendarWords';
import { ApprenticeWeekCard } from './ApprenticeWeekCard';
import { useApprenticeWeeks, type ApprenticeWeek } from './useApprenticeWeeks';

/** One week across all the apprentices that a tutor or a referent follows. */
export function WeekScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const week = weekAround(addDays(useToday(), weeksAhead * 7), useDates().firstWeekday);
  const apprentices = useApprenticeWeeks(week);

  return (
    <Screen
      header={<BackHeader title={t('calendar.week.title')} caption={t('calendar.week.entry')} />}
      scroll={false}
    >
      <FlatList
        {...useScrollProps()}
        data={apprentices}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={({ booklet }) => booklet.enrollment.id}
        renderItem={({ item }) => <ApprenticeWeekCard {...item} />}
        ListHeaderComponent={
          <Card summary style={styles.summary}>
            <Stepper
              title={words.range(week)}
              unit="week"
              onStep={(direction) => setWeeksAhead(weeksAhead + direction)}
              onToday={() => setWeeksAhead(0)}
            />
            <Totals apprentices={apprentices} />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Calendar}
            title={t('calendar.week.emptyTitle')}
            hint={t('calendar.week.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function Totals({ apprentices }: { apprentices: ApprenticeWeek[] }): ReactNode {
  const { t } = useTranslation();
  const due = apprentices.flatMap(({ dues }) => dues).filter(({ mark }) => mark !== 'done');
  return (
    <View style={layout.chips}>
      {periodKinds.map((place) => {
        const count = apprentices.filter(({ stays }) => stays.some(({ kind }) => kind === place)).length;
        return (
          count > 0 && (
            <Chip
              key={place}
              tone={place}
              icon={kindIcons[place]}
              label={t(`calendar.week.${place}`, { count })}
            />
          )
        );
      })}
      <Chip tone="other" label={t('calendar.week.due', { count: due.length })} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
