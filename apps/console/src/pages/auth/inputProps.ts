import type { Field } from '@tenon/sign-in';
import { t } from 'i18next';
import type { ChangeEventHandler } from 'react';

interface InputProps {
  size: 'md';
  value: string;
  error?: string;
  onChange: ChangeEventHandler<HTMLInputElement>;
}

export function inputProps({ value, mistake, change }: Field): InputProps {
  return {
    size: 'md',
    value,
    error: mistake && t(`signIn.mistakes.${mistake}`),
    onChange: ({ currentTarget }) => change(currentTarget.value),
  };
}
