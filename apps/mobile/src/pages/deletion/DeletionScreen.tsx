import { deletionRequestSchema, type DeletionRequest } from '@tenon/domain';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OfflineChip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAccount, useEngine } from '../../hooks/useServices';
import { Consequences } from './Consequences';
import { selectLatestRequest } from './latestRequest';

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useEngine();
  const { sync } = useAccount();
  const synced = useAppSelector(selectLatestRequest);
  const [sent, setSent] = useState<DeletionRequest>();
  // The server's reply stands in until a sync brings the same request.
  const request = sent && sent.id !== synced?.id ? sent : synced;

  const { run, busy, failure } = useOnlineAction(async () => {
    setSent(await api.call({ method: 'POST', url: '/deletion-requests', data: {} }, deletionRequestSchema));
    void sync.now();
  });

  const footer = request?.state !== 'pending' && (
    <Footer>
      {failure && (
        <FieldError message={t(failure === 'no_network' ? 'deletion.offline' : 'deletion.failed')} />
      )}
      <Button variant="danger" label={t('deletion.send')} busy={busy} onPress={run} />
    </Footer>
  );
  return (
    <Screen
      refreshable
      header={<BackHeader title={t('deletion.title')} trailing={<OfflineChip />} />}
      footer={footer}
    >
      {request && <RequestState request={request} />}
      <Text muted>{t('deletion.intro')}</Text>
      <Consequences fate="erased" />
      <Consequences fate="kept" />
    </Screen>
  );
}

function RequestState({ request: { state, requestedAt, reason } }: { request: DeletionRequest }): ReactNode {
  const { t } = useTranslation();
  const { withYear, dayOf } = useDates();
  const day = withYear(dayOf(requestedAt));
  return state === 'rejected' ? (
    <Notice tone="center" title={t('deletion.rejected', { day })} message={reason ?? undefined} />
  ) : (
    <Notice icon={Clock} title={t('deletion.pending')} message={t('deletion.pendingHint', { day })} />
  );
}
