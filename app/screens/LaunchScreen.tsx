import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../components/Common/AppText';
import { BrandMark } from '../components/Common/BrandMark';
import { NightBackdrop } from '../components/Common/NightBackdrop';
import { colors, spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/common/useIsOnline';

/** Follows the splash screen until the session and the account are known. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <NightBackdrop isStill style={styles.screen}>
      <StatusBar style="light" />
      <BrandMark />
      {isOnline ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.onColor}
        />
      ) : (
        <AppText color="onNightMuted" align="center">
          {t('navigation.launchOffline')}
        </AppText>
      )}
    </NightBackdrop>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
});
