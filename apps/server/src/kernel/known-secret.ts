import type { Db } from '../db/tables/index.ts';
import { HostError } from '../platform/host-error.ts';
import type { Secret } from '../platform/secret.ts';

// A database remembers which secret it goes with. Servers with data folders of their own would
// each refuse the other's tokens and miss the other's photos.
const name = 'secretFingerprint';
const fingerprint = (secret: Secret) => secret.sign('fingerprint', '');

async function knownFingerprint(db: Db): Promise<string | undefined> {
  // A backup leaves an older database as it is, without this table.
  const tables = await db.introspection.getTables();
  if (!tables.some((table) => table.name === 'installation')) return undefined;
  const known = db.selectFrom('installation').select('value').where('name', '=', name);
  return (await known.executeTakeFirst())?.value;
}

export async function assertKnownSecret(db: Db, secret: Secret): Promise<void> {
  const known = await knownFingerprint(db);
  if (known === undefined || known === fingerprint(secret)) return;
  throw new HostError(
    'DATA_DIR does not hold the secret of this database. All of its servers must share one DATA_DIR.\nIf the secret was lost or replaced, start once with "puzzle-swap serve --new-secret".',
  );
}

export async function rememberSecret(db: Db, secret: Secret, { isNew = false }): Promise<void> {
  const value = fingerprint(secret);
  // Read first, so that a server can start on a full disk.
  if (isNew || !(await knownFingerprint(db))) {
    await db
      .insertInto('installation')
      .values({ name, value })
      .onConflict((row) => (isNew ? row.column('name').doUpdateSet({ value }) : row.doNothing()))
      .execute();
  }
  await assertKnownSecret(db, secret);
}
