import { useEffect, useState, type ReactNode } from 'react';

/** Draws its children one frame late, so that a screen answers a tap with its header and fills as it slides in. */
export function NextFrame({ children }: { children: ReactNode }): ReactNode {
  // Not a deferred value, whose drawing would start over at each change to the store.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn && children;
}
