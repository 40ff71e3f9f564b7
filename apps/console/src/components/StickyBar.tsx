import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Card } from './Card';
import classes from './StickyBar.module.css';

/** Keeps a page's buttons in view, however long the page is. */
export function StickyBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card p="sm" className={classes.bar}>
      <Group gap="sm">{children}</Group>
    </Card>
  );
}
