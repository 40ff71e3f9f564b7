import { Table, VisuallyHidden } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { ArrowRight2 } from 'iconsax-reactjs';
import { memo, useMemo, type ReactNode } from 'react';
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
  /** A narrow window does without it. */
  minor?: boolean;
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
}

type BodyRowProps<Row> = Pick<RowsProps<Row>, 'columns' | 'rowLink' | 'rowActions'> & { row: Row };

/** A grid has hundreds of cells, so they take Mantine's class and not its far slower component. */
function Cells<Row>({ row, columns, rowLink, rowActions }: BodyRowProps<Row>): ReactNode {
  return (
    <Table.Tr className={classes.row}>
      {columns.map(({ cell }, index) => (
        <td key={index} className={Table.classes.td}>
          {index === 0 && rowLink ? (
            <Link to={rowLink(row)} className={classes.rowLink}>
              {cell(row)}
            </Link>
          ) : (
            cell(row)
          )}
        </td>
      ))}
      {(rowLink ?? rowActions) && (
        <td className={Table.classes.td}>
          <div className={classes.end}>
            {rowActions?.(row)}
            {rowLink && <ArrowRight2 size={16} aria-hidden />}
          </div>
        </td>
      )}
    </Table.Tr>
  );
}

const BodyRow = memo(Cells) as typeof Cells;

export function Rows<Row extends { id: string }>(props: RowsProps<Row>): ReactNode {
  const { label, list, rows, rowLink, rowActions } = props;
  const { t } = useTranslation();
  const wide = useMediaQuery('(min-width: 80em)', undefined, { getInitialValueInEffect: false });
  const columns = useMemo(() => props.columns.filter(({ minor }) => wide || !minor), [props.columns, wide]);
  const hasEnd = Boolean(rowLink ?? rowActions);

  return (
    <div className={classes.scroller} role="group" aria-label={label} tabIndex={0}>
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
            <BodyRow key={row.id} row={row} columns={columns} rowLink={rowLink} rowActions={rowActions} />
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
