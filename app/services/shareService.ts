import { Share } from 'react-native';

/** Opens the system share sheet. A link goes in `message`, because Android ignores `url`. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
