import { Button, Group, Stack } from '@mantine/core';
import type { Page } from '@tenon/domain';
import { SearchStatus } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { Loaded, type QueryResult } from '../states';
import { Pager } from './Pager';
import { Rows, type RowsProps } from './Rows';

export type { Column } from './Rows';

interface DataTableProps<Row> extends Omit<RowsProps<Row>, 'rows'> {
  query: QueryResult<Page<Row>>;
  /** Shows a search field with these words. */
  searchLabel?: string;
  /** Filters, beside the search field. */
  toolbar?: ReactNode;
  /** Shown when there are no rows, and no search or filter is the cause. */
  empty: ReactNode;
}

/** A card with a table that the server pages, sorts and searches. */
export function DataTable<Row extends { id: string }>({
  query,
  searchLabel,
  toolbar,
  empty,
  ...table
}: DataTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const { list } = table;
  const nothingToSearch = query.currentData?.total === 0 && !list.narrowed;
  const noMatch = (
    <EmptyState
      icon={SearchStatus}
      tone="other"
      title={t('common.table.noMatch')}
      hint={t('common.table.noMatchHint')}
    >
      <Button variant="default" onClick={list.showAll}>
        {t('common.table.showAll')}
      </Button>
    </EmptyState>
  );

  return (
    <Card>
      <Stack gap="xs">
        {(toolbar || (searchLabel && !nothingToSearch)) && (
          <Group gap="sm">
            {searchLabel && (
              <SearchField
                label={searchLabel}
                value={list.params.search}
                onChange={(search) => list.update({ search })}
              />
            )}
            {toolbar}
          </Group>
        )}
        <Loaded query={query}>
          {({ items, total }) => {
            if (total === 0) return list.narrowed ? noMatch : empty;
            return (
              <>
                <Rows {...table} rows={items} />
                <Pager list={list} total={total} />
              </>
            );
          }}
        </Loaded>
      </Stack>
    </Card>
  );
}
