import type { Config } from './config.ts';
import { features } from './features/index.ts';
import { createHttpServer } from './http/server.ts';
import { stopServing } from './http/stop.ts';
import { assertKnownSecret, rememberSecret } from './kernel/known-secret.ts';
import { type OpenContext, openContext } from './kernel/open-context.ts';
import { type Clock, systemClock } from './platform/clock.ts';
import { usingSetting } from './platform/host-error.ts';

export const routes = features.flatMap((feature) => feature.routes ?? []);
const listeners = features.flatMap((feature) => feature.listeners ?? []);
const jobs = features.flatMap((feature) => Object.entries(feature.jobs ?? {}));

/** Opens a community's data with every feature wired in, without serving it. */
export async function openCommunity(
  config: Config,
  clock: Clock = systemClock,
): Promise<OpenContext> {
  const context = await openContext(config, clock, listeners);
  await assertKnownSecret(context.db, context.secret);
  return context;
}

/** Runs every job, even if one fails, and returns the names of those that did. */
export async function runJobs(context: OpenContext): Promise<string[]> {
  const failed: string[] = [];
  for (const [name, job] of jobs) {
    await job(context).catch((err) => {
      context.log.error({ err, job: name }, 'job failed');
      failed.push(name);
    });
  }
  await context.settle();
  return failed;
}

export interface RunningServer {
  url: string;
  context: OpenContext;
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  clock: Clock = systemClock,
  { newSecret = false } = {},
): Promise<RunningServer> {
  const context = await openContext(config, clock, listeners);
  await rememberSecret(context.db, context.secret, { isNew: newSecret });
  const http = await createHttpServer(context, routes);
  await http.ready();
  const url = await usingSetting('HOST and PORT', () =>
    http.listen({ port: config.PORT, host: config.HOST }),
  );
  return {
    url,
    context,
    async close() {
      await stopServing(http);
      await context.close();
    },
  };
}
