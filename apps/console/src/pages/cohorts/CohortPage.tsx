import { Button, Group } from '@mantine/core';
import { Chart } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet, useParams } from 'react-router';
import { useCohortQuery } from '../../api/cohorts';
import { PageHeader } from '../../components/PageHeader';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Loaded } from '../../components/states';
import { useFormat } from '../../i18n/useFormat';
import { monitoringPaths } from '../monitoring/paths';
import type { CohortTabContext } from './cohortTab';
import { EndNotice } from './EndNotice';

const tabs = ['calendar', 'activities', 'apprentices', 'settings'] as const;

export default function CohortPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCohortQuery(useParams().cohortId!);
  const [actionsSlot, setActionsSlot] = useState<HTMLElement | null>(null);

  return (
    <Loaded query={query}>
      {(cohort) => (
        <>
          <PageHeader
            title={cohort.name}
            parents={[{ label: t('shell.nav.cohorts'), to: '/cohorts' }]}
            subtitle={format.dayRange(cohort.startDate, cohort.endDate)}
          >
            <Group ref={setActionsSlot} gap="sm" />
          </PageHeader>
          <Group justify="space-between">
            <SegmentedTabs
              label={cohort.name}
              tabs={tabs.map((to) => ({ to, label: t(`cohorts.tabs.${to}`) }))}
            />
            <Button
              component={Link}
              to={monitoringPaths.cohort(cohort.id)}
              variant="subtle"
              size="xs"
              leftSection={<Chart size={16} aria-hidden />}
            >
              {t('cohorts.seeProgress')}
            </Button>
          </Group>
          <EndNotice cohort={cohort} />
          <Outlet key={cohort.id} context={{ cohort, actionsSlot } satisfies CohortTabContext} />
        </>
      )}
    </Loaded>
  );
}
