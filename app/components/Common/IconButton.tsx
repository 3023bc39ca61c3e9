import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, type ColorRole } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `dark` is for gradients and photos; `filled` covers the whole touch target. */
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  hasDot?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANTS = {
  light: { background: 'well', foreground: 'brand', inactiveBackground: 'well' },
  dark: { background: 'shade', foreground: 'onColor', inactiveBackground: 'shade' },
  plain: { background: 'transparent', foreground: 'hint', inactiveBackground: 'transparent' },
  filled: { background: 'brand', foreground: 'onColor', inactiveBackground: 'neutralWash' },
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'light',
  color,
  hasDot = false,
  isBusy = false,
  disabled = false,
  disabledReason,
  style,
}: IconButtonProps) {
  const { background, foreground, inactiveBackground } = VARIANTS[variant];
  const isInactive = disabled || !!disabledReason;
  const iconColor = isInactive ? 'fieldBorder' : (color ?? foreground);
  const backgroundColor = colors[isInactive ? inactiveBackground : background];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || (disabled && !disabledReason)}
      disabledReason={disabledReason}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.disc, variant === 'filled' && styles.target, { backgroundColor }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={icon} color={iconColor} />
        )}
        {hasDot && <View style={styles.dot} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: sizes.disc.button,
    height: sizes.disc.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
});
