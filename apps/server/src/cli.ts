import { program } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { requireCommunity } from './backup/inspect.ts';
import { addDataCommands } from './commands/data.ts';
import { addMemberCommands } from './commands/members.ts';
import { addServeCommands } from './commands/serve.ts';
import { readConfig, SETTINGS } from './config.ts';
import { HostError } from './platform/host-error.ts';

const settings = [...SETTINGS].map(([name, meaning]) => `  ${name.padEnd(19)}${meaning}`);

program
  .name('puzzle-swap')
  .description('Host a Puzzle Swap community')
  .version(manifest.version)
  .addHelpText('after', `\nSettings, from the environment:\n${settings.join('\n')}`);

addServeCommands(program);
addMemberCommands(program);
addDataCommands(program);

const CAN_START_FROM_NOTHING = ['serve', 'jobs', 'restore'];
program.hook('preAction', (_, command) => {
  if (!CAN_START_FROM_NOTHING.includes(command.name())) requireCommunity(readConfig(process.env));
});

await program.parseAsync().catch((error) => {
  // The system's own errors, such as a full disk, say enough without a stack.
  if (error instanceof HostError || 'syscall' in error) program.error(error.message);
  throw error;
});
