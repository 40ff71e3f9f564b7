import { Group, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './chips.module.css';

interface FilterChipsProps<Value> {
  label?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function FilterChips<Value>({ label, options, value, onChange }: FilterChipsProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Group role="group" aria-label={label ?? t('common.filter')} gap={8}>
      {options.map((option) => (
        <UnstyledButton
          key={String(option.value)}
          className={classes.filter}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </UnstyledButton>
      ))}
    </Group>
  );
}
