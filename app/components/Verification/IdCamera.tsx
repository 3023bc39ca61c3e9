import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { stagePhoto } from '../../controllers/photos/uploadController';
import type { IdPhotoKind } from '../../hooks/verification/useIdCheckForm';
import { showErrorToast } from '../../services/toastService';
import { AppText } from '../Common/AppText';
import { FocusedStatusBar } from '../Common/FocusedStatusBar';
import { IconButton } from '../Common/IconButton';
import { CameraGuide } from './CameraGuide';
import { ShutterButton } from './ShutterButton';

type IdCameraProps = {
  kind: IdPhotoKind;
  onCaptured: (mediaKey: string) => void;
  onClose: () => void;
};

export function IdCamera({ kind, onCaptured, onClose }: IdCameraProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const showCameraError = () => showErrorToast(t('verification.camera.failed'));

  const capture = useMutation({
    mutationFn: async (camera: CameraView) => {
      const { uri } = await camera.takePictureAsync({ imageType: 'jpg' });
      return stagePhoto('id', uri);
    },
    onSuccess: onCaptured,
    onError: showCameraError,
  });

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <CameraView
        ref={cameraRef}
        facing={kind === 'selfie' ? 'front' : 'back'}
        onCameraReady={() => setIsReady(true)}
        onMountError={showCameraError}
        style={StyleSheet.absoluteFill}
      />
      <CameraGuide kind={kind} />
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="close" variant="dark" label={t('common.close')} onPress={onClose} />
        <AppText role="heading" variant="section" color="onColor">
          {t(`verification.photos.${kind}.title`)}
        </AppText>
      </View>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <AppText color="onColor" align="center">
          {t(`verification.photos.${kind}.guide`)}
        </AppText>
        <ShutterButton
          isBusy={!isReady || capture.isPending}
          onPress={() => cameraRef.current && capture.mutate(cameraRef.current)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.photoBackdrop },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.page },
  footer: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
