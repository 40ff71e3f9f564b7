import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Titled } from '../../components/Titled';
import { ToneChip } from '../../components/ToneChip';
import { useSetupSteps } from './useSetupSteps';

export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const setup = useSetupSteps();
  if (!setup) return null;
  const { steps, next, taken } = setup;

  const progress = (
    <Group gap="sm">
      <Progress value={(100 * taken) / steps.length} w={120} aria-hidden />
      <Text size="xs" fw={600}>
        {t('setup.progress', { taken, total: steps.length })}
      </Text>
    </Group>
  );
  return (
    <Card title={t('setup.title')} hint={t('setup.hint')} actions={progress} p="lg">
      <Stack component="ol" p={0} mt="lg" mb={0}>
        {steps.map((step) => {
          const { title, hint, action } = t(`setup.steps.${step.name}`, { returnObjects: true });
          return (
            <Group component="li" key={step.name} gap="sm" wrap="nowrap">
              <IconSquare icon={step.icon} tone={step.done ? 'done' : step.to ? 'accent' : 'other'} />
              <Titled title={title} detail={hint} />
              {step.done && (
                <ToneChip tone="done" icon={TickCircle}>
                  {t('setup.done')}
                </ToneChip>
              )}
              {!step.done && step.to && (
                <Button
                  component={Link}
                  to={step.to}
                  size="sm"
                  miw="12.5rem"
                  variant={step === next ? 'filled' : 'default'}
                >
                  {action}
                </Button>
              )}
            </Group>
          );
        })}
      </Stack>
    </Card>
  );
}
