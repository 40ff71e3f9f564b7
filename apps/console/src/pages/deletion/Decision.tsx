import { Button } from '@mantine/core';
import type { AdminDeletionRequest } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteDeletionMutation } from '../../api/deletionRequests';
import { confirm } from '../../components/confirm';
import { notifyOutcome } from '../../components/notify';
import { Consequences } from './Consequences';

interface DecisionProps {
  request: AdminDeletionRequest;
  onReject(): void;
}

export function Decision({ request, onReject }: DecisionProps): ReactNode {
  const { t } = useTranslation();
  const [execute, { isLoading }] = useExecuteDeletionMutation();

  async function approve(): Promise<void> {
    const confirmed = await confirm({
      title: t('deletion.execute.title', { name: request.displayName }),
      body: <Consequences role={request.role} />,
      confirmLabel: t('deletion.execute.confirm'),
      destructive: true,
    });
    if (confirmed) await notifyOutcome(execute(request.id), t('deletion.execute.done'));
  }

  return (
    <>
      <Button size="xs" variant="default" onClick={onReject}>
        {t('deletion.reject.action')}
      </Button>
      <Button size="xs" loading={isLoading} onClick={approve}>
        {t('deletion.execute.action')}
      </Button>
    </>
  );
}
