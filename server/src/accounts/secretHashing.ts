import argon2 from 'argon2';

// One of OWASP's equivalent Argon2id settings: 9 MiB, 4 iterations, 1 lane. The memory cost is
// the low one because the allocator keeps it for each thread that has hashed.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 9_216, timeCost: 4, parallelism: 1 };

// Keyboards encode the same accented letter differently.
const NORMALIZATION_FORM = 'NFKC';

/** Hashes a password or a reset code. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret.normalize(NORMALIZATION_FORM), HASH_OPTIONS);
}

/** Does the same work when `hash` is undefined, so that the duration does not reveal it. */
export async function verifySecret(hash: string | undefined, secret: string): Promise<boolean> {
  if (hash !== undefined) return argon2.verify(hash, secret.normalize(NORMALIZATION_FORM));
  await hashSecret(secret);
  return false;
}
