import { program } from 'commander';
import { startServer } from './app.ts';
import { readConfig } from './config.ts';

program.name('puzzle-swap').description('Host a Puzzle Swap community');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const server = await startServer(readConfig(process.env));
    console.log(`Puzzle Swap is at ${server.url}/app/`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
  });

await program.parseAsync();
