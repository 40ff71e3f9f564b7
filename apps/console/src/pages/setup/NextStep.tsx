import { Paper, Progress, Text } from '@mantine/core';
import { colors } from '@tenon/brand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useSetupSteps } from './useSetupSteps';

/** Keeps the checklist's next step at hand on the pages to which the checklist sends. */
export function NextStep(): ReactNode {
  const { t } = useTranslation();
  const setup = useSetupSteps();
  if (!setup?.next.to) return null;
  const { steps, next, taken } = setup;
  return (
    <Paper component={Link} to={setup.next.to} p="sm" radius="lg" bg={colors.card} td="none">
      <Text size="xs" fw={500} c="dimmed">
        {t('setup.next')}
      </Text>
      <Text size="sm" fw={600} lh={1.3} c={colors.accent}>
        {t(`setup.steps.${next.name}.title`)}
      </Text>
      <Progress value={(100 * taken) / steps.length} mt="xs" size="sm" aria-hidden />
    </Paper>
  );
}
