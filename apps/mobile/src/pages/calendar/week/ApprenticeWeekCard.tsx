import { useNavigation } from '@react-navigation/native';
import { colors } from '@tenon/brand';
import { weekdayOf } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { useChooseBooklet } from '../../../hooks/useBooklet';
import { DueRow } from '../DueRow';
import { useCalendarWords } from '../useCalendarWords';
import { WeekdayInitials, WeekRow } from '../WeekRow';
import type { ApprenticeWeek } from './useApprenticeWeeks';

export function ApprenticeWeekCard({ booklet, days, stays, dues, lateBefore }: ApprenticeWeek): ReactNode {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const navigation = useNavigation();
  const chooseBooklet = useChooseBooklet();
  const name = booklet.apprentice.displayName;
  const places = stays.map(
    (stay) => `${t(`calendar.kinds.${stay.kind}`)} ${words.weekdays(stay.days.map(weekdayOf))}`,
  );

  function openCalendar(): void {
    chooseBooklet(booklet.enrollment.id);
    navigation.navigate('Home', { screen: 'Calendar' });
  }

  return (
    <Card style={styles.card}>
      <Row
        title={name}
        caption={places.join(' · ') || t('calendar.nothingPlanned')}
        leading={<Avatar name={name} size={38} />}
        chips={
          lateBefore > 0 && <Chip tone="late" label={t('calendar.week.lateBefore', { count: lateBefore })} />
        }
        onPress={openCalendar}
      />
      <View style={styles.days}>
        <WeekdayInitials />
        <WeekRow days={days} />
      </View>
      {dues.map((due) => (
        <View key={due.activity.id} style={styles.due}>
          <DueRow due={due} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  days: { gap: 2, marginTop: -4, paddingHorizontal: 14, paddingBottom: 14 },
  due: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
