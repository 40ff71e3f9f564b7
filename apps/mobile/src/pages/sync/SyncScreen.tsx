import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<BackHeader title={t('common.pendingSync')} />} />;
}
