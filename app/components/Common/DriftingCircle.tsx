import { useEffect, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Circle } from './Circle';

type DriftingCircleProps = ComponentProps<typeof Circle> & {
  drift: { x: number; y: number; duration: number };
  isStill: boolean;
};

export function DriftingCircle({ drift, isStill, ...circleProps }: DriftingCircleProps) {
  const { x, y, duration } = drift;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isStill) return;
    const timing = withTiming(1, { duration, easing: Easing.inOut(Easing.sin) });
    progress.set(withRepeat(timing, -1, true));
    return () => cancelAnimation(progress);
  }, [duration, isStill, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * x }, { translateY: progress.get() * y }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      <Circle color="nightGlow" {...circleProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
