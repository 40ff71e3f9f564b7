import { Group, Text } from '@mantine/core';
import { ArrowLeft2, ArrowRight2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import type { ActivityWindow } from './useActivityWindow';

// Not `disabled`, which would drop the keyboard's focus at either end.
const arrow = (atEnd: boolean): object => ({
  variant: 'light',
  'aria-disabled': atEnd,
  'data-disabled': atEnd,
});

export function ColumnArrows({ start, end, total, move }: ActivityWindow): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  if (end - start === total) return null;
  return (
    <Group gap={6} ml="auto">
      <Text size="xs" fw={500} c="dimmed" mr={4} visibleFrom="lg" aria-live="polite">
        {t('columns', { from: start + 1, to: end, total })}
      </Text>
      <IconButton {...arrow(start === 0)} icon={ArrowLeft2} label={t('earlier')} onClick={() => move(-1)} />
      <IconButton {...arrow(end === total)} icon={ArrowRight2} label={t('later')} onClick={() => move(1)} />
    </Group>
  );
}
