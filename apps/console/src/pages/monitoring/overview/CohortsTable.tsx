import { Button } from '@mantine/core';
import type { CohortFigures, Overview } from '@tenon/domain';
import { Archive, Chart } from 'iconsax-reactjs';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import type { QueryResult } from '../../../components/states';
import { DataTable, type Column } from '../../../components/table/DataTable';
import type { ListState } from '../../../components/table/useListState';
import { Titled } from '../../../components/Titled';
import { useFormat } from '../../../i18n/useFormat';
import { useTallyColumns } from '../parts/useTallyColumns';
import { monitoringPaths } from '../paths';

const pathOf = ({ id }: CohortFigures): string => monitoringPaths.cohort(id);

function useColumns(): Column<CohortFigures>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const tallies = useTallyColumns();
  return useMemo<Column<CohortFigures>[]>(
    () => [
      {
        header: t('cohorts.one'),
        sort: 'name',
        cell: ({ name, startDate, endDate }) => (
          <Titled title={name} detail={format.dayRange(startDate, endDate)} />
        ),
      },
      {
        header: t('terms.roles.apprentice'),
        sort: 'apprentices',
        cell: ({ apprentices }) => format.number(apprentices),
      },
      ...Object.entries(tallies).map(([sort, column]) => ({ ...column, sort })),
    ],
    [t, format, tallies],
  );
}

export function CohortsTable({
  list,
  query,
}: {
  list: ListState<'filter'>;
  query: QueryResult<Overview>;
}): ReactNode {
  const { t } = useTranslation();
  const { filter, search } = list.params;
  const filters = [
    { value: undefined, label: t('monitoring.overview.open') },
    { value: 'closed', label: t('monitoring.overview.closed') },
  ];
  const empty =
    filter === 'closed' ? (
      <EmptyState
        icon={Archive}
        tone="other"
        title={t('monitoring.overview.noneClosed')}
        hint={t('monitoring.overview.noneClosedHint')}
      />
    ) : (
      <EmptyState
        icon={Chart}
        title={t('monitoring.overview.noneOpen')}
        hint={t('monitoring.overview.noneOpenHint')}
      >
        <Button component={Link} to="/cohorts">
          {t('cohorts.seeAll')}
        </Button>
      </EmptyState>
    );

  return (
    <DataTable
      label={t('shell.nav.cohorts')}
      // Open and closed cohorts are two lists, each with its own empty state.
      list={{ ...list, narrowed: search !== '' }}
      query={query}
      columns={useColumns()}
      rowLink={pathOf}
      searchLabel={t('cohorts.search')}
      toolbar={
        <FilterChips
          options={filters}
          value={filter}
          onChange={(chosen) => list.update({ filter: chosen })}
        />
      }
      empty={empty}
    />
  );
}
