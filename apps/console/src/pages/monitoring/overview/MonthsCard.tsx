import { Tooltip } from '@mantine/core';
import { completionIn, withQuietMonths, type Overview } from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../i18n/useFormat';
import { describeTally } from '../parts/standingLooks';
import { TallyLegend, TallyParts } from '../parts/TallyBar';
import classes from './MonthsCard.module.css';

const mostLabels = 14;

export const MonthsCard = memo(function MonthsCard({ months }: Pick<Overview, 'months'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = withQuietMonths(months).map((entry) => ({
    ...entry,
    total: completionIn(entry.tally).total,
  }));
  const tallest = Math.max(...columns.map(({ total }) => total));
  const labelEvery = Math.ceil(columns.length / mostLabels);

  return (
    <Card title={t('monitoring.overview.months')} actions={<TallyLegend />} flex="3 1 30rem">
      <div className={classes.months}>
        {columns.map(({ month, tally, total }, index) => {
          const name = format.month(month);
          const description = `${name} · ${describeTally(tally)}`;
          const labelled = index % labelEvery === 0;
          return (
            <Tooltip key={month} label={description}>
              <div role="img" aria-label={description} className={classes.month}>
                <div className={classes.column} style={{ height: `${(100 * total) / tallest}%` }}>
                  {labelled && <div className={classes.total}>{format.number(total)}</div>}
                  <div className={classes.parts}>
                    <TallyParts tally={tally} />
                  </div>
                </div>
                {labelled && <div className={classes.name}>{name}</div>}
              </div>
            </Tooltip>
          );
        })}
      </div>
    </Card>
  );
});
