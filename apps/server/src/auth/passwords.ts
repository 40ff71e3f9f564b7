import { hash, verify } from '@node-rs/argon2';
import { isLongEnough, limits } from '@tenon/domain';
import { Refusal } from '../http/refusal';
import { isCommonPassword } from './commonPasswords';

/** Keyboards differ in how they encode the same accented letter. */
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** It takes as long without a hash as with one, so that its time does not tell who has an account. */
export async function matchesPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalized(password));
  await hashPassword(password);
  return false;
}

export function refuseWeakPassword(password: string, email: string): void {
  if (!isLongEnough(password)) {
    throw new Refusal('weak_password', `A password needs ${limits.shortestPassword} characters or more.`);
  }
  if (isCommonPassword(password, email)) {
    throw new Refusal('weak_password', 'This password is too common. A few unrelated words make a good one.');
  }
}
