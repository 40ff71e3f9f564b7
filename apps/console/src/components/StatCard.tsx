import type { Tone } from '@tenon/brand';
import { ArrowRight2, type Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat } from '../i18n/useFormat';
import { IconSquare } from './IconSquare';
import classes from './StatCard.module.css';

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.row}>{children}</div>;
}

interface StatCardProps {
  value: ReactNode;
  label: string;
  /** An `IconSquare`, or a ring. */
  figure: ReactNode;
  /** The list of what it counts. */
  to?: string;
}

export function StatCard({ value, label, figure, to }: StatCardProps): ReactNode {
  return (
    <div role="group" aria-label={label} className={classes.card}>
      {figure}
      <div>
        <div className={classes.value}>{value}</div>
        {to ? (
          <Link to={to} className={classes.label}>
            {label}
            <ArrowRight2 size={14} aria-hidden />
          </Link>
        ) : (
          <div className={classes.label}>{label}</div>
        )}
      </div>
    </div>
  );
}

export interface CountCardProps extends Pick<StatCardProps, 'label' | 'to'> {
  count: number;
  icon: Icon;
  tone: Tone;
}

export function CountCard({ label, count, to, ...square }: CountCardProps): ReactNode {
  return (
    <StatCard
      label={label}
      value={useFormat().number(count)}
      figure={<IconSquare {...square} />}
      to={count > 0 ? to : undefined}
    />
  );
}
