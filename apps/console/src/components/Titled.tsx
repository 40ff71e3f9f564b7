import type { ReactNode } from 'react';
import classes from './Titled.module.css';

/** A thing's name, with a quieter line under it. */
export function Titled({ title, detail }: { title: ReactNode; detail?: ReactNode }): ReactNode {
  return (
    <div className={classes.titled}>
      <div>{title}</div>
      {detail && <div className={classes.detail}>{detail}</div>}
    </div>
  );
}
