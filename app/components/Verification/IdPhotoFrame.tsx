import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { IdPhotoKind } from '../../hooks/verification/useIdCheckForm';
import { useUploadStore } from '../../stores/uploadStore';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { Icon } from '../Common/Icon';
import { PressableScale } from '../Common/PressableScale';
import { MediaImage } from '../Media/MediaImage';
import { frameShapes } from './frameShapes';

type IdPhotoFrameProps = {
  kind: IdPhotoKind;
  mediaKey: string | undefined;
  disabled: boolean;
  onPress: () => void;
};

const PLACEHOLDER_ICONS = { document: 'id-card-outline', selfie: 'person-outline' } as const;

export function IdPhotoFrame({ kind, mediaKey, disabled, onPress }: IdPhotoFrameProps) {
  const { t } = useTranslation();
  // After the upload the local copy is gone, and only admins may read the stored one.
  const isStaged = useUploadStore((state) => mediaKey !== undefined && mediaKey in state.statuses);
  const shape = frameShapes[kind];

  return (
    <PressableScale
      aria-label={t(`verification.photos.${kind}.${mediaKey ? 'retake' : 'take'}`)}
      disabled={disabled}
      onPress={onPress}
      // Widths in proportion to the aspect ratios give both frames the same height.
      style={[styles.column, { flex: shape.aspectRatio }]}
    >
      <View style={[styles.frame, shape, !!mediaKey && styles.filledFrame]}>
        <Icon
          name={mediaKey ? 'cloud-done-outline' : PLACEHOLDER_ICONS[kind]}
          size={sizes.icon.empty}
          color={mediaKey ? 'success' : 'fieldBorder'}
        />
        {!!mediaKey && isStaged && (
          <MediaImage mediaKey={mediaKey} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <AppText variant="label" color="heading" align="center">
        {t(`verification.photos.${kind}.title`)}
      </AppText>
      <Chip
        label={t(mediaKey ? 'verification.retake' : 'verification.take')}
        icon={mediaKey ? undefined : 'camera'}
        tone={mediaKey ? 'neutral' : 'brand'}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
  filledFrame: { borderStyle: 'solid', borderColor: colors.success },
});
