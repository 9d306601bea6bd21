import { getRandomBytes } from 'expo-crypto';

/** Browsers offer `randomUUID` only over HTTPS, which a club's own network may lack. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
