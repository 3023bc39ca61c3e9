import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/theme';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

type SheetAnimationOptions = {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the exit animation ends. Must be referentially stable. */
  onExited: () => void;
};

export function useSheetAnimation({ isOpen, onClose, onExited }: SheetAnimationOptions) {
  const isMotionReduced = useReducedMotion();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const config = {
      duration: isOpen ? motion.sheet.openDuration : motion.sheet.closeDuration,
      easing: Easing.out(Easing.cubic),
      // With reduced motion, `progress` drives a fade instead of a slide.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(isOpen ? 1 : 0, config, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onExited);
      }),
    );
  }, [isOpen, onExited, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // Always reset, because `onClose` may keep the sheet open.
      dragOffset.set(withTiming(0));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * sheetHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  function measureSheet(event: LayoutChangeEvent) {
    sheetHeight.set(event.nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, sheetStyle, measureSheet };
}
