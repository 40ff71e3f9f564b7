import { codeLength, emailSchema, formatCode, isLongEnough, limits, normalizeCode } from '@tenon/domain';
import { useState } from 'react';
import type { en } from './words/en';

const blank = { email: '', code: '', password: '', newPassword: '' };

export type FieldName = keyof typeof blank;
type Mistake = keyof typeof en.mistakes;

export interface Field {
  value: string;
  mistake?: Mistake;
  change(value: string): void;
}

export interface Fields extends Record<FieldName, Field> {
  values: typeof blank;
  /** Marks the mistakes in these fields, and says whether there were none. */
  check(...names: FieldName[]): boolean;
  mark(name: FieldName, mistake: Mistake): void;
  unmark(): void;
}

function mistakeIn(name: FieldName, value: string): Mistake | undefined {
  if (name === 'email') return emailSchema.safeParse(value).success ? undefined : 'email';
  if (name === 'code') return normalizeCode(value).length === codeLength ? undefined : 'code';
  if (value.length > limits.passwordLength) return 'longPassword';
  if (name === 'password') return value ? undefined : 'noPassword';
  return isLongEnough(value) ? undefined : 'shortPassword';
}

/** What was typed outlives every error and every change of step. */
export function useFields(): Fields {
  const [values, setValues] = useState(blank);
  const [mistakes, setMistakes] = useState<Partial<Record<FieldName, Mistake>>>({});

  const mark = (name: FieldName, mistake?: Mistake): void =>
    setMistakes((all) => ({ ...all, [name]: mistake }));
  const field = (name: FieldName): Field => ({
    value: values[name],
    mistake: mistakes[name],
    change(value) {
      setValues((all) => ({ ...all, [name]: name === 'code' ? formatCode(value) : value }));
      mark(name);
    },
  });

  return {
    email: field('email'),
    code: field('code'),
    password: field('password'),
    newPassword: field('newPassword'),
    values,
    mark,
    unmark: () => setMistakes({}),
    check(...names) {
      const found = names.map((name) => [name, mistakeIn(name, values[name])]);
      setMistakes(Object.fromEntries(found));
      return found.every(([, mistake]) => !mistake);
    },
  };
}
