import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Icon, type IconName } from '../Common/Icon';
import { PressableScale } from '../Common/PressableScale';

type SearchBarButtonProps = {
  icon: IconName;
  /** Precedes `value` in the accessible name. */
  label: string;
  value: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function SearchBarButton({ icon, label, value, onPress, style }: SearchBarButtonProps) {
  const { t } = useTranslation();

  return (
    <PressableScale
      aria-label={t('common.labelWithValue', { label, value })}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={sizes.icon.inline} color="info" />
      <AppText color="heading" isBold numberOfLines={2}>
        {value}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
  },
});
