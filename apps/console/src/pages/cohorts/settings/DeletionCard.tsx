import { Button, Text } from '@mantine/core';
import { Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useDeleteCohortMutation } from '../../../api/cohorts';
import { useEnrollmentsQuery } from '../../../api/enrollments';
import { Card } from '../../../components/Card';
import { confirmAndRun } from '../../../components/confirm';
import { useCohort } from '../cohortTab';

/** Shown only while the cohort has no apprentices. */
export function DeletionCard(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id, name } = useCohort();
  const [deleteCohort] = useDeleteCohortMutation();
  const enrollments = useEnrollmentsQuery({ cohortId: id, pageSize: 1 });
  if (enrollments.data?.total !== 0) return null;
  const words = t('cohorts.delete', { returnObjects: true, name });

  async function remove(): Promise<void> {
    if (await confirmAndRun(words, () => deleteCohort(id), { destructive: true }))
      await navigate('/cohorts', { replace: true });
  }

  return (
    <Card title={words.title} icon={Trash}>
      <Text size="sm" c="dimmed">
        {words.effect}
      </Text>
      <Button variant="light" color="late" mt="md" onClick={remove}>
        {words.action}
      </Button>
    </Card>
  );
}
