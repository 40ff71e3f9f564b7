import { Button } from '@mantine/core';
import { Danger } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

/** Stands in for a page that threw, or whose code could not be fetched. */
export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Danger} tone="late" title={t('shell.crash.title')} hint={t('shell.crash.hint')}>
      <Button onClick={() => window.location.reload()}>{t('shell.crash.reload')}</Button>
    </EmptyState>
  );
}
