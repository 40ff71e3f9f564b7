import { failureCodeOf, type SessionEnd } from '@tenon/api-client';
import type { SignedIn } from '@tenon/domain';
import { api } from '../api/api';
import { client, holdSession, refreshPath } from '../api/client';
import { sessionSlice } from './session';
import { store } from './store';

const { sessionChanged } = sessionSlice.actions;

function endSession(reason?: SessionEnd): void {
  client.abandonCalls();
  holdSession(null);
  store.dispatch(sessionChanged({ status: 'signedOut', reason }));
  store.dispatch(api.util.resetApiState());
}

/** Posts to a route that answers with an access token and its user, and opens the console as them. */
export async function openSession(url: string, data: object): Promise<void> {
  const { accessToken, user } = await client.callAnonymously<Omit<SignedIn, 'refreshToken'>>({
    method: 'POST',
    url,
    data,
  });
  holdSession({ accessToken, onEnd: endSession });
  store.dispatch(sessionChanged({ status: 'signedIn', user }));
}

/** Picks up the session in the browser's cookie. A server that does not answer is not a sign-out. */
export async function resumeSession(): Promise<void> {
  try {
    await openSession(refreshPath, {});
  } catch (error) {
    const code = failureCodeOf(error);
    if (['no_network', 'bad_reply', 'unavailable'].includes(code))
      store.dispatch(sessionChanged({ status: 'unreachable', code }));
    else endSession();
  }
}

/** Only the server can remove the cookie, so this fails when it cannot be reached. */
export async function signOut(): Promise<void> {
  await client.call({ method: 'POST', url: '/auth/console/logout', data: {} });
  endSession();
}
