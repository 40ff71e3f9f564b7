import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { failureCodeOf, type SessionEnd } from '@tenon/api-client';
import type { ConsoleSession, User } from '@tenon/domain';
import { api } from '../api/api';
import { client, holdSession } from '../api/client';
import { organizationApi } from '../api/organization';
import { hasUnsavedEdits } from '../components/forms/UnsavedGuard';
import { sessionSlice, type Ending } from './session';
import { store } from './store';

const { sessionChanged } = sessionSlice.actions;

/** Tabs share one cookie, so each tells the others whose it now is. */
const tabs = new BroadcastChannel('tenon.session');
tabs.onmessage = ({ data: userId }) => {
  const { session } = store.getState();
  const replaced = 'user' in session && session.user.id !== userId;
  if (replaced) closeSession({ left: true });
  if (replaced || session.status === 'lapsed') void resumeSession();
};

function dropToken(): void {
  client.abandonCalls();
  holdSession(null);
}

/** Leaves nothing of this admin's on screen or in memory. */
export function closeSession(ending: Ending = {}): void {
  dropToken();
  modals.closeAll();
  notifications.clean();
  store.dispatch(sessionChanged({ status: 'signedOut', ...ending }));
  store.dispatch(api.util.resetApiState());
}

function loseSession(user: User, reason: SessionEnd): void {
  if (reason !== 'unauthorized' || !hasUnsavedEdits()) return closeSession({ reason });
  dropToken();
  store.dispatch(sessionChanged({ status: 'lapsed', user }));
}

/** Posts to a route that answers with an access token and its user, and opens the console as them. */
export async function openSession(url: string, data: object): Promise<void> {
  const session = await client.callAnonymously<ConsoleSession | null>({ method: 'POST', url, data });
  if (!session) return closeSession();
  const { accessToken, user } = session;
  holdSession({ accessToken, onEnd: (reason) => loseSession(user, reason) });
  store.dispatch(sessionChanged({ status: 'signedIn', user }));
  tabs.postMessage(user.id);
  await store.dispatch(organizationApi.endpoints.organization.initiate(undefined, { subscribe: false }));
}

/** Picks up the session in the browser's cookie. A server that does not answer is not a sign-out. */
export async function resumeSession(): Promise<void> {
  await openSession('/auth/console/resume', {}).catch((error: unknown) =>
    store.dispatch(sessionChanged({ status: 'unreachable', code: failureCodeOf(error) })),
  );
}

/** Only the server can remove the cookie, so this fails when it cannot be reached. */
export async function signOut(): Promise<void> {
  await client.call({ method: 'POST', url: '/auth/console/logout', data: {} });
  closeSession({ left: true });
}
