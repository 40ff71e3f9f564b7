import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectUnsent } from '../../redux/attention';
import { CardHeading, type Heading } from './CardHeading';

export function SyncSummary(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { syncing, photoUpload, pullProgress } = useAppSelector(({ syncStatus }) => syncStatus);
  const heading = useHeading();
  return (
    <Card summary style={{ gap: 14 }}>
      <View aria-live="polite">
        <CardHeading {...heading} />
      </View>
      {photoUpload && (
        <Transfer
          label={t('sync.summary.photo', { number: photoUpload.done + 1, total: photoUpload.total })}
          share={(photoUpload.done + photoUpload.progress) / photoUpload.total}
        />
      )}
      {pullProgress !== null && (
        <Transfer
          label={t('sync.summary.download', { percent: Math.round(pullProgress * 100) })}
          share={pullProgress}
        />
      )}
      <Button
        variant="dark"
        icon={Refresh2}
        label={t('sync.now')}
        busy={syncing}
        onPress={() => sync.nowWithDrafts()}
      />
    </Card>
  );
}

function Transfer({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <View style={{ gap: 6 }}>
      <Text variant="caption">{label}</Text>
      <ProgressBar share={share} />
    </View>
  );
}

function useHeading(): Heading {
  const { t } = useTranslation();
  const { all, refused } = useAppSelector(selectUnsent);
  const storageFailing = useAppSelector(({ outbox }) => outbox.storageFailing);
  const workMayBeMissing = useAppSelector(
    ({ outbox, notes }) => notes.serverRestored || Object.keys(outbox.damaged).length > 0,
  );
  const { offline, lastFailure, photoUpload } = useAppSelector(({ syncStatus }) => syncStatus);
  const trouble =
    lastFailure &&
    !offline &&
    !photoUpload &&
    t(`sync.summary.${lastFailure === 'bad_reply' ? 'wifiHint' : 'failingHint'}`);
  const count = all.length;

  function outlook(): string {
    if (refused.length > 0) return t('sync.summary.refusedHint');
    return offline ? t('sync.summary.safeHint', { count }) : t('sync.summary.sendingHint');
  }

  if (storageFailing) {
    return {
      icon: Danger,
      tone: 'late',
      title: t('sync.alarms.storage'),
      caption: t('sync.alarms.storageHint'),
    };
  }
  if (count > 0) {
    return {
      icon: CloudChange,
      tone: 'pending',
      title: t('sync.summary.safe', { count }),
      caption: trouble || outlook(),
    };
  }
  if (offline || trouble || workMayBeMissing) {
    const caption = trouble || t(offline ? 'sync.summary.offlineHint' : 'sync.summary.refusedHint');
    return { icon: CloudCross, tone: 'other', title: t('sync.summary.nothingToSend'), caption };
  }
  return {
    icon: TickCircle,
    tone: 'done',
    title: t('sync.summary.synced'),
    caption: t('sync.summary.syncedHint'),
  };
}
