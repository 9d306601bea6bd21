import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(): Promise<Blob | undefined> {
  const type = ['.csv', '.tsv', '.txt', '.xlsx', 'text/csv'];
  return (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
}
