import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface FileStore {
  /** Resolves once the file would survive a power cut. */
  write(path: string, content: Buffer): Promise<void>;
  /** Undefined when there is no such file. */
  read(path: string): Promise<Buffer | undefined>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
}

/** Flushes a file, or a folder's list of names, to the disk. */
export async function syncPath(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function unlessMissing<T>(reading: Promise<T>): Promise<T | undefined> {
  return reading.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  });
}

export function createFileStore(root: string): FileStore {
  return {
    async write(path, content) {
      const file = join(root, path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, content, { flush: true }).catch(async (error) => {
        await rm(file, { force: true });
        throw error;
      });
      // Every folder above it: another request may have just made one, and not synced it yet.
      for (let folder = path; folder !== dirname(folder); ) {
        folder = dirname(folder);
        await syncPath(join(root, folder));
      }
    },
    read: (path) => unlessMissing(readFile(join(root, path))),
    remove: (path) => rm(join(root, path), { force: true, recursive: true }),
  };
}
