import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { startUpload } from '../../controllers/photos/uploadController';
import { useUploadStore } from '../../stores/uploadStore';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { PressableScale } from '../Common/PressableScale';
import { ProgressBar } from '../Common/ProgressBar';
import { MediaImage } from './MediaImage';

type UploadThumbnailProps = {
  mediaKey: string;
  /** One-based, for the accessible names. */
  position: number;
  onRemove?: () => void;
  /** Must set the width. The thumbnail is square. */
  style: StyleProp<ViewStyle>;
};

/** A photo in a form, with its upload's progress, or Retry after a failure. */
export function UploadThumbnail({ mediaKey, position, onRemove, style }: UploadThumbnailProps) {
  const { t } = useTranslation();
  const status = useUploadStore((state) => state.statuses[mediaKey]);
  const progress = useUploadStore((state) => state.progress[mediaKey] ?? 0);

  return (
    <View style={[styles.thumbnail, style]}>
      <MediaImage
        mediaKey={mediaKey}
        label={t('photos.photo', { position })}
        style={StyleSheet.absoluteFill}
      />
      {status === 'queued' && (
        <View style={styles.statusBar}>
          <AppText variant="caption" color="onColor" align="center">
            {t('photos.queued')}
          </AppText>
        </View>
      )}
      {status === 'uploading' && (
        <View style={styles.statusBar}>
          <ProgressBar
            size="thin"
            progress={progress}
            label={t('photos.uploading', { position })}
          />
        </View>
      )}
      {status === 'failed' && (
        <PressableScale
          aria-label={t('photos.retry', { position })}
          onPress={() => startUpload(mediaKey)}
          style={[StyleSheet.absoluteFill, styles.retry]}
        >
          <Icon name="refresh" color="onColor" />
          <AppText variant="chip" color="onColor">
            {t('common.retry')}
          </AppText>
        </PressableScale>
      )}
      {onRemove && (
        <IconButton
          icon="close"
          variant="dark"
          label={t('photos.remove', { position })}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  statusBar: { padding: spacing.sm, backgroundColor: colors.photoScrim },
  retry: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    backgroundColor: colors.photoScrim,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
});
