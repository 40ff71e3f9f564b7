import { Button } from '@mantine/core';
import { phaseOf, type Cohort } from '@tenon/domain';
import { Flag, Lock1 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useToday } from '../../api/organization';
import { ActionNotice } from '../../components/ActionNotice';
import { ClosingButton } from './ClosingButton';

/** What comes next once a training is over: closing it, then preparing the next one. */
export function EndNotice({ cohort }: { cohort: Cohort }): ReactNode {
  const { t } = useTranslation();
  const phase = phaseOf(cohort, useToday());
  if (phase === 'ended') {
    return (
      <ActionNotice tone="pending" icon={Flag} text={t('cohorts.endedNotice')}>
        <ClosingButton cohort={cohort} variant="white" size="xs" />
      </ActionNotice>
    );
  }
  return (
    phase === 'closed' && (
      <ActionNotice tone="other" icon={Lock1} text={t('cohorts.closedNotice')}>
        <Button component={Link} to={`/cohorts/new?from=${cohort.id}`} variant="white" size="xs">
          {t('cohorts.prepareNext')}
        </Button>
      </ActionNotice>
    )
  );
}
