import { type ChildProcess, execFileSync, type SpawnOptions, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startDevProxy } from './dev-proxy.ts';
import { expoOptions } from './expo.ts';
import { writeMailTo } from './mail-server.ts';

const DATA_DIR = '.cache/dev';
const MAIL_DIR = `${DATA_DIR}/mail`;
const PORT = Number(process.env.PORT ?? 3000);

const { url: SMTP_URL } = await writeMailTo(MAIL_DIR);
const children: ChildProcess[] = [];

/** Ctrl+C, or the end of any part, ends them all. */
function start(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  children.push(child.on('exit', (code) => process.exit(code)));
}
process.on('exit', () => {
  for (const child of children) child.kill();
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

function build(...targets: string[]): void {
  execFileSync(process.execPath, ['scripts/build.ts', ...targets], { stdio: 'inherit' });
}

// Only these settings are passed on, so that development never touches a real community.
function startServer(HOST: string, port: number, PUBLIC_URL: string): void {
  start(
    process.execPath,
    ['--watch', '--watch-preserve-output', 'apps/server/src/cli.ts', 'serve'],
    {
      env: { HOST, PORT: String(port), PUBLIC_URL, DATA_DIR, SMTP_URL, LOG_LEVEL: 'warn' },
      // The keyboard is Expo's, and so is the screen.
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  console.log(`Mail, with its confirmation codes, is written to ${MAIL_DIR}/`);
}

function localAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone.');
  return found.address;
}

function serveBrowser(): void {
  const ports = { api: PORT + 1, bundler: PORT + 2 };
  const url = `http://127.0.0.1:${PORT}`;
  build('cities');
  startServer('127.0.0.1', ports.api, url);
  start('expo', ['start', '--localhost', '--port', String(ports.bundler)], {
    ...expoOptions(),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  startDevProxy(PORT, ports);
  console.log(`Open ${url}/app/ (not the bundler's address below).`);
}

function servePhone(): void {
  const host = process.env.HOST ?? localAddress();
  const url = `http://${host}:${PORT}`;
  build();
  startServer(host, PORT, url);
  console.log(`The server is at ${url}, open to this network. Its web app is at ${url}/app/`);
  const env = { EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  start('expo', ['start', '--go'], expoOptions(env));
}

if (parseArgs({ options: { phone: { type: 'boolean' } } }).values.phone) servePhone();
else serveBrowser();
