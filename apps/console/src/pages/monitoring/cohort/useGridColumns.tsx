import { Text, VisuallyHidden } from '@mantine/core';
import {
  completionIn,
  hasLeft,
  type CohortReport,
  type Day,
  type DistributionFigures,
  type GridRow,
} from '@tenon/domain';
import type { TFunction } from 'i18next';
import { ArrowRight2 } from 'iconsax-reactjs';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Person } from '../../../components/Person';
import type { Column } from '../../../components/table/DataTable';
import { useFormat, type Format } from '../../../i18n/useFormat';
import { PercentBar } from '../parts/PercentBar';
import { StandingChip } from '../parts/StandingChip';
import { useTallyColumns } from '../parts/useTallyColumns';
import { monitoringPaths } from '../paths';
import classes from './Grid.module.css';

const activitiesPerScreen = 8;

/** The same columns from one render to the next, so that only the rows that change are drawn again. */
export function useGridColumns({ distributions, today }: CohortReport): Column<GridRow>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { late } = useTallyColumns();
  // Those beyond the edge of the screen follow in the background.
  const drawn = useDeferredValue(distributions.length, activitiesPerScreen);
  return useMemo(
    () => columnsOf(distributions.slice(0, drawn), today, late, t, format),
    [distributions, drawn, today, late, t, format],
  );
}

function columnsOf(
  distributions: DistributionFigures[],
  today: Day,
  late: Column<GridRow>,
  t: TFunction,
  format: Format,
): Column<GridRow>[] {
  function detailOf(row: GridRow): string {
    return hasLeft(row, today) ? t('monitoring.cohort.leftOn', { day: format.day(row.endedOn!) }) : '';
  }

  function lastSyncOf({ lastSyncAt, apprentice }: GridRow): string {
    if (lastSyncAt) return format.daysAgo(lastSyncAt);
    return t(apprentice.status === 'invited' ? 'terms.status.invited' : 'users.never');
  }

  function columnOf({ id, title, dueDate }: DistributionFigures): Column<GridRow> {
    return {
      header: (
        <div className={classes.title} title={title}>
          <Text inherit lineClamp={2}>
            {title}
          </Text>
          <Text inherit fw={400}>
            {format.shortDay(dueDate)}
          </Text>
        </div>
      ),
      cell({ id: enrollmentId, cells: { [id]: activity } }) {
        if (!activity) return <VisuallyHidden>{t('monitoring.cohort.notAssigned')}</VisuallyHidden>;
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
      // The row's only stop for the keyboard: the booklet leads on to each activity.
      cell: (row) => (
        <Link to={monitoringPaths.booklet(row.id)}>
          <Person name={row.apprentice.displayName} detail={detailOf(row)} />
        </Link>
      ),
    },
    {
      header: t('monitoring.completion'),
      sort: 'completion',
      width: '10rem',
      cell: ({ tally }) => <PercentBar percent={completionIn(tally).percent} />,
    },
    { ...late, sort: 'late' },
    ...distributions.map(columnOf),
    { header: t('monitoring.cohort.skills'), cell: ({ skills }) => format.percent(skills.percent) },
    {
      header: t('users.fields.lastSyncAt'),
      sort: 'lastSync',
      cell: (row) => (
        <Link to={monitoringPaths.booklet(row.id)} className={classes.end} tabIndex={-1}>
          {lastSyncOf(row)}
          <ArrowRight2 size={16} aria-hidden />
        </Link>
      ),
    },
  ];
}
