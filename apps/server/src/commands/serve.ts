import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { MINUTE } from '@puzzle-swap/domain/core';
import type { Command } from 'commander';
import { openCommunity, runJobs, startServer } from '../app.ts';
import { readConfig } from '../config.ts';
import type { OpenContext } from '../kernel/open-context.ts';
import { systemClock } from '../platform/clock.ts';
import { HostError } from '../platform/host-error.ts';

const JOBS_EVERY = 10 * MINUTE;

function stopSignal(): AbortSignal {
  const stop = new AbortController();
  // `disconnect` comes when the launcher that handed over to this Node is killed.
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => stop.abort());
  process.channel?.unref();
  return stop.signal;
}

/** Starts with a run, to catch up after downtime. */
async function runJobsUntil(signal: AbortSignal, context: OpenContext): Promise<void> {
  while (!signal.aborted) {
    await runJobs(context);
    await setTimeout(JOBS_EVERY, undefined, { signal }).catch(() => {});
  }
}

function findModerator({ db }: OpenContext) {
  return db.selectFrom('users').select('id').where('isModerator', '=', 1).executeTakeFirst();
}

async function serve({ newSecret }: { newSecret?: boolean }): Promise<void> {
  const server = await startServer(readConfig(process.env), systemClock, { newSecret });
  const { context } = server;
  const hasModerator = await findModerator(context);
  const stop = stopSignal();
  console.log(`Puzzle Swap is at ${server.url}/app/`);
  if (!hasModerator) {
    console.log('There is no moderator yet. Sign up, then run: puzzle-swap moderator add EMAIL');
  }

  const upkeep = runJobsUntil(stop, context);
  await once(stop, 'abort');
  context.log.info('stopping');
  await upkeep;
  await server.close();
}

async function runJobsOnce(): Promise<void> {
  const context = await openCommunity(readConfig(process.env));
  const failed = await runJobs(context).finally(context.close);
  if (failed.length > 0) throw new HostError(`Failed: ${failed.join(', ')}`);
}

export function addServeCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .option('--new-secret', 'accept a secret in DATA_DIR that the database does not know')
    .action(serve);
  program
    .command('jobs')
    .description('run the upkeep that "serve" runs every 10 minutes')
    .action(runJobsOnce);
}
