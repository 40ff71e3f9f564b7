import {
  isWithin,
  planClear,
  planSave,
  type CalendarEdit,
  type CalendarYear,
  type DayRange,
  type PlannedHighlight,
} from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../api/organization';
import { notifyFailure } from '../../../components/notify';
import type { Plan, Task } from '../plan';
import type { PlannerEdits } from '../usePlannerEdits';
import { usePlannerWords } from '../usePlannerWords';
import { DayCell } from './DayCell';
import { DaysMenu } from './DaysMenu';
import classes from './grid.module.css';
import { useDaySelection } from './useDaySelection';
import { useGridMonths } from './useGridMonths';

export interface YearProps {
  plan: Plan;
  preview: PlannedHighlight[] | undefined;
  edits: PlannerEdits;
  onTask(task: Task): void;
}

interface YearGridProps extends YearProps {
  year: CalendarYear;
  readOnly: boolean;
}

export function YearGrid({ year, plan, preview, readOnly, edits, onTask }: YearGridProps): ReactNode {
  const { t } = useTranslation();
  const words = usePlannerWords();
  const today = useToday();
  const months = useGridMonths(year.months, plan, preview);
  const [chosen, setChosen] = useState<DayRange>();
  const apply = (edit: CalendarEdit): void =>
    void edits.apply(edit).catch((error) => notifyFailure(error, words.failures));
  const {
    cursor,
    range = chosen,
    gridProps,
  } = useDaySelection(year, today, {
    onChoose: setChosen,
    onClear: (days) => apply(planClear(edits.highlights, days)),
    onDropDue: (id, droppedOn) => onTask({ name: 'due', id, droppedOn }),
    readOnly,
  });

  return (
    <>
      <div
        role="grid"
        aria-label={t('calendar.grid')}
        aria-multiselectable
        aria-readonly={readOnly}
        className={classes.grid}
        {...gridProps}
      >
        <div aria-hidden className={`${classes.row} ${classes.numbers}`}>
          {Array.from({ length: 32 }, (_, number) => (
            <span key={number}>{number || ''}</span>
          ))}
        </div>
        {year.months.map((month, row) => (
          <div key={month} role="row" className={classes.row}>
            <div role="rowheader">{words.month(month)}</div>
            {months[row]?.map((cell) => (
              <DayCell
                key={cell.day}
                cell={cell}
                isToday={cell.day === today}
                isCursor={cell.day === cursor}
                selected={!!range && isWithin(range, cell.day)}
              />
            ))}
          </div>
        ))}
      </div>
      {chosen && (
        <DaysMenu
          plan={plan}
          range={chosen}
          at={cursor}
          onMark={(period) => apply(planSave(edits.highlights, period))}
          onClear={() => apply(planClear(edits.highlights, chosen))}
          onTask={onTask}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
