import { gridFilters, type CohortReport, type GridRow, type Page } from '@tenon/domain';
import { People } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import type { QueryResult } from '../../../components/states';
import { DataTable } from '../../../components/table/DataTable';
import type { ListState } from '../../../components/table/useListState';
import { CohortGap } from '../parts/CohortGap';
import { ColumnArrows } from './ColumnArrows';
import classes from './Grid.module.css';
import { useGridColumns } from './useGridColumns';

interface GridProps {
  cohort: CohortReport;
  list: ListState<'filter'>;
  query: QueryResult<Page<GridRow>>;
}

export function Grid({ cohort, list, query }: GridProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.cohort' });
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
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
        scrollerRef={setScroller}
        searchLabel={t('search')}
        toolbar={
          <>
            <FilterChips
              options={filters}
              value={list.params.filter}
              onChange={(filter) => list.update({ filter })}
            />
            {scroller && <ColumnArrows scroller={scroller} />}
          </>
        }
        empty={
          <CohortGap
            to={`/cohorts/${cohort.id}/apprentices`}
            icon={People}
            title={t('noApprentices')}
            hint={t('noApprenticesHint')}
          />
        }
      />
    </div>
  );
}
