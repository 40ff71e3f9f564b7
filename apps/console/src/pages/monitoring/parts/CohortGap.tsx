import { Button } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../../components/EmptyState';

interface CohortGapProps {
  /** The tab of the cohort's page. */
  to: string;
  icon: Icon;
  title: string;
  hint: string;
}

/** An empty view whose remedy is on the cohort's own page. */
export function CohortGap({ to, ...state }: CohortGapProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState {...state}>
      <Button component={Link} to={to}>
        {t('monitoring.cohort.open')}
      </Button>
    </EmptyState>
  );
}
