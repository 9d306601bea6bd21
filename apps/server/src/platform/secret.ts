import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { syncPath } from './file-store.ts';

export const SECRET_FILE = 'secret';
const MIN_KEY_BYTES = 32;

export interface Secret {
  /** A keyed hash. The purpose keeps one kind of signature from passing as another. */
  sign(purpose: string, value: string): string;
  verify(purpose: string, value: string, signature: string): boolean;
}

/** Linked into place whole, so that servers starting together end up with the same one. */
function createKeyFile(path: string): void {
  const draft = `${path}.${randomBytes(6).toString('hex')}`;
  writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draft);
  }
}

export async function openSecret(dataDir: string): Promise<Secret> {
  const path = join(dataDir, SECRET_FILE);
  if (!existsSync(path)) {
    createKeyFile(path);
    await syncPath(dataDir);
  }
  const key = readFileSync(path);
  if (key.length < MIN_KEY_BYTES) throw new Error(`${path} is too short to be a secret`);

  const sign: Secret['sign'] = (purpose, value) =>
    createHmac('sha256', key).update(`${purpose}\n${value}`).digest('base64url');
  return {
    sign,
    verify(purpose, value, signature) {
      const [expected, given] = [Buffer.from(sign(purpose, value)), Buffer.from(signature)];
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}
