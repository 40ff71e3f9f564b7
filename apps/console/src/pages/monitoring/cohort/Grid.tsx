import { ActionIcon } from '@mantine/core';
import { gridFilters, type CohortReport, type GridRow, type Page } from '@tenon/domain';
import { ArrowRight2, People } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { FilterChips } from '../../../components/FilterChips';
import type { QueryResult } from '../../../components/states';
import { DataTable } from '../../../components/table/DataTable';
import type { ListState } from '../../../components/table/useListState';
import { CohortGap } from '../parts/CohortGap';
import { monitoringPaths } from '../paths';
import classes from './Grid.module.css';
import { useGridColumns } from './useGridColumns';

interface GridProps {
  cohort: CohortReport;
  list: ListState<'filter'>;
  query: QueryResult<Page<GridRow>>;
}

export function Grid({ cohort, list, query }: GridProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  const filters = gridFilters
    .filter((filter) => filter !== 'left' || cohort.filters.left > 0)
    .map((filter) => ({
      value: filter === 'all' ? undefined : filter,
      label: t(`filters.${filter}`, { count: cohort.filters[filter] }),
    }));

  return (
    <div className={classes.grid}>
      <DataTable
        label={t('grid')}
        list={list}
        query={query}
        columns={useGridColumns(cohort)}
        rowActions={({ id }) => (
          <ActionIcon component={Link} to={monitoringPaths.booklet(id)} tabIndex={-1} aria-hidden>
            <ArrowRight2 size={16} />
          </ActionIcon>
        )}
        searchLabel={t('search')}
        toolbar={
          <FilterChips
            options={filters}
            value={list.params.filter}
            onChange={(filter) => list.update({ filter })}
          />
        }
        empty={
          <CohortGap
            cohortId={cohort.id}
            icon={People}
            title={t('noApprentices')}
            hint={t('noApprenticesHint')}
          />
        }
      />
    </div>
  );
}
