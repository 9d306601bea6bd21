import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Any file may be picked: systems disagree on what type a CSV has, so the server judges. */
export async function pickFile(): Promise<Blob | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset && new File(asset.uri);
}
