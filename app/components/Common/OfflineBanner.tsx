import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';

type OfflineBannerProps = { detail?: string };

export function OfflineBanner({ detail }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={sizes.icon.inline} color="warning" />
      <AppText
        variant="chip"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {t('common.offline.label')}
      </AppText>
      <AppText
        variant="chip"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.detail}
      >
        {detail ?? t('common.offline.detail')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningWash,
  },
  label: { flexShrink: 0 },
  detail: { fontWeight: '400' },
});
