import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';

/** JPEG has no alpha channel, and a browser encodes transparent pixels as black. */
export function fillTransparency(
  context: ImageManipulatorContext,
  size: { width: number; height: number },
): ImageManipulatorContext {
  if (Platform.OS !== 'web') return context;
  return context.extent({ ...size, backgroundColor: colors.surface });
}
