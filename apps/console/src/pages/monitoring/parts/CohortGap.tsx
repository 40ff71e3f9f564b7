import { Button } from '@mantine/core';
import { Award, DocumentText, People } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

const gaps = {
  apprentices: { icon: People, tab: 'apprentices' },
  activities: { icon: DocumentText, tab: 'activities' },
  framework: { icon: Award, tab: 'settings' },
};

interface CohortGapProps {
  cohortId: string;
  lacking: keyof typeof gaps;
  /** One line, where the page has more to show. */
  inBrief?: boolean;
}

/** What a cohort lacks, and the way to the tab of its own page that adds it. */
export function CohortGap({ cohortId, lacking, inBrief }: CohortGapProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tab } = gaps[lacking];
  const { action, ...words } = t(`monitoring.gaps.${lacking}`, { returnObjects: true });
  const button = (
    <Button component={Link} to={`/cohorts/${cohortId}/${tab}`} variant={inBrief ? 'default' : 'filled'}>
      {action}
    </Button>
  );
  if (inBrief) return <Card {...words} icon={icon} actions={button} />;
  return (
    <EmptyState {...words} icon={icon}>
      {button}
    </EmptyState>
  );
}
