#!/usr/bin/env node
// Plain JavaScript, since it must start on Node 20. It hands over to the pinned Node.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const pinned = require('node/package.json');

// A checkout runs its source. The package has a bundle: Node strips no types under node_modules.
const source = new URL('../apps/server/src/cli.ts', import.meta.url);
const cli = existsSync(source) ? source : new URL('../dist/server/cli.js', import.meta.url);

function handOver() {
  const node = require.resolve('node/package.json').replace(/package\.json$/, pinned.bin.node);
  // The channel closes if this process is killed outright, which tells the server to stop.
  const child = spawn(node, [fileURLToPath(cli), ...process.argv.slice(2)], {
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
  child.on('error', () => {
    console.error(`Node ${pinned.version} is missing. Install it with: npm rebuild node`);
    process.exit(1);
  });
}

if (process.versions.node === pinned.version) await import(cli);
else handOver();
