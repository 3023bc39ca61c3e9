import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { usePhotoDrag } from '../../hooks/profileForm/usePhotoDrag';
import { useUploadStore } from '../../stores/uploadStore';
import { Chip } from '../Common/Chip';
import { UploadThumbnail } from '../Media/UploadThumbnail';
import { COLUMN_COUNT, photoGridStyles } from './photoGrid';
import { PhotoMenu, type PhotoMenuProps } from './PhotoMenu';

type PhotoSlotProps = PhotoMenuProps & { mediaKey: string };

export function PhotoSlot({ mediaKey, ...menuProps }: PhotoSlotProps) {
  const { index, onMove } = menuProps;
  const { t } = useTranslation();
  const uploadStatus = useUploadStore((state) => state.statuses[mediaKey] ?? 'uploaded');
  const [cellSize, setCellSize] = useState(1);

  const { gesture, dragStyle } = usePhotoDrag((translationX, translationY) => {
    const column = (index % COLUMN_COUNT) + Math.round(translationX / cellSize);
    const row = Math.floor(index / COLUMN_COUNT) + Math.round(translationY / cellSize);
    const targetIndex = Math.max(row, 0) * COLUMN_COUNT + clamp(column, 0, COLUMN_COUNT - 1);
    if (targetIndex !== index) onMove(targetIndex);
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        onLayout={({ nativeEvent }) => setCellSize(nativeEvent.layout.width)}
        style={[photoGridStyles.cell, dragStyle]}
      >
        <UploadThumbnail mediaKey={mediaKey} position={index + 1} style={styles.thumbnail} />
        {index === 0 && uploadStatus === 'uploaded' && (
          <Chip size="compact" label={t('profileForm.photos.main')} style={styles.mainChip} />
        )}
        <PhotoMenu {...menuProps} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%' },
  mainChip: { position: 'absolute', bottom: spacing.md, left: spacing.md },
});
