import { gridFilters, type CohortReport, type GridRow, type Page } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import type { QueryResult } from '../../../components/states';
import { DataTable } from '../../../components/table/DataTable';
import type { ListState } from '../../../components/table/useListState';
import { CohortGap } from '../parts/CohortGap';
import { monitoringPaths } from '../paths';
import { ColumnArrows } from './ColumnArrows';
import classes from './Grid.module.css';
import { useActivityWindow } from './useActivityWindow';
import { useGridColumns } from './useGridColumns';

interface GridProps {
  cohort: CohortReport;
  list: ListState<'filter'>;
  query: QueryResult<Page<GridRow>>;
}

const bookletOf = ({ id }: GridRow): string => monitoringPaths.booklet(id);

export function Grid({ cohort, list, query }: GridProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  const activities = useActivityWindow(cohort);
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
        columns={useGridColumns(cohort, activities)}
        rowLink={bookletOf}
        searchLabel={t('search')}
        toolbar={
          <>
            <FilterChips
              options={filters}
              value={list.params.filter}
              onChange={(filter) => list.update({ filter })}
            />
            <ColumnArrows {...activities} />
          </>
        }
        empty={<CohortGap cohortId={cohort.id} lacking="apprentices" />}
      />
    </div>
  );
}
