import { mkdtempSync, rmSync } from 'node:fs';
import { glob, stat } from 'node:fs/promises';
import { constants } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@puzzle-swap/domain/core';
import { unlessMissing } from '../platform/file-store.ts';

const PREFIX = 'puzzle-swap-unfinished-';
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const remove = (folder: string) => rmSync(folder, { recursive: true, force: true });

/** Left by a kill or a power cut. A recent one may belong to a command that is still running. */
async function removeAbandoned(parent: string): Promise<void> {
  for await (const name of glob(`${PREFIX}??????`, { cwd: parent })) {
    const found = await unlessMissing(stat(join(parent, name)));
    if (found && found.mtimeMs < Date.now() - DAY) remove(join(parent, name));
  }
}

/** The folder holds a copy of members' data, so it goes even if the command is interrupted. */
export async function withScratchFolder<T>(
  parent: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  await removeAbandoned(parent);
  let folder: string | undefined;
  function abandon(signal: (typeof SIGNALS)[number]): void {
    if (folder) remove(folder);
    process.exit(128 + constants.signals[signal]);
  }
  for (const signal of SIGNALS) process.on(signal, abandon);
  try {
    folder = mkdtempSync(join(parent, PREFIX));
    return await work(folder);
  } finally {
    if (folder) remove(folder);
    for (const signal of SIGNALS) process.off(signal, abandon);
  }
}
