import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ChipProps = {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: 'regular' | 'compact';
  isOnGradient?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  icon,
  tone = 'neutral',
  size = 'regular',
  isOnGradient = false,
  style,
}: ChipProps) {
  const color = isOnGradient ? 'onColor' : tone;
  const backgroundColor = isOnGradient ? colors.shade : tones[tone].wash;

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.chip, styles[size], { backgroundColor }]}>
        {icon && <Icon name={icon} size={sizes.icon.chip} color={color} />}
        <AppText variant={size === 'compact' ? 'caption' : 'chip'} color={color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its content size in both row and column parents.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
  regular: { paddingHorizontal: 10, paddingVertical: 6 },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
