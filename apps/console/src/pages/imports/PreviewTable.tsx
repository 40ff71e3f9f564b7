import { Text } from '@mantine/core';
import { importStatuses, matchesSearch, type ImportStatus } from '@tenon/domain';
import { DocumentText } from 'iconsax-reactjs';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { DataTable, type Column } from '../../components/table/DataTable';
import { useListState } from '../../components/table/useListState';
import { ToneChip } from '../../components/ToneChip';
import { statusLooks } from './Figures';

interface PreviewTableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  /** What a search looks in. */
  textOf(row: Row): string;
  describeChanges?(row: Row): string;
}

/** The file's rows a page at a time, between their line and what will happen to them. */
export function PreviewTable<Row extends { line: number; status: ImportStatus }>(
  props: PreviewTableProps<Row>,
): ReactNode {
  const { rows, columns, textOf, describeChanges } = props;
  const { t } = useTranslation();
  const list = useListState({ filters: ['status'] });
  const { page, pageSize, search, status } = list.params;
  const matches = useMemo(
    () =>
      rows.filter(
        (row) => (!status || row.status === status) && (!search || matchesSearch(textOf(row), search)),
      ),
    [rows, status, search, textOf],
  );
  const items = matches
    .slice((page - 1) * pageSize, page * pageSize)
    .map((row, index) => ({ ...row, id: String(index) }));

  const statusCell = (row: Row): ReactNode => (
    <>
      <ToneChip {...statusLooks[row.status]}>{t(`imports.status.${row.status as ImportStatus}`)}</ToneChip>
      <Text size="xs" c="dimmed">
        {describeChanges?.(row)}
      </Text>
    </>
  );

  return (
    <DataTable<Row & { id: string }>
      label={t('imports.preview.table')}
      list={list}
      query={{ data: { items, total: matches.length }, refetch: () => undefined }}
      searchLabel={t('imports.preview.search')}
      toolbar={
        <FilterChips
          options={[
            { value: undefined, label: t('common.all') },
            ...importStatuses.map((value) => ({ value, label: t(`imports.counts.${value}`) })),
          ]}
          value={status}
          onChange={(chosen) => list.update({ status: chosen })}
        />
      }
      columns={[
        {
          header: t('imports.preview.line'),
          width: '3rem',
          cell: ({ line }) => (
            <Text size="sm" c="dimmed">
              {line}
            </Text>
          ),
        },
        ...columns,
        { header: t('common.status'), width: '8rem', cell: statusCell },
      ]}
      empty={
        <EmptyState
          icon={DocumentText}
          title={t('imports.preview.empty')}
          hint={t('imports.preview.emptyHint')}
        />
      }
    />
  );
}
