import { Group, Progress, Stack, Text } from '@mantine/core';
import type { CohortFigures } from '@tenon/domain';
import { TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/IconSquare';
import { BarCaption } from '../parts/BarCaption';
import classes from '../parts/monitoring.module.css';
import { monitoringPaths } from '../paths';

export function MostLate({ cohorts }: { cohorts: CohortFigures[] }): ReactNode {
  const { t } = useTranslation();
  const most = Math.max(...cohorts.map(({ tally }) => tally.late));
  return (
    <Card title={t('monitoring.overview.mostLate')} flex="1 1 12rem">
      {cohorts.length === 0 && (
        <Group gap="sm">
          <IconSquare icon={TickCircle} tone="done" />
          <Text size="sm">{t('monitoring.overview.nothingLate')}</Text>
        </Group>
      )}
      <Stack gap={0} mx={-8}>
        {cohorts.map(({ id, name, tally }) => (
          <Link key={id} to={monitoringPaths.grid(id, { filter: 'late' })} className={classes.tile}>
            <BarCaption label={name} value={t('monitoring.overview.lateCount', { count: tally.late })} />
            <Progress value={(tally.late * 100) / most} color="late" size={7} aria-hidden />
          </Link>
        ))}
      </Stack>
    </Card>
  );
}
