import { Box, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../i18n/useFormat';
import { CohortGap } from '../parts/CohortGap';
import classes from '../parts/monitoring.module.css';
import { monitoringPaths } from '../paths';
import { ActivityChip } from './ActivityChip';
import { ActivityPanel } from './ActivityPanel';
import { useBooklet } from './useBooklet';

export default function ActivitiesTab(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { activities, enrollment, cohort } = useBooklet();
  const [address] = useSearchParams();
  const oldestOpen = activities.find(({ state, withdrawn }) => state !== 'validated' && !withdrawn);
  // Kept, so that a validation or a moved due date does not swap the activity being read for another.
  const [firstId] = useState((oldestOpen ?? activities[0])?.id);
  const wantedId = address.get('activity') ?? firstId;
  const shown = activities.find(({ id }) => id === wantedId) ?? activities[0];

  if (!shown) {
    return (
      <Card>
        <CohortGap cohortId={cohort.id} lacking="activities" />
      </Card>
    );
  }
  return (
    <Group gap="sm" align="flex-start">
      <Card flex="1 1 15rem" maw="26rem" p={8}>
        <nav aria-label={t('booklet.tabs.activities')}>
          {activities.map((activity) => (
            <Link
              key={activity.id}
              to={monitoringPaths.activity(enrollment.id, activity.id)}
              className={classes.tile}
              aria-current={activity === shown}
            >
              <Box px={4}>
                <Text size="sm" fw={600}>
                  {activity.title}
                </Text>
                <Group justify="space-between" gap={4}>
                  <Text size="xs" c="dimmed">
                    {format.day(activity.dueDate)}
                  </Text>
                  <ActivityChip activity={activity} />
                </Group>
              </Box>
            </Link>
          ))}
        </nav>
      </Card>
      <Stack gap="sm" flex="4 1 26rem" miw={0}>
        <ActivityPanel key={shown.id} id={shown.id} />
      </Stack>
    </Group>
  );
}
