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

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function createFileStore(root: string): FileStore {
  return {
    async write(path, content) {
      const file = join(root, path);
      const firstCreated = await mkdir(dirname(file), { recursive: true });
      await writeFile(file, content, { flush: true });
      const highest = dirname(firstCreated ?? file);
      for (let folder = dirname(file); folder.length >= highest.length; folder = dirname(folder)) {
        await syncFolder(folder);
      }
    },
    read: (path) =>
      readFile(join(root, path)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (path) => rm(join(root, path), { force: true, recursive: true }),
  };
}
