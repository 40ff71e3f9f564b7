import { Anchor } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { CohortReport } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../i18n/useFormat';
import { BarCaption } from '../parts/BarCaption';
import { CohortGap } from '../parts/CohortGap';
import classes from '../parts/monitoring.module.css';
import { TallyBar, TallyLegend } from '../parts/TallyBar';
import { monitoringPaths } from '../paths';
import { startAroundToday } from './aroundToday';

const shownAtFirst = 8;

export function DistributionBars({ cohort }: { cohort: CohortReport }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  const format = useFormat();
  const [showsAll, { toggle }] = useDisclosure();
  const count = cohort.distributions.length;
  if (count === 0) return <CohortGap cohortId={cohort.id} lacking="activities" inBrief />;
  const start = startAroundToday(cohort, shownAtFirst);
  const shown = showsAll ? cohort.distributions : cohort.distributions.slice(start, start + shownAtFirst);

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
      <div className={classes.tiles}>
        {shown.map(({ id, title, dueDate, tally }) => (
          <Link key={id} to={monitoringPaths.distribution(id)} className={classes.tile}>
            <BarCaption label={title} value={format.shortDay(dueDate)} />
            <TallyBar tally={tally} />
          </Link>
        ))}
      </div>
    </Card>
  );
}
