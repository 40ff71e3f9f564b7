import { Text, VisuallyHidden } from '@mantine/core';
import {
  completionIn,
  hasLeft,
  type CohortReport,
  type DistributionFigures,
  type GridRow,
} from '@tenon/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Person } from '../../../components/Person';
import type { Column } from '../../../components/table/DataTable';
import { useFormat } from '../../../i18n/useFormat';
import { PercentBar } from '../parts/PercentBar';
import { StandingChip } from '../parts/StandingChip';
import { useTallyColumns } from '../parts/useTallyColumns';
import { monitoringPaths } from '../paths';
import classes from './Grid.module.css';
import type { ActivityWindow } from './useActivityWindow';

/** The same columns from one render to the next, so that only the rows that change are drawn again. */
export function useGridColumns(
  { distributions, today }: CohortReport,
  { start, end }: ActivityWindow,
): Column<GridRow>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { late } = useTallyColumns();

  return useMemo(() => {
    function detailOf(row: GridRow): string {
      return hasLeft(row, today) ? t('monitoring.cohort.leftOn', { day: format.day(row.endedOn!) }) : '';
    }

    function lastSyncOf({ lastSyncAt, apprentice }: GridRow): string {
      if (lastSyncAt) return format.daysAgo(lastSyncAt);
      return t(apprentice.status === 'invited' ? 'terms.status.invited' : 'users.never');
    }

    function columnOf({ id, title, dueDate }: DistributionFigures): Column<GridRow> {
      return {
        width: '7.5rem',
        header: (
          <Link to={monitoringPaths.distribution(id)} className={classes.activity} title={title}>
            <Text inherit fw={600} lineClamp={2}>
              {title}
            </Text>
            {format.shortDay(dueDate)}
          </Link>
        ),
        cell({ id: enrollmentId, cells: { [id]: activity } }) {
          if (!activity) return <VisuallyHidden>{t('monitoring.cohort.notAssigned')}</VisuallyHidden>;
          // A row is one stop for the keyboard: its booklet leads on to each activity.
          return (
            <Link to={monitoringPaths.activity(enrollmentId, activity.id)} tabIndex={-1}>
              <StandingChip standing={activity.standing} />
            </Link>
          );
        },
      };
    }

    return [
      {
        header: t('terms.role.apprentice'),
        sort: 'name',
        cell: (row) => <Person name={row.apprentice.displayName} detail={detailOf(row)} />,
      },
      {
        header: t('monitoring.completion'),
        sort: 'completion',
        width: '8.5rem',
        cell: ({ tally }) => <PercentBar percent={completionIn(tally).percent} />,
      },
      { ...late, sort: 'late' },
      ...distributions.slice(start, end).map(columnOf),
      {
        header: t('monitoring.cohort.skills'),
        minor: true,
        cell: ({ skills }) => format.percent(skills.percent),
      },
      {
        header: t('users.fields.lastSyncAt'),
        sort: 'lastSync',
        cell: (row) => <span className={classes.lastSync}>{lastSyncOf(row)}</span>,
      },
    ];
  }, [distributions, start, end, today, late, t, format]);
}
