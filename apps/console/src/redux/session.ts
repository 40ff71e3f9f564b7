import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode, SessionEnd } from '@tenon/api-client';
import type { User } from '@tenon/domain';
import { useSelector } from 'react-redux';

export interface Ending {
  reason?: SessionEnd;
  /** The admin left by choice, so whoever signs in next is not taken back to their page. */
  left?: boolean;
}

type Session =
  | { status: 'unreachable'; code: FailureCode }
  | ({ status: 'signedOut' } & Ending)
  | { status: 'signedIn'; user: User }
  // The server has ended it, and a page still holds unsaved edits.
  | { status: 'lapsed'; user: User };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'signedOut' } as Session,
  reducers: { sessionChanged: (_session, { payload }: PayloadAction<Session>) => payload },
});

export function useSession(): Session {
  return useSelector(sessionSlice.selectSlice);
}
