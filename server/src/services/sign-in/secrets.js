import { hash, randomBytes } from 'node:crypto';

export function randomSecret() {
  return randomBytes(32).toString('base64url');
}

/** Only hashes of tokens and tickets are stored, so a copy of the database signs nobody in. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}
