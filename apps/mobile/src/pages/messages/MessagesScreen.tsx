import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<BackHeader title={t('shell.messages')} />} />;
}
