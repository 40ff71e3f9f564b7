import { Pill, Stack } from '@mantine/core';
import { DatePickerInput, type DatesRangeValue } from '@mantine/dates';
import { byStart, type Day, type DayRange } from '@tenon/domain';
import { Add } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useCohort } from '../../cohorts/cohortTab';

interface ClosuresInputProps {
  value?: DayRange[];
  onChange(closures: DayRange[]): void;
}

export function ClosuresInput({ value: closures = [], onChange }: ClosuresInputProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startDate, endDate } = useCohort();
  const [firstPicked, setFirstPicked] = useState<Day | null>(null);

  function pick([start, end]: DatesRangeValue<Day>): void {
    setFirstPicked(end ? null : start);
    if (start && end) onChange([...closures, { start, end }].sort(byStart));
  }

  return (
    <Stack gap={6}>
      <DatePickerInput
        type="range"
        label={t('calendar.rhythm.closures')}
        placeholder={t('calendar.rhythm.addClosure')}
        leftSection={<Add size={18} aria-hidden />}
        leftSectionPointerEvents="none"
        ariaLabels={{ nextMonth: t('common.nextMonth'), previousMonth: t('common.previousMonth') }}
        popoverProps={{ shadow: 'md', position: 'bottom-end' }}
        allowSingleDateInRange
        numberOfColumns={2}
        minDate={startDate}
        maxDate={endDate}
        defaultDate={closures.at(-1)?.end ?? startDate}
        valueFormat="D MMM YYYY"
        value={[firstPicked, null]}
        onChange={pick}
      />
      <Pill.Group gap={4}>
        {closures.map(({ start, end }, index) => {
          const dates = format.dayRange(start, end);
          return (
            <Pill
              key={index}
              withRemoveButton
              removeButtonProps={{
                'aria-label': t('calendar.rhythm.removeClosure', { dates }),
                'aria-hidden': false,
                tabIndex: 0,
              }}
              onRemove={() => onChange(closures.toSpliced(index, 1))}
            >
              {dates}
            </Pill>
          );
        })}
      </Pill.Group>
    </Stack>
  );
}
