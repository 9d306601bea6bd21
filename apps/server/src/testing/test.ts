import pg from 'pg';
import { test as base, inject, onTestFinished } from 'vitest';
import { randomText } from '../platform/ids.ts';
import { type Community, startCommunity } from './community.ts';

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database when the suite runs on PostgreSQL, and undefined on SQLite. */
export async function freshDatabaseUrl(): Promise<string | undefined> {
  const serverUrl = inject('postgresUrl');
  if (!serverUrl) return undefined;
  const name = `test_${randomText(10)}`;
  await administer(serverUrl, `create database ${name}`);
  onTestFinished(() => administer(serverUrl, `drop database ${name} with (force)`));
  return new URL(name, serverUrl).href;
}

/** For a test that needs settings of its own. */
export async function communityWith(settings = {}): Promise<Community> {
  const community = await startCommunity({ DATABASE_URL: await freshDatabaseUrl(), ...settings });
  onTestFinished(community.close);
  return community;
}

export const test = base.extend<{ community: Community }>({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads the pattern to find a fixture's needs.
  community: async ({}, use) => use(await communityWith()),
});

/** Resolves to a call's refusal, and fails if the call succeeds. */
export function refusal(call: Promise<unknown>) {
  return call.then(
    (reply) => {
      throw new Error(`Expected a refusal, got ${JSON.stringify(reply)}`);
    },
    ({ status, code, fields }) => ({ status, code, ...(fields && { fields }) }),
  );
}
