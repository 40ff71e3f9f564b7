import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import classes from './bars.module.css';

const circle = { cx: 27, cy: 27, r: 24, pathLength: 100 };

// Mantine's ring mounts a tooltip for each arc, and each makes the browser style the whole page again.
export function Ring({ percent }: { percent: number | null }): ReactNode {
  return (
    <div className={classes.ring}>
      <svg viewBox="0 0 54 54" aria-hidden>
        <circle {...circle} />
        {Boolean(percent) && <circle {...circle} strokeDasharray={`${percent} 100`} />}
      </svg>
      {useFormat().percent(percent)}
    </div>
  );
}
