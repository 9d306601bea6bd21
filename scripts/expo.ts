import { execSync } from 'node:child_process';
import { writeServiceWorker } from './service-worker.ts';

/** Where and how to run Expo's commands, so that they call none of Expo's services. */
export const expoOptions = (env: NodeJS.ProcessEnv = {}) => ({
  cwd: 'apps/mobile',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
});

export function runExpo(command: string, env?: NodeJS.ProcessEnv): void {
  execSync(`expo ${command}`, { ...expoOptions(env), stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Needs no platform SDK. Bytecode is left to the store build: Hermes has no compiler for Arm Linux. */
export async function exportApp(platforms: string[], folder: string): Promise<void> {
  const isWeb = platforms.includes('web');
  const options = platforms.map((platform) => `--platform ${platform}`).join(' ');
  runExpo(`export ${options} --no-bytecode --output-dir "${folder}"`, {
    WEB_BASE_URL: isWeb ? '/app' : '',
  });
  if (isWeb) await writeServiceWorker(folder);
}
