import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { CITIES_FILE, SERVER_DIR, WEB_APP_DIR } from '../apps/server/src/platform/paths.ts';
import { buildServer } from './build-server.ts';
import { exportApp } from './expo.ts';
import { precompress } from './precompress.ts';

interface Target {
  sources: string[];
  output: string;
  build(): unknown;
}

const TARGETS: Record<string, Target> = {
  cities: {
    sources: ['scripts/build-cities.ts', 'apps/server/src/features/places/city-key.ts'],
    output: CITIES_FILE,
    build: async () => (await import('./build-cities.ts')).buildCities(CITIES_FILE),
  },
  web: {
    sources: [
      'package-lock.json',
      'scripts/{expo,precompress}.ts',
      'apps/mobile/*.*',
      'apps/mobile/{src,assets,public}/**',
      'packages/*/src/**',
    ],
    output: WEB_APP_DIR,
    async build() {
      await exportApp(['web'], WEB_APP_DIR);
      await precompress(WEB_APP_DIR);
    },
  },
  server: {
    sources: ['package.json', 'scripts/build-server.ts', '{apps/server,packages/*}/src/**'],
    output: SERVER_DIR,
    build: () => buildServer(SERVER_DIR),
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const path of globSync(sources, { exclude: ['**/*.test.*', '**/*.tsbuildinfo'] }).sort()) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

// Builds the targets named, or all of them, skipping those whose sources have not changed.
const wanted = process.argv.slice(2);
mkdirSync('dist', { recursive: true });
for (const [name, { sources, output, build }] of Object.entries(TARGETS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const [stamp, current] = [`dist/${name}.stamp`, fingerprint(sources)];
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
  console.error(`Building ${name}…`);
  await build();
  writeFileSync(stamp, current);
}
