import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { StyleSheet, type StyleProp } from 'react-native';

import { parseMediaKey } from '../../../domain/media';
import { colors } from '../../constants/theme';
import { useMediaSource } from '../../hooks/photos/useMediaSource';

type MediaImageProps = {
  mediaKey: string;
  /** The accessible name. Omit it inside a control that has its own. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Must set the size, so that the layout does not shift when the photo loads. */
  style: StyleProp<ImageStyle>;
};

const FADE_DURATION_MS = 150;

export function MediaImage({ mediaKey, label = '', contentFit = 'cover', style }: MediaImageProps) {
  const source = useMediaSource(mediaKey);
  // An ID photo must not outlive its purge in a reviewer's disk cache.
  const cachePolicy = parseMediaKey(mediaKey)?.kind === 'id' ? 'memory' : 'memory-disk';

  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      cachePolicy={cachePolicy}
      contentFit={contentFit}
      accessible={label !== ''}
      accessibilityLabel={label}
      // A browser's own image drag would cancel the gestures that reorder and swipe photos.
      draggable={false}
      transition={FADE_DURATION_MS}
      style={[contentFit === 'cover' && styles.placeholder, style]}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { backgroundColor: colors.divider },
});
