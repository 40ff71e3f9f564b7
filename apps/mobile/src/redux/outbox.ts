import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Amendment, PendingChange } from '../sync/outbox/pendingChange';
import { accountOpened } from './session';

interface OutboxState {
  changes: PendingChange[];
  /** Stored changes that can no longer be parsed, as text by key, for the user to copy or discard. */
  damaged: Record<string, string>;
  /** Some of `changes` could not be stored, so nothing may say that they are saved. */
  storageFailing: boolean;
}

const initialState: OutboxState = { changes: [], damaged: {}, storageFailing: false };

export const { reducer: outboxReducer, actions: outboxActions } = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    put({ changes }, { payload: change }: PayloadAction<PendingChange>) {
      const index = changes.findLastIndex(({ clientId }) => clientId === change.clientId);
      changes[index === -1 ? changes.length : index] = change;
    },
    amended({ changes }, { payload: amendments }: PayloadAction<Record<string, Amendment>>) {
      for (const change of changes) Object.assign(change, amendments[change.clientId]);
    },
    removed(state, { payload: clientIds }: PayloadAction<string[]>) {
      state.changes = state.changes.filter(({ clientId }) => !clientIds.includes(clientId));
      for (const clientId of clientIds) delete state.damaged[clientId];
    },
    storageFailing(state, { payload }: PayloadAction<boolean>) {
      state.storageFailing = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountOpened, (_, { payload: { changes, damaged } }) => ({
      ...initialState,
      changes,
      damaged,
    })),
});
