export { shrink as compress } from './shrink';

export async function readLocalPhoto(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
