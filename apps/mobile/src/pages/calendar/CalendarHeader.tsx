import { nextMove, type Highlight } from '@tenon/domain';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';

const views = ['month', 'list', 'year'] as const;
export type CalendarView = (typeof views)[number];

interface Props {
  highlights: Highlight[];
  cohortName: string;
  view: CalendarView;
  onChange(view: CalendarView): void;
}

export const CalendarHeader = memo(function CalendarHeader({
  highlights,
  cohortName,
  view,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const move = useMemo(() => nextMove(highlights, today), [highlights, today]);
  return (
    <TabHeader
      title={t('shell.tabs.Calendar')}
      caption={move ? t(`calendar.nextMove.${move.kind}`, { day: dates.withWeekday(move.day) }) : cohortName}
    >
      <Segments
        options={views.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={onChange}
      />
    </TabHeader>
  );
});
