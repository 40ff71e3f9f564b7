import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectUnfinishedTexts, selectUnsent } from '../../redux/attention';
import { excerpt } from './content';
import { Inset } from './Inset';
import { useDescribeUnsent } from './useDescribeUnsent';

interface Props {
  onSynced(): void;
  onLeave(): void;
  onStay(): void;
}

export function SignOutWarning({ onSynced, onLeave, onStay }: Props): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const describe = useDescribeUnsent();
  const { all } = useAppSelector(selectUnsent);
  const damaged = useAppSelector(({ outbox }) => outbox.damaged);
  const unfinished = useAppSelector(selectUnfinishedTexts);
  // Large text must leave the buttons in sight.
  const itemsListed = useWindowDimensions().fontScale > 1.2 ? 1 : 3;
  const [attempt, setAttempt] = useState<'none' | 'running' | 'over'>('none');

  // As an effect, this cannot sign out someone who chose to stay while the sync ran.
  useEffect(() => {
    if (attempt === 'over') onSynced();
  }, [attempt, onSynced]);

  async function syncFirst(): Promise<void> {
    setAttempt('running');
    await sync.nowWithDrafts();
    setAttempt('over');
  }

  const losses: { title: string; caption?: string }[] = [
    ...all.map(describe),
    ...Object.keys(damaged).map(() => ({ title: t('sync.alarms.damaged') })),
    ...unfinished.map(({ kind, text }) => ({
      title: t(`sync.signOut.${kind}Draft`),
      caption: t('unsent.quoted', { text: excerpt(text) }),
    })),
  ];
  const offer: ButtonProps = {
    label: t('sync.signOut.syncFirst'),
    variant: 'dark',
    busy: attempt === 'running',
    onPress: syncFirst,
  };
  return (
    <Dialog
      title={t('sync.signOut.title')}
      message={t('sync.signOut.message')}
      onDismiss={onStay}
      actions={[
        ...(all.length > 0 ? [offer] : []),
        { label: t('sync.signOut.stay'), variant: 'soft', onPress: onStay },
        { label: t('sync.signOut.anyway'), variant: 'link', onPress: onLeave },
      ]}
    >
      {losses.slice(0, itemsListed).map(({ title, caption }, index) => (
        <Inset key={index}>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          {!!caption && <Text variant="caption">{caption}</Text>}
        </Inset>
      ))}
      {losses.length > itemsListed && (
        <Text variant="caption">{t('sync.more', { count: losses.length - itemsListed })}</Text>
      )}
      {attempt === 'over' && all.length > 0 && <Notice tone="late" message={t('sync.signOut.failed')} />}
    </Dialog>
  );
}
