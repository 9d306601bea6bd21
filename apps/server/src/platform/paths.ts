import { fileURLToPath } from 'node:url';

/** Where `npm run build` puts what it makes. */
const built = (name: string) => fileURLToPath(new URL(`../../../../dist/${name}`, import.meta.url));

export const WEB_APP_DIR = built('web');
export const CITIES_FILE = built('cities.db');
