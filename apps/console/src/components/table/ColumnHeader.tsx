import { Table, UnstyledButton } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import classes from './table.module.css';
import type { ListState } from './useListState';

interface ColumnHeaderProps {
  list: ListState;
  sort?: string;
  width?: number | string;
  children: ReactNode;
}

export function ColumnHeader({ list, sort, width, children }: ColumnHeaderProps): ReactNode {
  if (!sort) return <Table.Th w={width}>{children}</Table.Th>;
  const order = list.params.sort === sort ? list.params.order : undefined;
  const Arrow = order === 'desc' ? ArrowDown : ArrowUp;
  return (
    <Table.Th w={width} aria-sort={order && `${order}ending`}>
      <UnstyledButton
        className={classes.sorter}
        onClick={() => list.update({ sort, order: order === 'asc' ? 'desc' : 'asc' })}
      >
        {children}
        <Arrow size={13} aria-hidden />
      </UnstyledButton>
    </Table.Th>
  );
}
