import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { playHaptic } from '../../services/hapticsService';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ChoiceChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** `button` is for a chip that opens or removes something; it keeps its icon when selected. */
  role?: 'checkbox' | 'radio' | 'button';
  isOnGradient?: boolean;
  disabledReason?: string;
  'aria-label'?: string;
};

const PAGE_COLORS = {
  selected: { background: 'brand', border: 'brand', foreground: 'onColor' },
  unselected: { background: 'surface', border: 'outline', foreground: 'body' },
} as const;

const GRADIENT_COLORS = {
  selected: { background: 'onColor', border: 'onColor', foreground: 'night' },
  unselected: { background: 'shade', border: 'transparent', foreground: 'onColor' },
} as const;

export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
  isOnGradient = false,
  disabledReason,
  'aria-label': ariaLabel = label,
}: ChoiceChipProps) {
  const palette = isOnGradient ? GRADIENT_COLORS : PAGE_COLORS;
  const { background, border, foreground } = isSelected ? palette.selected : palette.unselected;
  const isChecked = role === 'button' ? undefined : isSelected;
  const visibleIcon = isChecked ? 'checkmark' : icon;

  function handlePress() {
    playHaptic('light');
    onPress();
  }

  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={isChecked}
      disabledReason={disabledReason}
      onPress={handlePress}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {visibleIcon && <Icon name={visibleIcon} size={sizes.icon.chip} color={foreground} />}
        <AppText variant="chip" color={foreground}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderRadius: radii.panel,
  },
});
