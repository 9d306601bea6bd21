import { execFile } from 'node:child_process';
import { existsSync, globSync, readdirSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { importsApi } from '@puzzle-swap/domain/imports';
import { placesApi } from '@puzzle-swap/domain/places';
import { describe, expect, inject, test } from 'vitest';
import { asFile } from './testing/pictures.ts';
import { freshSettings, runCommand, serve, temporaryFolder } from './testing/process.ts';

// A host's shell: the machine's own Node, and nothing from this checkout or from `npm run`.
const PATH = process.env.PATH.split(delimiter)
  .filter((folder) => !folder.includes('node_modules'))
  .join(delimiter);
const inherited = Object.entries(process.env).filter(
  ([name]) => !/^(npm_|INIT_CWD|NODE$|NODE_ENV|VITEST|TEST$)/.test(name),
);
const run = (cwd, program, ...args) =>
  promisify(execFile)(program, args, { cwd, env: { ...Object.fromEntries(inherited), PATH } });

async function tarball() {
  const folder = temporaryFolder();
  await run('.', 'npm', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

/** A repository of the files as they are now, committed or not. */
async function gitUrl() {
  const folder = temporaryFolder();
  await run(folder, 'git', 'init', '--bare');
  const git = (...args) => run('.', 'git', '--git-dir', folder, '--work-tree', '.', ...args);
  await git('add', '--all');
  await git('-c', 'user.name=Test', '-c', 'user.email=test@example.org', 'commit', '-m', 'Test');
  return `git+${pathToFileURL(folder)}`;
}

describe.skipIf(inject('postgresUrl'))('in an empty folder, the package serves', () => {
  test.each([
    ['a tarball', tarball],
    ['a git URL', gitUrl],
  ])('from %s', async (_, source) => {
    const cwd = temporaryFolder();
    writeFileSync(join(cwd, 'package.json'), '{}');
    await run(cwd, 'npm', 'install', '--no-audit', '--prefer-offline', await source());
    const installed = (name) => join(cwd, 'node_modules', name);
    const tools = ['expo', 'react', 'react-native', 'metro', 'typescript', 'esbuild', 'vitest'];
    expect(tools.filter((name) => existsSync(installed(name)))).toEqual([]);
    expect((await run(cwd, 'npx', 'puzzle-swap', '--help')).stdout).toContain('serve');

    const settings = await freshSettings({ PATH });
    const host = { cwd, cli: [installed('.bin/puzzle-swap')] };
    const server = await serve(settings, host);
    const member = await server.join();
    const item = await member.addItem();
    const towns = await member.call(placesApi.searchCities, { query: { q: 'lyon' } });
    expect(towns.items[0].name).toBe('Lyon');

    // Files are read in a worker thread, which is a script of its own.
    const file = asFile('Title,Pieces\nOld mill,500\n', 'shelf.csv');
    expect(await member.call(importsApi.upload, { file })).toMatchObject({ itemCount: 1 });

    const page = await (await fetch(server.url)).text();
    const [, script] = /<script src="([^"]+)"/.exec(page);
    const reply = await fetch(server.url + script, { headers: { 'accept-encoding': 'br' } });
    expect(reply.headers.get('content-encoding')).toBe('br');
    expect(await reply.text()).toContain('function');
    const fonts = globSync('**/*.{ttf,woff2}', { cwd: installed('puzzle-swap/dist/web') });
    expect((await fetch(`${server.url}/app/${fonts[0]}`)).headers.get('content-type')).toMatch(
      /font/,
    );

    expect((await runCommand(['backup', 'saved'], settings, host)).status).toBe(0);
    expect(await server.stop()).toBe(0);
    const elsewhere = await freshSettings({ PATH });
    expect((await runCommand(['restore', 'saved'], elsewhere, host)).status).toBe(0);
    const restored = await serve(elsewhere, host);
    expect((await fetch(restored.url + item.photos[0].url)).status).toBe(200);

    // Killing the launcher must not leave the server behind it running.
    await restored.stop('SIGKILL');
    await expect(fetch(restored.url)).rejects.toThrow();
  });
});
