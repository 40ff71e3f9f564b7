import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode, SessionEnd } from '@tenon/api-client';
import type { User } from '@tenon/domain';
import { useSelector } from 'react-redux';

type Session =
  | { status: 'resuming' }
  | { status: 'unreachable'; code: FailureCode }
  | { status: 'signedOut'; reason?: SessionEnd }
  | { status: 'signedIn'; user: User };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'resuming' } as Session,
  reducers: { sessionChanged: (_session, { payload }: PayloadAction<Session>) => payload },
});

export function useSession(): Session {
  return useSelector(sessionSlice.selectSlice);
}
