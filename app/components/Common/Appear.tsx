import { useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../constants/theme';

type AppearProps = {
  /** Position in the stagger. From `motion.appear.maxItemCount` on, there is no animation. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const { distance, duration, stagger, maxItemCount } = motion.appear;
const TIMING = { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

export function Appear({ index = 0, style, children }: AppearProps) {
  // A recycled list cell receives a new `index` and must not animate again.
  const [initialIndex] = useState(index);
  const initialOffset = useReducedMotion() ? 0 : distance;
  const progress = useSharedValue(initialIndex < maxItemCount ? 0 : 1);

  useEffect(() => {
    if (initialIndex < maxItemCount) {
      progress.set(withDelay(initialIndex * stagger, withTiming(1, TIMING)));
    }
  }, [initialIndex, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * initialOffset }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
