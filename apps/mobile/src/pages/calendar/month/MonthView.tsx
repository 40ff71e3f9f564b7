import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useScrollProps } from '../../../components/Screen';
import { DayAgenda } from './DayAgenda';
import { MonthCard } from './MonthCard';
import type { MonthProps } from './MonthGrids';

export function MonthView(props: MonthProps): ReactNode {
  const { schedule } = props;
  const { t } = useTranslation();
  const planned = schedule.highlights.length + schedule.dues.length > 0;
  return (
    <ScrollView {...useScrollProps()}>
      {!planned && (
        <Notice tone="accent" title={t('calendar.empty.title')} message={t('calendar.empty.hint')} />
      )}
      <MonthCard {...props} />
      {planned && <FollowingAgenda {...props} />}
    </ScrollView>
  );
}

/** The grid answers the finger first, and the rows under it follow. */
function FollowingAgenda({ schedule, chosen }: MonthProps): ReactNode {
  return <DayAgenda schedule={schedule} day={useDeferredValue(chosen)} />;
}
