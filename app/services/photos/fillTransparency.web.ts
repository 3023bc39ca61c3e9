import type { ImageRef } from 'expo-image-manipulator';

import { colors } from '../../constants/theme';
import { renderImage } from './renderImage';

export function fillTransparency(image: ImageRef): Promise<ImageRef> {
  const { width, height } = image;
  return renderImage(image, (context) =>
    context.extent({ width, height, backgroundColor: colors.surface }),
  );
}
