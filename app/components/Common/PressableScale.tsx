import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../constants/theme';
import { showToast } from '../../services/toastService';

type PressableScaleProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  onPress?: () => void;
  /** When set, a press shows this text in a toast instead of calling `onPress`. */
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function PressableScale({
  role = 'button',
  onPress,
  disabledReason,
  accessibilityHint,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const pressedScale = useReducedMotion() ? 1 : motion.press.scale;
  const progress = useSharedValue(0);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, motion.press.opacity]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      accessibilityHint={disabledReason ?? accessibilityHint}
      onPress={() => (disabledReason ? showToast(disabledReason) : onPress?.())}
      onPressIn={() => progress.set(withTiming(1, { duration: motion.press.duration }))}
      onPressOut={() => progress.set(withSpring(0))}
      style={[style, animatedStyle]}
    />
  );
}
