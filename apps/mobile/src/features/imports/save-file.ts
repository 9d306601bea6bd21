import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** React Native's Blob gives up its bytes only to a FileReader. */
function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Hands a file to the member: through the share sheet here, and as a download on the web. */
export async function saveFile(name: string, blob: Blob): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(await toBase64(blob), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: blob.type.split(';')[0] });
}
