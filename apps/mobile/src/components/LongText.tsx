import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

/** A field of several lines, which says so when it is full. */
export function LongText({ limit, ...props }: TextFieldProps & { value: string; limit: number }): ReactNode {
  const { t } = useTranslation();
  const hint = props.value.length >= limit ? t('form.full', { limit }) : undefined;
  return <TextField {...props} multiline maxLength={limit} hint={hint} style={styles.input} />;
}

const styles = StyleSheet.create({ input: { minHeight: 76, maxHeight: 264 } });
