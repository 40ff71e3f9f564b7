import type { UserStatus } from '@tenon/domain';
import DataLoader from 'dataloader';
import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Caller } from './access';
import { createAccessTokenReader, type AccessClaims } from './accessTokens';

type CallerRow = Omit<Caller, 'sessionId'> & {
  sessionId: string | null;
  status: UserStatus;
  deleted: boolean;
};

const readCallers = prepared<CallerRow>(
  'readCallers',
  `select sessions.id as session_id, users.id as user_id, users.org_id, users.role, users.status,
     users.deleted, users.last_sync_at, sync_counters.tag as latest_tag
   from unnest($userIds::uuid[], $sessionIds::uuid[]) with ordinality as claims (user_id, session_id, position)
   left join users on users.id = claims.user_id
   left join sessions on sessions.id = claims.session_id
   left join sync_counters on sync_counters.org_id = users.org_id
   order by claims.position`,
);

export function refuseClosedAccount(user: { status: UserStatus; deleted: boolean }): void {
  if (user.deleted) throw new Refusal('user_deleted', 'This account has been deleted.');
  if (user.status === 'disabled') throw new Refusal('user_disabled', 'This account has been disabled.');
}

/**
 * Asks the database at every request, so that signing out and disabling take effect at once.
 * Requests that arrive together share one query.
 */
export function createIdentifier(services: Services): (accessToken: string) => Promise<Caller> {
  const readClaims = createAccessTokenReader(services);
  const callers = new DataLoader<AccessClaims, CallerRow>(
    (claims) =>
      readCallers(services.db, {
        userIds: claims.map(({ sub }) => sub),
        sessionIds: claims.map(({ sid }) => sid),
      }),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return async (accessToken) => {
    const { sessionId, status, deleted, ...caller } = await callers.load(readClaims(accessToken));
    refuseClosedAccount({ status, deleted });
    if (sessionId === null) throw new Refusal('unauthorized', 'This sign-in has ended.');
    return { ...caller, sessionId };
  };
}
