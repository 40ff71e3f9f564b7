import { ApiError, failureCodeOf, type FailureCode } from '@tenon/api-client';
import type { en } from './words/en';

export type Request = 'login' | 'code' | 'resetCode' | 'newCode' | 'passwordChange';
export type Remedy = keyof typeof en.remedies;

/** What went wrong, and the way on. */
export interface Problem {
  name: keyof typeof en.problems;
  /** Absent when it is why the last sign-in ended. */
  request?: Request;
  remedy?: Remedy;
  /** How long to wait, after too many attempts. */
  minutes?: number;
}

type Problems = Partial<Record<FailureCode, Problem>>;

const usual: Problems = {
  no_network: { name: 'noNetwork', remedy: 'retry' },
  // A Wi-Fi login page, most often.
  bad_reply: { name: 'noNetwork', remedy: 'retry' },
  invalid_credentials: { name: 'wrongCode', remedy: 'newCode' },
  code_expired: { name: 'expiredCode', remedy: 'newCode' },
  code_replaced: { name: 'replacedCode', remedy: 'newCode' },
  code_used: { name: 'usedInvitation', remedy: 'signIn' },
  code_revoked: { name: 'revokedCode' },
  too_many_attempts: { name: 'tooMany', remedy: 'retry' },
  user_disabled: { name: 'user_disabled' },
  forbidden: { name: 'phoneUser', remedy: 'getApp' },
};

const particular: Partial<Record<Request, Problems>> = {
  login: {
    invalid_credentials: { name: 'wrongPassword', remedy: 'newCode' },
    too_many_attempts: { name: 'tooManyPasswords', remedy: 'newCode' },
  },
  resetCode: { code_used: { name: 'usedCode', remedy: 'signIn' } },
  newCode: { too_many_attempts: { name: 'tooManyMails', remedy: 'enterCode' } },
};

export function problemOf(request: Request, error: unknown, onPhone = false): Problem {
  const code = failureCodeOf(error);
  if (code === 'forbidden' && onPhone) return { name: 'admin', remedy: 'openConsole' };
  const seconds = (error instanceof ApiError && error.retryAfterSeconds) || 60;
  const problem = particular[request]?.[code] ?? usual[code] ?? { name: 'unexpected', remedy: 'retry' };
  return { ...problem, minutes: Math.ceil(seconds / 60) };
}
