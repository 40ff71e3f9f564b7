import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function ActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('shell.tabs.Activities')} />} />;
}
