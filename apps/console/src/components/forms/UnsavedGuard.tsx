import { useWindowEvent } from '@mantine/hooks';
import { useEffect, type ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { confirmDiscard } from '../confirm';

let guardsMounted = 0;

/** For the ways of leaving that the router does not see, such as signing out. */
export function hasUnsavedEdits(): boolean {
  return guardsMounted > 0;
}

/** While this is mounted, leaving the page asks first. */
export function UnsavedGuard({ ask = confirmDiscard }: { ask?(): Promise<boolean> }): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void ask().then((leave) => (leave ? blocker.proceed() : blocker.reset()));
  }, [blocker, ask]);
  useEffect(() => {
    guardsMounted += 1;
    return () => void (guardsMounted -= 1);
  }, []);
  return null;
}
