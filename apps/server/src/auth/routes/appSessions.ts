import { credentialsSchema, redemptionSchema, signedInSchema, tokensSchema } from '@tenon/domain';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { anyone } from '../access';
import type { Entrance } from '../entrance';
import { logIn } from '../login';
import { redeemCode } from '../redeem';
import { endSession, renewSession } from '../sessions';
import { done, redemptions } from './shared';

/** A missing token is a dead one, and not a malformed request. */
const heldTokenSchema = z.object({ refreshToken: z.string().nullish() }).nullish();

export function appSessionRoutes(api: Api, entrance: Entrance): void {
  const response = { 200: signedInSchema };

  for (const { name, purpose, summary } of redemptions) {
    api.post(
      `/auth/${name}`,
      { config: anyone, schema: { summary, body: redemptionSchema, response } },
      ({ body, ip }) => redeemCode(entrance, purpose, body, ip),
    );
  }

  api.post(
    '/auth/login',
    { config: anyone, schema: { summary: 'Sign in', body: credentialsSchema, response } },
    ({ body, ip }) => logIn(entrance, body, ip),
  );

  api.post(
    '/auth/refresh',
    {
      config: anyone,
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: heldTokenSchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => renewSession(entrance, body?.refreshToken ?? ''),
  );

  api.post(
    '/auth/logout',
    { config: anyone, schema: { summary: 'End a sign-in', body: heldTokenSchema, response: done } },
    async ({ body }) => {
      await endSession(entrance, body?.refreshToken ?? '');
      return {};
    },
  );
}
