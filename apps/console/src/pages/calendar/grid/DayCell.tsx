import { fills } from '@tenon/brand';
import { memo, type ReactNode } from 'react';
import { DueGlyph, KindGlyph } from '../marks';
import type { PlanDay } from '../plan';
import classes from './grid.module.css';

export interface GridDay extends PlanDay {
  label: string;
  startsBand: boolean;
  /** Outside the cohort's dates, or left as it is by the rhythm on preview. */
  faded: boolean;
}

interface DayCellProps {
  cell: GridDay;
  isToday: boolean;
  isCursor: boolean;
  selected: boolean;
}

export const DayCell = memo(function DayCell({ cell, isToday, isCursor, selected }: DayCellProps): ReactNode {
  const { day, label, kind, mark, dues, startsBand, faded } = cell;
  return (
    <div
      role="gridcell"
      title={label}
      aria-label={label}
      aria-selected={selected}
      aria-current={isToday ? 'date' : undefined}
      tabIndex={isCursor ? 0 : -1}
      data-day={day}
      data-faded={faded || undefined}
      className={classes.day}
      style={{ backgroundColor: fills[kind ?? 'free'] }}
    >
      {kind && startsBand && <KindGlyph kind={kind} />}
      {mark && (
        <span className={classes.due} data-due={dues.length === 1 ? dues[0]?.id : undefined}>
          <DueGlyph mark={mark} />
        </span>
      )}
    </div>
  );
});
