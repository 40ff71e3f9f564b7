import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { SectionLabel } from '../../components/labels';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectConflictedActivityIds, selectUnsent } from '../../redux/attention';
import { ConflictCard } from './ConflictCard';
import { DamagedCard } from './DamagedCard';
import { RefusedCard } from './RefusedCard';
import { RestoredCard } from './RestoredCard';
import { SyncSummary } from './SyncSummary';
import { useLastSync } from './useLastSync';
import { WaitingRow } from './WaitingRow';

const rowsListed = 50;

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const lastSync = useLastSync();
  const { refused, waiting } = useAppSelector(selectUnsent);
  const conflictedIds = useAppSelector(selectConflictedActivityIds);
  const damaged = useAppSelector(({ outbox }) => outbox.damaged);
  const restored = useAppSelector(({ notes }) => notes.serverRestored);

  const attention = [
    ...refused.map((item) => <RefusedCard key={item[0].clientId} item={item} />),
    ...Object.entries(damaged).map(([id, stored]) => <DamagedCard key={id} clientId={id} stored={stored} />),
    ...(restored ? [<RestoredCard key="restored" />] : []),
    ...conflictedIds.map((id) => <ConflictCard key={id} activityId={id} />),
  ];
  return (
    <Screen refreshable header={<BackHeader title={t('sync.title')} caption={lastSync} />}>
      <SyncSummary />
      {attention.length > 0 && <SectionLabel>{t('sync.attention')}</SectionLabel>}
      {attention}
      {waiting.length > 0 && <SectionLabel>{t('sync.waiting')}</SectionLabel>}
      {waiting.slice(0, rowsListed).map((item) => (
        <WaitingRow key={item[0].recordId} item={item} />
      ))}
      {waiting.length > rowsListed && (
        <Text variant="caption" centered>
          {t('sync.more', { count: waiting.length - rowsListed })}
        </Text>
      )}
    </Screen>
  );
}
