import { combineReducers, configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { cacheReducer } from './cache';
import { notesReducer } from './notes';
import { outboxReducer } from './outbox';
import { accountClosed, sessionReducer } from './session';
import { syncStatusReducer } from './syncStatus';

const slices = combineReducers({
  session: sessionReducer,
  cache: cacheReducer,
  outbox: outboxReducer,
  notes: notesReducer,
  syncStatus: syncStatusReducer,
});

export type AppState = ReturnType<typeof slices>;
export type AppStore = Store<AppState>;

export function createAppStore(): AppStore {
  return configureStore({
    // Nothing of one account is left in memory for the next.
    reducer: (state: AppState | undefined, action: UnknownAction) =>
      slices(accountClosed.match(action) ? undefined : state, action),
    // These checks walk every booklet at each keystroke.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
}
