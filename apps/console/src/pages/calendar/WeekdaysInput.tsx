import { Checkbox } from '@mantine/core';
import { everyWeekday } from '@tenon/domain';
import type { ReactNode } from 'react';
import classes from './planner.module.css';
import { usePlannerWords } from './usePlannerWords';

interface WeekdaysInputProps {
  label: string;
  value?: number[];
  error?: ReactNode;
  onChange(weekdays: number[]): void;
}

export function WeekdaysInput({ label, value = [], error, onChange }: WeekdaysInputProps): ReactNode {
  const words = usePlannerWords();
  return (
    <Checkbox.Group
      label={label}
      error={error}
      value={value.map(String)}
      onChange={(chosen) => onChange(chosen.map(Number).sort())}
    >
      <div className={classes.weekdays}>
        {everyWeekday.map((weekday) => (
          <Checkbox.Card
            key={weekday}
            value={String(weekday)}
            aria-label={words.weekday(weekday)}
            radius={10}
            className={classes.weekday}
          >
            {words.weekday(weekday).slice(0, 2)}
          </Checkbox.Card>
        ))}
      </div>
    </Checkbox.Group>
  );
}
