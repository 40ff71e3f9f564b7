import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { Award, Calendar, DocumentText, People, Send2, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useSetupQuery } from '../../api/organization';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Titled } from '../../components/Titled';
import { ToneChip } from '../../components/ToneChip';

/** The way from an empty organization to a running cohort. It goes once one runs, even without a framework. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const setup = useSetupQuery().data;
  if (!setup || (setup.enrollment && setup.distribution)) return null;

  const inCohort = (tab: string) => setup.cohortId && `/cohorts/${setup.cohortId}/${tab}`;
  const steps = [
    { name: 'framework', done: setup.framework, icon: Award, to: '/frameworks' },
    { name: 'template', done: setup.template, icon: DocumentText, to: '/templates' },
    { name: 'cohort', done: setup.cohortId !== null, icon: Calendar, to: '/cohorts/new' },
    { name: 'enrollment', done: setup.enrollment, icon: People, to: inCohort('apprentices') },
    { name: 'distribution', done: setup.distribution, icon: Send2, to: inCohort('activities') },
  ] as const;
  const next = steps.find(({ done }) => !done);
  const taken = steps.filter(({ done }) => done).length;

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
              <IconSquare icon={step.icon} tone={step.done ? 'done' : 'accent'} />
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
