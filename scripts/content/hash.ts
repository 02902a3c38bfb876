import { createHash } from 'node:crypto';

const HASH_LENGTH = 12;

export function getHash(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);
}
