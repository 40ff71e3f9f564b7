import { agendaOf, highlightsOn } from '@tenon/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/labels';
import { Notice } from '../../../components/Notice';
import { useScrollProps } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { DueRow } from '../DueRow';
import { EntryRow, keyOf } from '../EntryRow';
import { HighlightRow } from '../HighlightRow';
import { useCalendarWords } from '../useCalendarWords';
import { MonthCard, type MonthProps } from './MonthCard';

const comingShown = 4;

export function MonthView(props: MonthProps): ReactNode {
  const { schedule, chosen } = props;
  const { t } = useTranslation();
  const words = useCalendarWords();
  const today = useToday();
  const { ahead } = useMemo(() => agendaOf(schedule, today), [schedule, today]);
  const highlights = highlightsOn(schedule.highlights, chosen);
  const dues = schedule.dues.filter(({ dueDate }) => dueDate === chosen);
  const coming = ahead
    .filter(({ start }) => start > chosen && start >= today)
    .filter((entry) => !('due' in entry) || entry.due.mark !== 'done')
    .slice(0, comingShown);
  const blank = schedule.highlights.length + schedule.dues.length === 0;

  return (
    <ScrollView {...useScrollProps()}>
      <MonthCard {...props} />
      {blank && <Notice tone="accent" title={t('calendar.empty.title')} message={t('calendar.empty.hint')} />}
      <SectionLabel>{words.day(chosen)}</SectionLabel>
      {dues.map((due) => (
        <DueRow key={due.activity.id} due={due} />
      ))}
      {highlights.map((highlight) => (
        <HighlightRow key={highlight.id} highlight={highlight} dues={schedule.dues} day={chosen} />
      ))}
      {highlights.length + dues.length === 0 && (
        <Card>
          <Text muted>{t('calendar.nothingPlanned')}</Text>
        </Card>
      )}
      {coming.length > 0 && <SectionLabel>{t('calendar.comingUp')}</SectionLabel>}
      {coming.map((entry) => (
        <EntryRow key={keyOf(entry)} entry={entry} dues={schedule.dues} />
      ))}
    </ScrollView>
  );
}
