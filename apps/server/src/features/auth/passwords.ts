import { hash, verify } from '@node-rs/argon2';

// OWASP's cost for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose accents.
const normalize = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalize(password), COST);
}

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function isRightPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalize(password));
  await hashPassword(password);
  return false;
}
