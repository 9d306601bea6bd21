import { spawnSync } from 'node:child_process';
import { findChromium, findInitdb, findStrace, provide } from './programs.ts';

const isSlow = process.argv[2] === 'slow';
if (isSlow) provide(findStrace, 'strace');
const hasPostgres = provide(findInitdb, 'postgresql');
const hasChromium = provide(findChromium, 'chromium');

const databases = hasPostgres ? '' : '--project !postgres';
const inBrowser = (step: string) => (hasChromium ? [step] : []);

const ACCEPTANCE_CHECKS = '"Check [0-9]+:"';
const QUICK = [
  'lint',
  'types',
  'imports',
  'unused',
  `test:server -- ${databases}`,
  'test:phone',
  ...inBrowser(`test:e2e -- --grep ${ACCEPTANCE_CHECKS}`),
];
const SLOW = [
  'build:phone',
  ...inBrowser(`test:e2e -- --grep-invert ${ACCEPTANCE_CHECKS}`),
  ...inBrowser('test:screens'),
  `test:server -- --mode slow ${databases}`,
];

const failed = (isSlow ? SLOW : QUICK).filter(
  (step) => spawnSync(`npm run --silent ${step}`, { shell: true, stdio: 'inherit' }).status !== 0,
);

for (const step of failed) console.error(`Failed: npm run ${step}`);
if (!hasPostgres)
  console.error('PostgreSQL was not found, so the server was tested on SQLite only.');
if (!hasChromium)
  console.error('Chromium was not found, so no browser test ran. Set CHROMIUM_PATH.');
const incomplete = process.env.CI === 'true' && !(hasPostgres && hasChromium);
process.exitCode = failed.length > 0 || incomplete ? 1 : 0;
