import { watchLive } from '@tenon/api-client';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useAccount, useDevice, useEngine } from '../hooks/useServices';
import { syncStatusChanged } from '../redux/syncStatus';

/** While someone is signed in, syncs on reconnecting, on returning to the app, and when the server has news. */
export function AutoSync(): ReactNode {
  const { watchNetwork } = useDevice();
  const { api, store } = useEngine();
  const account = useAccount();

  useEffect(() => {
    const syncNow = (): void => void account.sync.now();
    let stopLive = watchLive(api, syncNow);

    function resume(): void {
      // The old socket may be dead without knowing it, or waiting out a long back-off.
      stopLive();
      stopLive = watchLive(api, syncNow);
      syncNow();
    }

    account.sync.start();
    const stopNetwork = watchNetwork((online) => {
      const { offline, lastFailure } = store.getState().syncStatus;
      store.dispatch(syncStatusChanged({ offline: !online }));
      if (online && (offline || lastFailure)) resume();
    });
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') resume();
      // A failure is already on screen, as the outbox's `storageFailing`.
      else account.saveDrafts().catch(() => undefined);
    });
    return () => {
      stopLive();
      stopNetwork();
      appState.remove();
    };
  }, [account, api, store, watchNetwork]);

  return null;
}
