import { randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@tenon/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Caller } from './access';
import { accessTokenLifetimeMs, signAccessToken } from './accessTokens';
import { refuseClosedAccount } from './callers';
import { hashOf, readRefreshToken, successorOf, writeRefreshToken, type RefreshToken } from './refreshTokens';

/** Where someone signs in. Scripts count as the app. */
export type Client = 'app' | 'console';

/** A tutor opens the app a few times a year. An admin's browser may be a shared one. */
export const idleDays: Record<Client, number> = { app: 180, console: 14 };

/** The last use may have come as long after the last renewal as an access token lives. */
export function isLapsed(now: Date): RawBuilder<boolean> {
  const cutoff = new Date(now.getTime() - accessTokenLifetimeMs);
  return sql`renewed_at + idle_days * interval '24 hours' < ${cutoff}`;
}

function tokensFor(services: Services, token: RefreshToken): Tokens {
  return {
    accessToken: signAccessToken(services, { sub: token.userId, sid: token.sessionId }),
    refreshToken: writeRefreshToken(services.settings, token),
  };
}

export async function startSession(
  services: Services,
  userId: string,
  client: Client = 'app',
): Promise<Tokens> {
  const token = { userId, sessionId: randomUUID(), secret: randomBytes(32).toString('base64url') };
  await services.db
    .insertInto('sessions')
    .values({
      id: token.sessionId,
      userId,
      tokenHash: hashOf(services.settings, token),
      idleDays: idleDays[client],
      renewedAt: services.now().toISOString(),
    })
    .execute();
  return tokensFor(services, token);
}

/** A token holds until its successor is used. Any later use means that it was copied, and ends the sign-in. */
export async function renewSession(
  services: Services,
  refreshToken: string,
): Promise<Tokens & { userId: string }> {
  const { db, settings, now } = services;
  const ended = new Refusal('unauthorized', 'This sign-in has ended.');
  const token = readRefreshToken(settings, refreshToken);
  if (!token) throw ended;
  const user = await db
    .selectFrom('users')
    .select(['status', 'deleted'])
    .where('id', '=', token.userId)
    .executeTakeFirst();
  if (user) refuseClosedAccount(user);

  const successor = successorOf(settings, token);
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ tokenHash: hashOf(settings, successor), renewedAt: now().toISOString() })
    .where('id', '=', token.sessionId)
    .where('tokenHash', 'in', [hashOf(settings, token), hashOf(settings, successor)])
    .where(({ not, parens }) => not(parens(isLapsed(now()))))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return { ...tokensFor(services, successor), userId: token.userId };
  await endSession(services, refreshToken);
  throw ended;
}

export async function endSession({ db, settings }: Services, refreshToken: string): Promise<void> {
  const token = readRefreshToken(settings, refreshToken);
  if (token) await db.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
}

export async function endSessions(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function endOtherSessions(db: Db, { userId, sessionId }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '<>', sessionId).execute();
}
