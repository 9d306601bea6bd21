import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { temporaryFolder } from './process.ts';

/** Put before a command, gives it a 48 MB disk at `folder`. No other process has it mounted. */
export const withSmallDisk = (folder: string) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  'mount -t tmpfs -o size=48m,mode=700 none "$0" && exec "$@"',
  folder,
];

/** It takes Linux, with user namespaces allowed. */
export function canMountDisk(user = {}): boolean {
  const [program, ...args] = withSmallDisk(tmpdir());
  return spawnSync(program, [...args, 'true'], { ...user, cwd: '/' }).status === 0;
}

/** That disk, reached from outside through the process that has it. */
export function diskOf(pid: number, folder: string, user = {}) {
  const path = `/proc/${pid}/root${folder}`;
  const filler = join(path, 'filler');
  const run = (script) =>
    spawnSync('sh', ['-c', script, filler], { ...user, cwd: '/', env: { LC_ALL: 'C' } });
  return {
    path,
    fill() {
      const { blocks, bsize } = statfsSync(path);
      expect(blocks * bsize).toBe(48 * 1024 ** 2);
      expect(String(run('cat /dev/zero > "$0"').stderr)).toContain('No space left');
    },
    free: () => run('rm "$0"'),
  };
}

/** A small disk for a program that is already running as `user`. */
export async function spareDisk(user) {
  const folder = temporaryFolder();
  if (user) chownSync(folder, user.uid, user.gid);
  const [program, ...args] = withSmallDisk(folder);
  const holder = spawn(program, [...args, 'cat'], { ...user, cwd: '/' });
  onTestFinished(() => void holder.kill());
  holder.stdin.write('mounted');
  await once(holder.stdout, 'data');
  return diskOf(holder.pid, folder, user);
}
