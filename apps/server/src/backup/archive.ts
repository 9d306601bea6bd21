import { createReadStream, createWriteStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Header, Unpack } from 'tar';
import { SQLITE_FILE } from '../db/open.ts';
import { unlessMissing } from '../platform/file-store.ts';
import { SECRET_FILE } from '../platform/secret.ts';
import type { Progress } from './progress.ts';

export const PHOTOS_FOLDER = 'items';
/** A backup is laid out like a data folder, whichever database it came from. */
export const CONTENTS = [PHOTOS_FOLDER, SECRET_FILE, SQLITE_FILE];

const BLOCK = 512;

export interface Entry {
  name: string;
  source: string;
}

/** Entry by entry rather than with `tar.create`, which fails if the server erases a listed photo. */
async function* tarBlocks(entries: Entry[], progress: Progress) {
  for (const [index, { name, source }] of entries.entries()) {
    const file = await unlessMissing(open(source));
    if (!file) continue;
    try {
      const { size, mtime } = await file.stat();
      const header = Buffer.alloc(BLOCK);
      new Header({ path: name, type: 'File', mode: 0o600, size, mtime }).encode(header);
      yield header;
      // No further than the header says: a photo may still be growing.
      if (size > 0) {
        const content = file.createReadStream({ end: size - 1, autoClose: false });
        for await (const chunk of content) {
          yield chunk;
          if (name === SQLITE_FILE) progress('Packing the database', content.bytesRead, size);
          else if (name !== SECRET_FILE) progress('Packing photos', index, entries.length);
        }
      }
      yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
    } finally {
      await file.close();
    }
  }
  yield Buffer.alloc(2 * BLOCK);
}

/** The lightest compression: photos do not shrink, but gzip's checksum covers them. */
export function pack(entries: Entry[], file: string, progress: Progress): Promise<void> {
  return pipeline(
    tarBlocks(entries, progress),
    createGzip({ level: 1 }),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
}

/** Takes only plain files with a backup's names, and fails on any damage. */
export async function unpack(file: string, folder: string, progress: Progress): Promise<void> {
  const { size } = await stat(file);
  const source = createReadStream(file);
  source.on('data', () => progress('Unpacking', source.bytesRead, size));
  const target = new Unpack({
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (path, entry) =>
      'type' in entry && entry.type === 'File' && CONTENTS.includes(path.split('/')[0] ?? ''),
  });
  await pipeline(source, createGunzip(), target);
}
