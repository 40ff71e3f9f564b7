import { Button, Progress, Stack, Text } from '@mantine/core';
import { Danger, People } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../../api/failures';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { RosterRun } from './useRosterRun';

export function RosterProgress({ run, onResume }: { run: RosterRun; onResume(): void }): ReactNode {
  const { t } = useTranslation();
  const { total, left, failure } = run;
  const saved = left.reduce((rest, { rows }) => rest - rows.length, total);
  const look = failure
    ? ({
        icon: Danger,
        tone: 'late',
        title: t('rosterImport.progress.stopped'),
        hint: `${describeFailure(failure)} ${t('rosterImport.progress.kept')}`,
      } as const)
    : { icon: People, title: t('rosterImport.progress.title'), hint: t('rosterImport.progress.hint') };

  return (
    <Card>
      <EmptyState {...look}>
        <Stack align="center" gap="sm">
          <Progress
            w="24rem"
            size="lg"
            value={(100 * saved) / total}
            aria-label={t('rosterImport.progress.title')}
          />
          <Text size="sm" fw={600} role={failure ? 'alert' : undefined}>
            {t('rosterImport.progress.count', { saved, total })}
          </Text>
          {Boolean(failure) && <Button onClick={onResume}>{t('rosterImport.progress.resume')}</Button>}
        </Stack>
      </EmptyState>
    </Card>
  );
}
