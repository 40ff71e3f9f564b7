import { createApiClient, type ApiClient, type SessionEnd } from '@tenon/api-client';

let held: { accessToken: string; onEnd(reason: SessionEnd): void } | null = null;

/** The access token lives only in memory. The refresh token is in a cookie that scripts cannot read. */
export function holdSession(session: typeof held): void {
  held = session;
}

export const client: ApiClient = createApiClient({
  baseUrl: window.location.origin,
  refreshPath: '/auth/console/refresh',
  readTokens: async () => held,
  writeTokens: async ({ accessToken }) => holdSession(held && { ...held, accessToken }),
  onSessionEnd: (reason) => held?.onEnd(reason),
});
