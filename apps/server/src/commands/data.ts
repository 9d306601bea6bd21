import { statSync } from 'node:fs';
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

function backupFile(given: string): string {
  if (!statSync(given, { throwIfNoEntry: false })?.isDirectory()) return resolve(given);
  const now = new Date().toISOString().slice(0, 19).replaceAll(':', '');
  return resolve(given, `puzzle-swap-${now}.tar.gz`);
}

export function addDataCommands(program: Command): void {
  program
    .command('backup')
    .description('save the database, photos and secret in one file, even while serving')
    .argument('[file]', 'a file, or a folder to write a dated file in', '.')
    .option('--force', 'replace the file if it exists')
    .action(async (given: string, { force }: Options) => {
      const [config, file] = [readConfig(process.env), backupFile(given)];
      await backUp(config, file, { force, progress: createProgress() });
      const database = config.DATABASE_URL ? 'PostgreSQL' : 'SQLite';
      console.log(`Saved ${database} and ${config.DATA_DIR} in ${file}`);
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
      await moveToPostgres(config, createProgress());
      console.log('Copied. Serve with DATABASE_URL set, and the same DATA_DIR.');
    });
}
