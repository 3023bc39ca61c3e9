import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../app/components/Common/AppText';
import { BrandMark } from '../../app/components/Common/BrandMark';
import { IconButton } from '../../app/components/Common/IconButton';
import { PressableScale } from '../../app/components/Common/PressableScale';
import { colors, radii, shadows, sizes, spacing } from '../../app/constants/theme';
import { dismissBanner, openBanner, useBannerStore } from '../services/bannerNotifier';

const DISPLAY_DURATION_MS = 6000;

export function NotificationBanner() {
  const message = useBannerStore((state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(dismissBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <View style={styles.banner}>
        <PressableScale
          role="button"
          testID="notification-banner"
          style={styles.content}
          onPress={() => openBanner(message)}
        >
          <BrandMark size={sizes.avatar.bar} />
          <View style={styles.text}>
            <AppText variant="row" color="onColor" numberOfLines={1}>
              {message.title}
            </AppText>
            <AppText variant="detail" color="onNightMuted" numberOfLines={2}>
              {message.body}
            </AppText>
          </View>
        </PressableScale>
        <IconButton icon="close" variant="dark" label="Dismiss" onPress={dismissBanner} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingRight: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.night,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
