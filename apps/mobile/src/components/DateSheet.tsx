import { daySchema, type Day } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../infrastructure/device';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props extends DatePickerProps {
  children(day: Day, setDay: (day: Day) => void): ReactNode;
}

/** The frame of a date picker that has no dialog of its own. */
export function DateSheet({ title, initialDay, onPick, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState(initialDay);
  const valid = daySchema.safeParse(day).success;
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} disabled={!valid} onPress={() => onPick(day)} />}
    >
      {children(day, setDay)}
    </Sheet>
  );
}
