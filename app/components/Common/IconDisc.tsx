import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

type IconDiscProps = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** `frosted` is the translucent rounded square for gradients; it ignores `tone`. */
  variant?: 'washed' | 'filled' | 'frosted';
};

const ICON_SIZE_RATIO = 0.55;

export function IconDisc({
  icon,
  tone = 'brand',
  variant = 'washed',
  size = variant === 'frosted' ? sizes.disc.banner : sizes.disc.row,
}: IconDiscProps) {
  const variantStyle = {
    washed: { backgroundColor: tones[tone].wash },
    filled: { backgroundColor: tones[tone].solid },
    frosted: styles.frosted,
  }[variant];

  return (
    <View style={[styles.disc, { width: size, height: size }, variantStyle]}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={variant === 'washed' ? tone : 'onColor'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  frosted: { borderRadius: radii.control, backgroundColor: colors.frost },
});
