import { Table, VisuallyHidden } from '@mantine/core';
import { ArrowRight2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { ColumnHeader } from './ColumnHeader';
import classes from './table.module.css';
import type { ListState } from './useListState';

export interface Column<Row> {
  header: ReactNode;
  cell(row: Row): ReactNode;
  /** The route's `sort` value for this column, if it has one. */
  sort?: string;
  width?: number | string;
}

export interface RowsProps<Row> {
  label: string;
  list: ListState;
  columns: Column<Row>[];
  rows: Row[];
  /** Makes the first cell a link, which a click anywhere on the row follows. */
  rowLink?(row: Row): string;
  /** A `RowMenu` or buttons, at the end of the row. */
  rowActions?(row: Row): ReactNode;
  scrollerRef?(scroller: HTMLElement | null): void;
}

export function Rows<Row extends { id: string }>(props: RowsProps<Row>): ReactNode {
  const { label, list, columns, rows, rowLink, rowActions } = props;
  const { t } = useTranslation();
  const hasEnd = Boolean(rowLink ?? rowActions);

  return (
    <div ref={props.scrollerRef} className={classes.scroller} role="group" aria-label={label} tabIndex={0}>
      <Table aria-label={label} highlightOnHover={Boolean(rowLink)} highlightOnHoverColor="gray.0">
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, sort, width }, index) => (
              <ColumnHeader key={index} list={list} sort={sort} width={width}>
                {header}
              </ColumnHeader>
            ))}
            {hasEnd && (
              <Table.Th w={1}>
                <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id} className={classes.row}>
              {columns.map(({ cell }, index) => (
                <Table.Td key={index}>
                  {index === 0 && rowLink ? (
                    <Link to={rowLink(row)} className={classes.rowLink}>
                      {cell(row)}
                    </Link>
                  ) : (
                    cell(row)
                  )}
                </Table.Td>
              ))}
              {hasEnd && (
                <Table.Td>
                  <div className={classes.end}>
                    {rowActions?.(row)}
                    {rowLink && <ArrowRight2 size={16} aria-hidden />}
                  </div>
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
