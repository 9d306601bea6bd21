import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('photo-copies', 'files');
const addresses = new Map<string, string>();

export async function saveFile(name: string, uri: string): Promise<void> {
  await set(name, await (await fetch(uri)).blob(), store);
  addresses.set(name, uri);
}

export function readFile(name: string): Promise<Blob | undefined> {
  return get<Blob>(name, store);
}

export async function addressOfFile(name: string): Promise<string | undefined> {
  const file = !addresses.has(name) && (await readFile(name));
  if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
  return addresses.get(name);
}

export function listFiles(): Promise<string[]> {
  return keys<string>(store);
}

export async function removeFile(name: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
  await del(name, store);
}

/** Empties the service worker's photo cache. A page served over plain HTTP has none. */
export async function forgetDownloadedPhotos(): Promise<void> {
  await window.caches?.delete('photos');
}
