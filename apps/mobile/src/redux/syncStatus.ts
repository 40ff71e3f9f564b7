import { createAction, createReducer } from '@reduxjs/toolkit';
import type { FailureCode } from '@tenon/api-client';

interface SyncStatus {
  syncing: boolean;
  /** The system says that there is no connection. Syncs still try, and their failures don't count. */
  offline: boolean;
  /** Failed syncs in a row. */
  failures: number;
  lastFailure: FailureCode | null;
  /** From 0 to 1, while a pull has more pages. */
  pullProgress: number | null;
  photoUpload: { done: number; total: number; progress: number } | null;
}

const idle: SyncStatus = {
  syncing: false,
  offline: false,
  failures: 0,
  lastFailure: null,
  pullProgress: null,
  photoUpload: null,
};

export const syncStatusChanged = createAction<Partial<SyncStatus>>('syncStatus/changed');

export const syncStatusReducer = createReducer(idle, (builder) =>
  builder.addCase(syncStatusChanged, (status, { payload }) => void Object.assign(status, payload)),
);
