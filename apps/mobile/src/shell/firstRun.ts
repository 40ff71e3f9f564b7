import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../hooks/useServices';

const key = 'tenon/firstRun';

/** A phone is on its first run until the tutorial ends. Signing out does not bring that back; a new account does. */
interface FirstRun {
  isFirstRun: boolean;
  setFirstRun(isFirstRun: boolean): void;
}

export const FirstRunContext = createContext({} as FirstRun);
export const useFirstRun = (): FirstRun => use(FirstRunContext);

/** Undefined until it is read. */
export function useStoredFirstRun(): FirstRun | undefined {
  const { storage } = useDevice();
  const [isFirstRun, show] = useState<boolean>();

  useEffect(() => {
    storage.getItem(key).then(
      (stored) => show(stored !== 'false'),
      () => show(false),
    );
  }, [storage]);

  return useMemo(() => {
    function setFirstRun(next: boolean): void {
      show(next);
      // If this cannot be stored, the tutorial merely shows once more.
      storage.setItem(key, String(next)).catch(() => undefined);
    }
    return isFirstRun === undefined ? undefined : { isFirstRun, setFirstRun };
  }, [storage, isFirstRun]);
}
