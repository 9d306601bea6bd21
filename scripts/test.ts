import { spawnSync } from 'node:child_process';
import { findChromium, findInitdb, provide } from './programs.ts';

const hasPostgres = provide(findInitdb, 'postgresql');
const hasChromium = provide(findChromium, 'chromium');

const steps = [
  'npm run --silent lint',
  'npm run --silent types',
  'npm run --silent imports',
  `npm run --silent test:server${hasPostgres ? '' : ' -- --project domain --project sqlite'}`,
  ...(hasChromium ? ['npm run --silent test:e2e'] : []),
];
const failed = steps.filter(
  (step) => spawnSync(step, { shell: true, stdio: 'inherit' }).status !== 0,
);

for (const step of failed) console.error(`Failed: ${step}`);
if (!hasPostgres)
  console.error('PostgreSQL was not found, so the server was tested on SQLite only.');
if (!hasChromium)
  console.error('Chromium was not found, so no browser test ran. Set CHROMIUM_PATH.');
const incomplete = process.env.CI === 'true' && !(hasPostgres && hasChromium);
process.exitCode = failed.length > 0 || incomplete ? 1 : 0;
