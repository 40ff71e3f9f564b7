import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children in the background, so that a screen answers a tap with its frame and fills as it slides in. */
export function Deferred({ urgent = false, children }: { urgent?: boolean; children: ReactNode }): ReactNode {
  const drawn = useDeferredValue(true, urgent);
  return (urgent || drawn) && children;
}
