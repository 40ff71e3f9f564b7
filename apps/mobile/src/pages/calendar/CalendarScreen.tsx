import { monthOf, nextMove, type Day } from '@tenon/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import type { Booklet } from '../../redux/booklets';
import { ListView } from './list/ListView';
import { MonthView } from './month/MonthView';
import { selectSchedule, trainingRange } from './schedule';
import { YearView } from './year/YearView';

const views = ['month', 'list', 'year'] as const;

export function CalendarScreen({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const schedule = useAppSelector((state) => selectSchedule(state, booklet, today));
  const move = useMemo(() => nextMove(schedule.highlights, today), [schedule.highlights, today]);
  const [view, setView] = useState<(typeof views)[number]>('month');
  // Today is held as null, so that the choice follows it past midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const choose = (day: Day): void => setPicked(day === today ? null : day);

  function openMonth(month: Day): void {
    choose(month === monthOf(today) ? today : month);
    setView('month');
  }

  const shared = { schedule, chosen: picked ?? today, onOpenMonth: openMonth };
  const header = (
    <TabHeader
      title={t('shell.tabs.Calendar')}
      caption={
        move ? t(`calendar.nextMove.${move.kind}`, { day: dates.withWeekday(move.day) }) : booklet.cohort.name
      }
    >
      <Segments
        options={views.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
    </TabHeader>
  );
  return (
    <Screen header={header} scroll={false}>
      {view === 'month' && <MonthView {...shared} onChoose={choose} />}
      {view === 'list' && <ListView schedule={schedule} />}
      {view === 'year' && <YearView {...shared} training={trainingRange(booklet)} />}
    </Screen>
  );
}
