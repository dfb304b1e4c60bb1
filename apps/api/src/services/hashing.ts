import { hash } from 'node:crypto';

import { hash as hashArgon2, verify as verifyArgon2 } from '@node-rs/argon2';

/** A deterministic hash, for lookup keys. */
export function hashKey(value: string): string {
  return hash('sha256', value);
}

/** A salted Argon2id hash, for secrets short enough to guess. */
export function hashSecret(secret: string): Promise<string> {
  return hashArgon2(secret);
}

export async function verifySecret(secretHash: string | null, secret: string): Promise<boolean> {
  if (secretHash !== null) return verifyArgon2(secretHash, secret);

  // Takes as long as a comparison, so the response time does not show whether a hash exists.
  await hashSecret(secret);
  return false;
}
