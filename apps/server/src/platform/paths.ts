import { fileURLToPath } from 'node:url';

// Where `npm run build` puts what it makes. In the package, this code is itself in `dist/server`.
const isSource = import.meta.url.endsWith('.ts');
const DIST = isSource ? '../../../../dist' : '..';
const built = (name: string) => fileURLToPath(new URL(`${DIST}/${name}`, import.meta.url));

export const WEB_APP_DIR = built('web');
export const SERVER_DIR = built('server');
export const WORKER_FILE = new URL(isSource ? '../worker.ts' : './worker.js', import.meta.url);
export const CITIES_FILE = built('cities.db');
