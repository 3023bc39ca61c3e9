import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIdCamera } from '../../hooks/verification/useIdCamera';
import { ID_PHOTO_KINDS, type IdPhotoKind } from '../../hooks/verification/useIdCheckForm';
import { AppModal } from '../Common/AppModal';
import { AppText } from '../Common/AppText';
import { Panel } from '../Common/Panel';
import { CameraPermissionSheet } from './CameraPermissionSheet';
import { IdCamera } from './IdCamera';
import { IdPhotoFrame } from './IdPhotoFrame';

type IdPhotosPanelProps = {
  photoKeys: Partial<Record<IdPhotoKind, string>>;
  disabled: boolean;
  onCaptured: (kind: IdPhotoKind, mediaKey: string) => void;
};

export function IdPhotosPanel({ photoKeys, disabled, onCaptured }: IdPhotosPanelProps) {
  const { t } = useTranslation();
  const { kind: cameraKind, status, openCamera, closeCamera } = useIdCamera();

  function handleCapture(mediaKey: string) {
    onCaptured(cameraKind, mediaKey);
    closeCamera();
  }

  return (
    <Panel variant="form">
      <View style={styles.frames}>
        {ID_PHOTO_KINDS.map((kind) => (
          <IdPhotoFrame
            key={kind}
            kind={kind}
            mediaKey={photoKeys[kind]}
            disabled={disabled}
            onPress={() => openCamera(kind)}
          />
        ))}
      </View>
      <AppText variant="detail" color="hint" align="center">
        {t('verification.hint')}
      </AppText>
      <AppModal
        isVisible={status === 'open'}
        label={t(`verification.photos.${cameraKind}.title`)}
        animationType="fade"
        onClose={closeCamera}
      >
        <IdCamera kind={cameraKind} onCaptured={handleCapture} onClose={closeCamera} />
      </AppModal>
      <CameraPermissionSheet isOpen={status === 'denied'} onClose={closeCamera} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  frames: { flexDirection: 'row', gap: spacing.lg },
});
