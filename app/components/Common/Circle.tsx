import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, type ColorRole } from '../../constants/theme';

type CircleProps = Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left' | 'opacity'> & {
  size: number;
  color?: ColorRole;
};

/** A decorative circle, positioned absolutely in a parent that clips its overflow. */
export function Circle({ size, color = 'frostFaint', ...style }: CircleProps) {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radii.pill, pointerEvents: 'none' },
});
