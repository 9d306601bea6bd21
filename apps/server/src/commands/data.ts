import { resolve } from 'node:path';
import type { Command } from 'commander';
import { backUp } from '../backup/back-up.ts';
import { moveToPostgres } from '../backup/move-to-postgres.ts';
import { createProgress } from '../backup/progress.ts';
import { restore } from '../backup/restore.ts';
import { readConfig } from '../config.ts';

interface Options {
  force?: boolean;
}

export function addDataCommands(program: Command): void {
  program
    .command('backup')
    .description('save the database, photos and secret in one file, even while serving')
    .argument('[file]', 'where to write (default: a dated name in this folder)')
    .option('--force', 'replace the file if it exists')
    .action(async (given: string | undefined, { force }: Options) => {
      const now = new Date().toISOString().slice(0, 19).replaceAll(':', '');
      const file = resolve(given ?? `puzzle-swap-${now}.tar.gz`);
      await backUp(readConfig(process.env), file, { force, progress: createProgress() });
      console.log(`Saved ${file}`);
    });

  program
    .command('restore')
    .description('bring a backup into DATA_DIR, and into DATABASE_URL if it is set')
    .argument('<file>', 'a file made by "backup"')
    .option('--force', 'replace the community that is there')
    .action(async (file: string, { force }: Options) => {
      const config = readConfig(process.env);
      const setAside = await restore(config, file, { force, progress: createProgress() });
      console.log(`Restored ${file}`);
      if (setAside) console.log(`The files that it replaced are in ${setAside}`);
    });

  program
    .command('copy-db')
    .description("copy DATA_DIR's SQLite database into an empty PostgreSQL one")
    .argument('[url]', 'the postgres:// address (default: DATABASE_URL)')
    .action(async (url = process.env.DATABASE_URL) => {
      const config = readConfig({ ...process.env, DATABASE_URL: url });
      const { isStillServed } = await moveToPostgres(config, createProgress());
      console.log('Copied. Serve with DATABASE_URL set, and the same DATA_DIR.');
      if (isStillServed) {
        console.error('A server is still running on SQLite. Its later writes are not in the copy.');
      }
    });
}
