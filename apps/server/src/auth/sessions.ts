import { createHmac } from 'node:crypto';
import type { Tokens } from '@tenon/domain';
import type { Services } from '../services';
import { signAccessToken } from './accessTokens';

export async function startSession(services: Services, userId: string): Promise<Tokens> {
  const { id } = await services.db
    .insertInto('sessions')
    .values({ userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  const secret = createHmac('sha256', services.settings.AUTH_SECRET).update(id).digest('base64url');
  return {
    accessToken: signAccessToken(services, { sub: userId, sid: id }),
    refreshToken: `${id}.${secret}`,
  };
}
