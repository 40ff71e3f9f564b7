import { agendaOf, highlightsOn, type Day } from '@tenon/domain';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/labels';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { DueRow } from '../DueRow';
import { EntryRow, keyOf } from '../EntryRow';
import { HighlightRow } from '../HighlightRow';
import type { BookletSchedule } from '../schedule';
import { useCalendarWords } from '../useCalendarWords';

const comingShown = 3;

/** All that is on a day, and the next few things after it. */
export const DayAgenda = memo(function DayAgenda({
  schedule,
  day,
}: {
  schedule: BookletSchedule;
  day: Day;
}): ReactNode {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const today = useToday();
  const { ahead } = useMemo(() => agendaOf(schedule, today), [schedule, today]);
  const highlights = highlightsOn(schedule.highlights, day);
  const dues = schedule.dues.filter(({ dueDate }) => dueDate === day);
  const coming = ahead
    .filter(({ start }) => start > day && start >= today)
    .filter((entry) => !('due' in entry) || entry.due.mark !== 'done')
    .slice(0, comingShown);

  return (
    <>
      <SectionLabel>{words.day(day)}</SectionLabel>
      {dues.map((due) => (
        <DueRow key={due.activity.id} due={due} />
      ))}
      {highlights.map((highlight) => (
        <HighlightRow key={highlight.id} highlight={highlight} dues={schedule.dues} day={day} />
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
    </>
  );
});
