import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppSelector';
import { useAccount } from '../hooks/useServices';
import { EmptyState, LoadingState } from './EmptyState';
import { ProgressBar } from './Progress';

/** Stands in for its children until a whole pull has come, so that "nothing here" is never said too early. */
export function AfterFirstSync({ children }: { children: ReactNode }): ReactNode {
  const complete = useAppSelector(({ cache }) => cache.complete);
  return complete ? children : <FirstSync />;
}

function FirstSync(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { lastFailure, syncing, pullProgress } = useAppSelector(({ syncStatus }) => syncStatus);
  if (lastFailure && !syncing) {
    return (
      <EmptyState
        icon={CloudCross}
        tone="other"
        title={t('shell.firstSync.failed')}
        hint={t('shell.firstSync.failedHint')}
        action={{ label: t('common.retry'), onPress: () => void sync.now() }}
      />
    );
  }
  const progress = pullProgress ? ` ${t('common.percent', { percent: Math.round(pullProgress * 100) })}` : '';
  return (
    <LoadingState label={t('shell.firstSync.loading') + progress}>
      {pullProgress !== null && <ProgressBar share={pullProgress} />}
    </LoadingState>
  );
}
