import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { PressableScale } from '../Common/PressableScale';

type ShutterButtonProps = { isBusy: boolean; onPress: () => void };

const SHUTTER_SIZE = 72;

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t('verification.camera.shutter')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.brand} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onColor,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onColor,
  },
});
