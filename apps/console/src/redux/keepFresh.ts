import { isAnyOf, isFulfilled, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { watchLive } from '@tenon/api-client';
import { api } from '../api/api';
import { client } from '../api/client';
import { listeners, store } from './store';

const pauseMs = 400;
const pollMs = 30_000;

function endsMutation(action: UnknownAction): boolean {
  const { meta } = action as { meta?: { arg?: { type?: string } } };
  return meta?.arg?.type === 'mutation' && isAnyOf(isFulfilled, isRejectedWithValue)(action);
}

/**
 * Reloads the queries on screen, and forgets the others, after each mutation and each nudge from the server.
 * A query opts out with `refetchOnFocus: false`. Returns the way to stop.
 */
export function keepFresh(): () => void {
  return setupListeners(store.dispatch, (dispatch, { onFocus }) => {
    let stale = false;
    let refreshing = false;

    async function refresh(): Promise<void> {
      stale = true;
      if (refreshing || document.hidden) return;
      refreshing = true;
      while (stale) {
        // A query under way may have read before the change, and would not be started again.
        await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
        stale = false;
        dispatch(onFocus());
        await new Promise((resume) => setTimeout(resume, pauseMs));
      }
      refreshing = false;
    }

    const poll = setInterval(refresh, pollMs);
    const stopWatching = watchLive(client, refresh);
    const stopListening = listeners.startListening({ predicate: endsMutation, effect: refresh });
    window.addEventListener('online', refresh);
    document.addEventListener('visibilitychange', refresh);
    return () => {
      clearInterval(poll);
      stopWatching();
      stopListening();
      window.removeEventListener('online', refresh);
      document.removeEventListener('visibilitychange', refresh);
    };
  });
}
