import { Button, Group } from '@mantine/core';
import type { AdminDeletionRequest } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteDeletionMutation } from '../../api/deletionRequests';
import { confirmAndRun } from '../../components/confirm';
import { Consequences } from './Consequences';

interface DecisionProps {
  request: AdminDeletionRequest;
  onReject(): void;
}

export function Decision({ request, onReject }: DecisionProps): ReactNode {
  const { t } = useTranslation();
  const [execute, { isLoading }] = useExecuteDeletionMutation();

  const words = t('deletion.execute', { returnObjects: true, name: request.displayName });
  const effect = <Consequences {...request} />;
  const approve = () =>
    confirmAndRun({ ...words, effect, action: words.confirm }, () => execute(request.id), {
      destructive: true,
    });

  return (
    <Group gap="xs" wrap="nowrap">
      <Button size="xs" variant="default" onClick={onReject}>
        {t('deletion.reject.action')}
      </Button>
      <Button size="xs" loading={isLoading} onClick={approve}>
        {words.action}
      </Button>
    </Group>
  );
}
