import { randomInt } from 'node:crypto';

// Crockford's base 32, which omits I, L, O and U. Sixteen characters hold 80 random bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHARACTER_COUNT = 16;
const REFERENCE_PATTERN = new RegExp(`^[${ALPHABET}]{${CHARACTER_COUNT}}$`);

function insertHyphens(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

export function generateReference(): string {
  const characters = Array.from({ length: CHARACTER_COUNT }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
  return insertHyphens(characters.join(''));
}

/** Returns the canonical spelling of typed or pasted `input`, or null if it cannot be one. */
export function normalizeReference(input: string): string | null {
  const characters = input
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return REFERENCE_PATTERN.test(characters) ? insertHyphens(characters) : null;
}

export function normalizeReferences(inputs: string[]): string[] {
  return inputs.flatMap((input) => normalizeReference(input) ?? []);
}
