import { nearestWithin, type Day } from '@tenon/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useToday';
import type { Booklet } from '../../redux/booklets';
import { CalendarHeader, type CalendarView } from './CalendarHeader';
import { ListView } from './list/ListView';
import { openingDayOf } from './month/MonthGrids';
import { MonthView } from './month/MonthView';
import { trainingRange } from './schedule';
import { useSchedule } from './useSchedule';
import { YearView } from './year/YearView';

export function CalendarScreen({ booklet }: { booklet: Booklet }): ReactNode {
  const today = useToday();
  const schedule = useSchedule(booklet);
  const [view, setView] = useState<CalendarView>('month');
  // Today is held as null, so that the choice follows it past midnight.
  const [picked, setPicked] = useState<Day | null>();
  const choose = useCallback((day: Day): void => setPicked(day === today ? null : day), [today]);
  const training = trainingRange(booklet);
  const chosen = picked === undefined ? nearestWithin(training, today) : (picked ?? today);

  function openMonth(month: Day): void {
    choose(openingDayOf(month, today));
    setView('month');
  }

  const shared = { schedule, chosen };
  const header = (
    <CalendarHeader
      highlights={schedule.highlights}
      cohortName={booklet.cohort.name}
      view={view}
      onChange={setView}
    />
  );
  return (
    <Screen header={header} scroll={false}>
      {view === 'month' && <MonthView {...shared} onChoose={choose} />}
      {view === 'list' && <ListView schedule={schedule} />}
      {view === 'year' && <YearView {...shared} training={training} onOpenMonth={openMonth} />}
    </Screen>
  );
}
