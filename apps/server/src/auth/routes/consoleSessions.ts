import {
  consoleSessionSchema,
  credentialsSchema,
  redemptionSchema,
  type ConsoleSession,
  type SignedIn,
} from '@tenon/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { readUser } from '../../users/read';
import { anyone } from '../access';
import type { Entrance } from '../entrance';
import { logIn } from '../login';
import { redeemCode } from '../redeem';
import { endSession, idleDays, renewSession } from '../sessions';
import { done, redemptions } from './shared';

const cookieName = 'tenon_console';

export function consoleSessionRoutes(api: Api, entrance: Entrance): void {
  const response = { 200: consoleSessionSchema };
  const cookie = {
    path: '/auth/console',
    httpOnly: true,
    sameSite: 'strict',
    secure: entrance.settings.PUBLIC_URL.startsWith('https:'),
  } as const;

  function keepInCookie(reply: FastifyReply, { accessToken, refreshToken, user }: SignedIn): ConsoleSession {
    reply.setCookie(cookieName, refreshToken, { ...cookie, maxAge: idleDays.console * 24 * 3_600 });
    return { accessToken, user };
  }

  async function renew({ cookies }: FastifyRequest, reply: FastifyReply): Promise<ConsoleSession> {
    const { userId, ...tokens } = await renewSession(entrance, cookies[cookieName] ?? '');
    return keepInCookie(reply, { ...tokens, user: await readUser(entrance.db, userId) });
  }

  for (const { name, purpose, summary } of redemptions) {
    api.post(
      `/auth/console/${name}`,
      { config: anyone, schema: { summary: `${summary}, in the console`, body: redemptionSchema, response } },
      async ({ body, ip }, reply) => keepInCookie(reply, await redeemCode(entrance, purpose, body, ip)),
    );
  }

  api.post(
    '/auth/console/login',
    { config: anyone, schema: { summary: 'Sign in to the console', body: credentialsSchema, response } },
    async ({ body, ip }, reply) => keepInCookie(reply, await logIn(entrance, body, ip)),
  );

  api.post(
    '/auth/console/refresh',
    { config: anyone, schema: { summary: "Exchange the console's cookie for an access token", response } },
    renew,
  );

  // A page cannot see the cookie, so it has to ask, and being signed out is no error.
  api.post(
    '/auth/console/resume',
    {
      config: anyone,
      schema: {
        summary: "Pick up the sign-in in the console's cookie, or get null",
        response: { 200: consoleSessionSchema.nullable() },
      },
    },
    (request, reply) =>
      renew(request, reply).catch((error: unknown) =>
        error instanceof Refusal ? null : Promise.reject(error),
      ),
  );

  api.post(
    '/auth/console/logout',
    { config: anyone, schema: { summary: 'Sign out of the console', response: done } },
    async ({ cookies }, reply) => {
      await endSession(entrance, cookies[cookieName] ?? '');
      reply.clearCookie(cookieName, cookie);
      return {};
    },
  );
}
