import { timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings';
import { keyedHash } from './secrets';

/** It names its user, so that a disabled or deleted one is told so after their sign-ins are gone. */
export interface RefreshToken {
  userId: string;
  sessionId: string;
  secret: string;
}

const shape = /^([\w-]{36})\.([\w-]{36})\.([\w-]{43})\.[\w-]{43}$/;

/** The signature tells a replayed token, which ends its sign-in, from a made-up one, which must not. */
export function writeRefreshToken(settings: Settings, { userId, sessionId, secret }: RefreshToken): string {
  const content = `${userId}.${sessionId}.${secret}`;
  return `${content}.${keyedHash(settings, 'tokenSignature', content)}`;
}

/** Null unless this server gave the token out. */
export function readRefreshToken(settings: Settings, text: string): RefreshToken | null {
  const [, userId, sessionId, secret] = shape.exec(text) ?? [];
  if (!userId || !sessionId || !secret) return null;
  const token = { userId, sessionId, secret };
  return timingSafeEqual(Buffer.from(text), Buffer.from(writeRefreshToken(settings, token))) ? token : null;
}

/** Derived and not drawn, so that a retry or a second tab is given the same one. */
export function successorOf(settings: Settings, token: RefreshToken): RefreshToken {
  return { ...token, secret: keyedHash(settings, 'tokenSuccessor', token.secret) };
}

export function hashOf(settings: Settings, { secret }: RefreshToken): string {
  return keyedHash(settings, 'tokenHash', secret);
}
