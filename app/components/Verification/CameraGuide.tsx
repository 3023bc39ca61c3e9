import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { IdPhotoKind } from '../../hooks/verification/useIdCheckForm';
import { frameShapes } from './frameShapes';

type CameraGuideProps = { kind: IdPhotoKind };

/** Larger than any screen, so the shadow dims everything outside the guide. */
const SCRIM_SPREAD = 1500;

export function CameraGuide({ kind }: CameraGuideProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.guide, frameShapes[kind], styles[kind]]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  guide: {
    borderWidth: 3,
    borderColor: colors.onColor,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.photoScrim}`,
  },
  document: { width: '88%', maxWidth: 460 },
  selfie: { width: '66%', maxWidth: 300 },
});
