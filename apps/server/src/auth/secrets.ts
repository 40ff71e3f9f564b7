import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';

/** Each use has a key of its own, so that what is made for one is worthless for another. */
type Use = 'code' | 'sealedCode' | 'tokenHash' | 'tokenSignature' | 'tokenSuccessor' | 'throttle';

const cipherName = 'aes-256-gcm';

function keyFor(settings: Settings, use: Use): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.AUTH_SECRET, '', use, 32));
}

export function keyedHash(settings: Settings, use: Use, text: string): string {
  return createHmac('sha256', keyFor(settings, use)).update(text).digest('base64url');
}

export function seal(settings: Settings, code: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(cipherName, keyFor(settings, 'sealedCode'), nonce);
  const content = Buffer.concat([cipher.update(code), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), content]).toString('base64url');
}

export function unseal(settings: Settings, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  const decipher = createDecipheriv(cipherName, keyFor(settings, 'sealedCode'), bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(12, 28));
  return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
}
