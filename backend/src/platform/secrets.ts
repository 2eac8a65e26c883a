import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps in place of a token or another lookup key. */
export function fingerprint(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
