import type { ReactNode } from 'react';
import { LoadingState } from './EmptyState';
import { useAppSelector } from '../hooks/useAppSelector';

interface Props {
  /** Without one, it waits for every booklet. */
  enrollmentId?: string;
  children: ReactNode;
}

/** Just after a start, holds a screen back until its booklet has been read from storage. */
export function AfterOpening({ enrollmentId, children }: Props): ReactNode {
  const waiting = useAppSelector(({ cache: { unopened } }) =>
    enrollmentId ? enrollmentId in unopened : Object.keys(unopened).length > 0,
  );
  return waiting ? <LoadingState /> : children;
}
