import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';

export default function DeletionRequestsPage(): ReactNode {
  return <PageHeader title={useTranslation().t('shell.nav.deletionRequests')} />;
}
