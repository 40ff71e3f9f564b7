import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import classes from './SegmentedTabs.module.css';

interface SegmentedTabsProps {
  label: string;
  tabs: { to: string; label: string }[];
}

/** Tabs that are links, so that each has its own address. */
export function SegmentedTabs({ label, tabs }: SegmentedTabsProps): ReactNode {
  return (
    <nav aria-label={label} className={classes.tabs}>
      {tabs.map((tab) => (
        <NavLink key={tab.to} to={tab.to} end className={classes.tab}>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
