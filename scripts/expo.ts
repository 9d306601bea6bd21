import { execSync } from 'node:child_process';
import { writeServiceWorker } from './service-worker.ts';

/** Needs no platform SDK. Bytecode is left to the store build: Hermes has no compiler for Arm Linux. */
export async function exportApp(platforms: string[], folder: string): Promise<void> {
  const options = platforms.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`expo export ${options} --no-bytecode --output-dir "${folder}"`, {
    cwd: 'apps/mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      WEB_BASE_URL: platforms.includes('web') ? '/app' : '',
    },
  });
  if (platforms.includes('web')) await writeServiceWorker(folder);
}
