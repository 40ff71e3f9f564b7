import type { Page } from '@tenon/domain';
import { useState } from 'react';

interface RowDialog<Row> {
  /** Undefined while the dialog is closed. */
  row: Row | undefined;
  open(row: Row): void;
  close(): void;
}

/** The row that a dialog is open on. It follows the table, and stays if a refresh takes it off the page. */
export function useRowDialog<Row extends { id: string }>(query: { data?: Page<Row> }): RowDialog<Row> {
  const [opened, open] = useState<Row>();
  const row = opened && (query.data?.items.find(({ id }) => id === opened.id) ?? opened);
  return { row, open, close: () => open(undefined) };
}
