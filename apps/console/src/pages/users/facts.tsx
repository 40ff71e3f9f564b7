import { Text } from '@mantine/core';
import type { AdminUser } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export function PairedWith({ user: { role, pairedWith } }: { user: AdminUser }): ReactNode {
  const { t } = useTranslation();
  const names = pairedWith.names.join(', ');
  const count = pairedWith.total - pairedWith.names.length;
  if (!names)
    return (
      <Text size="xs" c="dimmed">
        {role === 'admin' ? '—' : t('users.unpaired')}
      </Text>
    );
  return (
    <Text size="xs" lineClamp={3} style={{ overflowWrap: 'anywhere' }}>
      {count > 0 ? t('users.andOthers', { names, count }) : names}
    </Text>
  );
}

export function LastSync({ user: { role, lastSyncAt } }: { user: AdminUser }): ReactNode {
  const { t } = useTranslation();
  const { daysAgo } = useFormat();
  if (role === 'admin') return '—';
  return lastSyncAt ? daysAgo(lastSyncAt) : t('users.never');
}
