import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Not the cache folder, which the system empties when it likes. iOS moves this one at each update,
// so only names are remembered.
const folder = () => new Directory(Paths.document, 'photo-copies');
const fileOf = (name: string) => new File(folder(), name);

export async function saveFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(name));
}

export async function readFile(name: string): Promise<Blob | undefined> {
  const file = fileOf(name);
  return file.exists ? file : undefined;
}

export async function addressOfFile(name: string): Promise<string | undefined> {
  return fileOf(name).uri;
}

export async function listFiles(): Promise<string[]> {
  const copies = folder();
  return copies.exists ? copies.list().map((file) => file.name) : [];
}

export async function removeFile(name: string): Promise<void> {
  fileOf(name).delete();
}

export async function forgetDownloadedPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
