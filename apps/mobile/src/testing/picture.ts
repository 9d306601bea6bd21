import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';

/** Puts a real picture on the pretend device. */
export function savePicture() {
  const file = new File(Paths.cache, 'picked.png');
  file.create({ overwrite: true });
  file.write(Uint8Array.from(readFileSync(join(__dirname, '../../assets/icon.png'))));
  return file;
}
