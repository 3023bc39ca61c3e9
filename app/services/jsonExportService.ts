import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Offers `data` as a file through the system share sheet. */
export async function exportJsonFile(fileName: string, data: unknown): Promise<void> {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  // The file is kept, because Android's receiving app reads it after `shareAsync` resolves.
  const file = new File(directory, fileName);
  file.write(JSON.stringify(data, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
