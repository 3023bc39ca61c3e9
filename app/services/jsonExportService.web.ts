/** Offers `data` as a download. */
export function exportJsonFile(fileName: string, data: unknown): Promise<void> {
  const blob = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

export function deleteExportedFiles(): void {
  // A download is in the user's own files. The app keeps no copy.
}
