import { Button, Stack, Text } from '@mantine/core';
import { Lock1, Unlock } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditCohortMutation } from '../../../api/cohorts';
import { useCohortReportQuery } from '../../../api/monitoring';
import { Card } from '../../../components/Card';
import { confirmAndRun } from '../../../components/confirm';
import { Notice } from '../../../components/Notice';
import { useCohort } from '../cohortTab';

export function ClosingCard(): ReactNode {
  const { t } = useTranslation();
  const { id, name, closed } = useCohort();
  const [edit, { isLoading }] = useEditCohortMutation();
  const words = t(closed ? 'cohorts.reopen' : 'cohorts.close', { returnObjects: true, name });
  const toValidate = useCohortReportQuery(id).data?.tally.submitted ?? 0;

  const effect = (
    <Stack gap="sm">
      {words.effect}
      {!closed && toValidate > 0 && (
        <Notice tone="pending">{t('cohorts.stillToValidate', { count: toValidate })}</Notice>
      )}
    </Stack>
  );
  const toggle = () => confirmAndRun({ ...words, effect }, () => edit({ id, closed: !closed }));

  return (
    <Card title={words.title} icon={closed ? Unlock : Lock1}>
      <Text size="sm" c="dimmed">
        {words.effect}
      </Text>
      <Button variant="default" mt="md" loading={isLoading} onClick={toggle}>
        {words.action}
      </Button>
    </Card>
  );
}
