import { randomBytes, randomInt } from 'node:crypto';

// Time-ordered, so new rows land together in an index.
export { v7 as newId } from 'uuid';

/** Without the pairs that people confuse on paper: 0 and O, 1 and I and L, U and V. */
const LEGIBLE = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function randomText(length: number, alphabet = LEGIBLE): string {
  return Array.from({ length }, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}
