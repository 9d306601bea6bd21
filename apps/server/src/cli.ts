import { HOUR } from '@puzzle-swap/domain/core';
import { program } from 'commander';
import { openCommunity, runJobs, startServer } from './app.ts';
import { addMemberCommands } from './commands/members.ts';
import { readConfig, SettingsError } from './config.ts';

program.name('puzzle-swap').description('Host a Puzzle Swap community');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const server = await startServer(readConfig(process.env));
    console.log(`Puzzle Swap is at ${server.url}/app/`);

    // Run at start too, to catch up after downtime.
    let upkeep = runJobs(server.context);
    const timer = setInterval(() => {
      upkeep = upkeep.then(() => runJobs(server.context));
    }, HOUR);

    async function stop(): Promise<void> {
      clearInterval(timer);
      await upkeep;
      await server.close();
    }
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  });

program
  .command('jobs')
  .description('expire requests, erase deleted accounts and sweep unused photos')
  .action(async () => {
    const context = await openCommunity(readConfig(process.env));
    const failed = await runJobs(context).finally(context.close);
    if (failed.length > 0) program.error(`Failed: ${failed.join(', ')}`);
  });

addMemberCommands(program);

await program.parseAsync().catch((error) => {
  if (error instanceof SettingsError) program.error(error.message);
  throw error;
});
