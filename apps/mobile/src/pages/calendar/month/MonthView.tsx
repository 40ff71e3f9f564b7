import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useScrollProps } from '../../../components/Screen';
import { DayAgenda } from './DayAgenda';
import { MonthCard, type MonthProps } from './MonthCard';

export function MonthView(props: MonthProps): ReactNode {
  const { schedule, chosen } = props;
  const { t } = useTranslation();
  // The grid answers the finger first, and the rows under it follow.
  const listedDay = useDeferredValue(chosen);
  const planned = schedule.highlights.length + schedule.dues.length > 0;
  return (
    <ScrollView {...useScrollProps()}>
      {!planned && (
        <Notice tone="accent" title={t('calendar.empty.title')} message={t('calendar.empty.hint')} />
      )}
      <MonthCard {...props} />
      {planned && <DayAgenda schedule={schedule} day={listedDay} />}
    </ScrollView>
  );
}
