import { createAction, createReducer } from '@reduxjs/toolkit';
import type { SessionEnd } from '@tenon/api-client';
import type { User } from '@tenon/domain';
import type { Cache } from '../sync/cache/cache';
import type { Notes } from '../sync/notes';
import type { PendingChange } from '../sync/outbox/pendingChange';

export type Session =
  | { status: 'opening' | 'unreadable' }
  | { status: 'signedOut'; reason: SessionEnd | null }
  | { status: 'signedIn'; user: User; deviceId: string };

export const accountOpened = createAction<{
  user: User;
  deviceId: string;
  cache: Cache;
  notes: Partial<Notes>;
  changes: PendingChange[];
  damaged: Record<string, string>;
}>('session/accountOpened');

/** With the reason, when it was not the user's own choice. */
export const accountClosed = createAction<SessionEnd | null>('session/accountClosed');
export const storeUnreadable = createAction('session/storeUnreadable');

export const sessionReducer = createReducer<Session>({ status: 'opening' }, (builder) =>
  builder
    .addCase(accountOpened, (_, { payload: { user, deviceId } }) => ({ status: 'signedIn', user, deviceId }))
    .addCase(accountClosed, (_, { payload: reason }) => ({ status: 'signedOut', reason }))
    .addCase(storeUnreadable, () => ({ status: 'unreadable' })),
);
