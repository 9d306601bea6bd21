import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { TestEnvironment } from 'jest-environment-node';

const CLI = join(__dirname, '../../../server/src/cli.ts');

/** React Native's test environment, plus a real server and Node's means of reaching it. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    // The query cache's timers run for days, and would keep Jest waiting.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.dataDir = mkdtempSync(join(tmpdir(), 'puzzle-swap-test-'));
    this.server = spawn(process.execPath, [CLI, 'serve'], {
      env: { PORT: '0', DATA_DIR: this.dataDir, RATE_LIMIT_FACTOR: '1000', LOG_LEVEL: 'error' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exited = once(this.server, 'exit');
    for await (const line of createInterface(this.server.stdout)) {
      const [, serverUrl] = /is at (\S+)\/app\//.exec(line) ?? [];
      if (!serverUrl) continue;
      this.global.outside = { serverUrl, fetch, WebSocket };
      return;
    }
    throw new Error('The server did not start');
  }

  async teardown() {
    this.server.kill('SIGKILL');
    await this.exited;
    rmSync(this.dataDir, { recursive: true, force: true });
    await super.teardown();
  }
}
