import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers `data` as a file through the system share sheet. */
export async function exportJsonFile(fileName: string, data: unknown): Promise<void> {
  // Android's receiving app reads the file after `shareAsync` resolves, so the system deletes it.
  const file = new File(Paths.cache, fileName);
  file.write(JSON.stringify(data, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
