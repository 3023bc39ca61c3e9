import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorRole,
  type Tone,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'filled' | 'washed' | 'plain';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** When set, the button looks disabled and a press shows this text in a toast. */
  disabledReason?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

type ButtonColors = { background: ColorRole; foreground: ColorRole };

function getButtonColors(variant: ButtonVariant, tone: Tone, isInactive: boolean): ButtonColors {
  if (variant === 'plain') {
    return { background: 'transparent', foreground: isInactive ? 'hint' : tone };
  }
  if (isInactive) return { background: 'neutralWash', foreground: 'hint' };
  if (variant === 'washed') return { background: `${tone}Wash`, foreground: tone };
  return { background: tone, foreground: 'onColor' };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  disabledReason,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { background, foreground } = getButtonColors(variant, tone, disabled || !!disabledReason);
  const isCompact = size === 'compact';

  return (
    <PressableScale
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isBusy || (disabled && !disabledReason)}
      disabledReason={disabledReason}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        background === 'brand' && !isCompact && shadows.button,
        style,
      ]}
    >
      {/* The label stays in the layout while busy, so the button keeps its width. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && (
          <Icon
            name={icon}
            size={isCompact ? sizes.icon.inline : sizes.icon.field}
            color={foreground}
          />
        )}
        <AppText variant={isCompact ? 'label' : 'row'} color={foreground} align="center">
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radii.control },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
});
