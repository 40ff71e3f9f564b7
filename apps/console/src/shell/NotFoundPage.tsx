import { Button } from '@mantine/core';
import { SearchStatus } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchStatus} title={t('shell.notFound.title')} hint={t('shell.notFound.hint')}>
      <Button component={Link} to="/">
        {t('shell.notFound.home')}
      </Button>
    </EmptyState>
  );
}
