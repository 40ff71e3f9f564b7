import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import classes from './bars.module.css';

interface PercentBarProps {
  percent: number | null;
  /** A richer bar than the plain one. */
  children?: ReactNode;
}

export function PercentBar({ percent, children }: PercentBarProps): ReactNode {
  return (
    <div className={classes.percent}>
      {children ?? (
        <div className={classes.thin}>
          <div style={{ width: `${percent ?? 0}%` }} />
        </div>
      )}
      {useFormat().percent(percent)}
    </div>
  );
}
