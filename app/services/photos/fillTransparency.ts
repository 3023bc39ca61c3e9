import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';

/**
 * JPEG has no alpha channel. iOS encodes transparent pixels as white, and browsers and Android as
 * black. The library implements `extent` only for browsers, so they stay black on Android.
 */
export function fillTransparency(
  context: ImageManipulatorContext,
  size: { width: number; height: number },
): ImageManipulatorContext {
  if (Platform.OS !== 'web') return context;
  return context.extent({ ...size, backgroundColor: colors.surface });
}
