import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export type PhotoPagerProps = {
  count: number;
  initialIndex?: number;
  /** The image must fill its full-screen parent, with `contentFit="contain"`. */
  renderPhoto: (index: number) => ReactNode;
  onClose: () => void;
};

export function PhotoPager({ count, initialIndex = 0, renderPhoto, onClose }: PhotoPagerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);

  return (
    <View style={styles.pager}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={Array.from({ length: count }, (_, index) => index)}
        initialIndex={initialIndex}
        onIndexChange={setActiveIndex}
        renderItem={(index) => (
          <View style={[styles.photo, { width, height }]}>{renderPhoto(index)}</View>
        )}
      />
      <View style={[styles.controls, { top: insets.top + spacing.md, right: spacing.page }]}>
        <IconButton
          icon="close"
          variant="plain"
          color="onColor"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {count > 1 && (
        <View style={[styles.controls, { bottom: insets.bottom + spacing.xxl }]}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            color="onColor"
            label={t('common.photoViewer.previous')}
            disabled={activeIndex === 0}
            onPress={() => galleryRef.current?.setIndex(activeIndex - 1)}
          />
          <AppText aria-live="polite" variant="label" color="onColor">
            {t('common.photoViewer.position', { position: activeIndex + 1, total: count })}
          </AppText>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            color="onColor"
            label={t('common.photoViewer.next')}
            disabled={activeIndex === count - 1}
            onPress={() => galleryRef.current?.setIndex(activeIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, backgroundColor: colors.photoBackdrop },
  // The gallery handles every gesture.
  photo: { pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
});
