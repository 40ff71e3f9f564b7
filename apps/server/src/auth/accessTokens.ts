import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

export const accessTokenLifetimeMs = 15 * 60_000;

export interface AccessClaims {
  /** The user. */
  sub: string;
  /** The sign-in. */
  sid: string;
}

export function signAccessToken({ settings }: Pick<Services, 'settings'>, claims: AccessClaims): string {
  return createSigner({ key: settings.AUTH_SECRET, algorithm: 'HS256', expiresIn: accessTokenLifetimeMs })(
    claims,
  );
}

export function createAccessTokenReader({ settings }: Services): (token: string) => AccessClaims {
  const verify = createVerifier({ key: settings.AUTH_SECRET, algorithms: ['HS256'], cache: 10_000 });
  return (token) => {
    try {
      return verify(token) as AccessClaims;
    } catch {
      throw new Refusal('unauthorized', 'The access token is missing, wrong or expired.');
    }
  };
}
