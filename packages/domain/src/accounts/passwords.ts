import { limits } from '../limits';

/** Counts characters as people do: an emoji is one. Whether a password is common is the server's to say. */
export function isLongEnough(password: string): boolean {
  return [...password].length >= limits.shortestPassword;
}
