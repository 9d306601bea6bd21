import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { CITIES_FILE, WEB_APP_DIR } from '../apps/server/src/platform/paths.ts';
import { exportApp } from './expo.ts';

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
      'apps/mobile/*.*',
      'apps/mobile/{src,assets,public}/**',
      'packages/*/src/**',
    ],
    output: WEB_APP_DIR,
    build: () => exportApp(['web'], WEB_APP_DIR),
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
  console.log(`Building ${name}…`);
  await build();
  writeFileSync(stamp, current);
}
