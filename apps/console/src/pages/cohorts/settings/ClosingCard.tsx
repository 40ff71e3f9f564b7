import { Text } from '@mantine/core';
import { Lock1, Unlock } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ClosingButton } from '../ClosingButton';
import { useCohort } from '../cohortTab';

export function ClosingCard(): ReactNode {
  const { t } = useTranslation();
  const cohort = useCohort();
  const step = cohort.closed ? 'reopen' : 'close';
  return (
    <Card title={t(`cohorts.${step}.title`)} icon={cohort.closed ? Unlock : Lock1}>
      <Text size="sm" c="dimmed">
        {t(`cohorts.${step}.effect`)}
      </Text>
      <ClosingButton cohort={cohort} variant="default" mt="md" />
    </Card>
  );
}
