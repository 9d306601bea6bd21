import { randomFillSync } from 'node:crypto';

const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** Five random bits a character. */
export function randomText(length: number): string {
  return Array.from(randomFillSync(new Uint8Array(length)), (byte) => ALPHABET[byte % 32]).join('');
}

export function newId(prefix: string): string {
  return `${prefix}_${randomText(16)}`;
}
