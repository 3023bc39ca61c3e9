import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system photo picker, which needs no permission. Returns the chosen files' URIs. */
export async function pickPhotos(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return (assets ?? []).map((asset) => asset.uri);
}
