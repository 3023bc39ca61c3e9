import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export type TopBarProps = {
  title?: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, title and subtitle. */
  center?: ReactNode;
  onBack?: () => void;
  /** Shows a close button, for a screen that is presented modally. */
  onClose?: () => void;
  actions?: ReactNode;
};

export function TopBar({ title, subtitle, icon, center, onBack, onClose, actions }: TopBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.md }]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      <View style={styles.center}>
        {center ?? (
          <>
            <View style={styles.title}>
              {icon && <Icon name={icon} size={sizes.icon.tab} color="brand" />}
              <AppText
                role="heading"
                aria-level={1}
                variant="screenTitle"
                color="brand"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </AppText>
            </View>
            {!!subtitle && (
              <AppText
                variant="detail"
                color="hint"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  center: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
