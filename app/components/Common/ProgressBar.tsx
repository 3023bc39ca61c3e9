import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radii, type Tone } from '../../constants/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  size?: 'regular' | 'thin';
};

export function ProgressBar({
  progress,
  label,
  tone = 'brand',
  size = 'regular',
}: ProgressBarProps) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, motion.progress),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, styles[size]]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.divider },
  regular: { height: 8 },
  thin: { height: 3 },
  fill: { height: '100%', borderRadius: radii.pill },
});
