import { Anchor, SimpleGrid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { CohortReport, DistributionFigures } from '@tenon/domain';
import { DocumentText } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../i18n/useFormat';
import { BarCaption } from '../parts/BarCaption';
import classes from '../parts/monitoring.module.css';
import { TallyBar, TallyLegend } from '../parts/TallyBar';
import { monitoringPaths } from '../paths';

const shownAtFirst = 8;
const upcomingShown = 2;

/** The last few that were due, and the next ones. */
function aroundToday({ distributions, today }: CohortReport): DistributionFigures[] {
  const past = distributions.filter(({ dueDate }) => dueDate < today).length;
  return distributions.slice(0, Math.max(past + upcomingShown, shownAtFirst)).slice(-shownAtFirst);
}

export function DistributionBars({ cohort }: { cohort: CohortReport }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  const format = useFormat();
  const [showsAll, { toggle }] = useDisclosure();
  const count = cohort.distributions.length;
  if (count === 0) return <Card icon={DocumentText} title={t('noActivities')} hint={t('noActivitiesHint')} />;

  const actions = (
    <>
      <TallyLegend />
      {count > shownAtFirst && (
        <Anchor component="button" size="xs" fw={600} ml="xs" aria-expanded={showsAll} onClick={toggle}>
          {showsAll ? t('fewerBars') : t('allBars', { count })}
        </Anchor>
      )}
    </>
  );
  return (
    <Card title={t('bars')} actions={actions} pb="xs">
      <SimpleGrid type="container" cols={{ base: 1, '26rem': 2, '54rem': 4 }} spacing={2} mx={-8} mt={-8}>
        {(showsAll ? cohort.distributions : aroundToday(cohort)).map(({ id, title, dueDate, tally }) => (
          <Link key={id} to={monitoringPaths.distribution(id)} className={classes.tile}>
            <BarCaption label={title} value={format.shortDay(dueDate)} />
            <TallyBar tally={tally} />
          </Link>
        ))}
      </SimpleGrid>
    </Card>
  );
}
