import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/theme';
import { playHaptic } from '../../services/hapticsService';

const LONG_PRESS_DURATION_MS = 250;
const DRAGGED_SCALE = 1.08;

/** A long press followed by a drag. `onDrop` receives the translation in points. */
export function usePhotoDrag(onDrop: (translationX: number, translationY: number) => void) {
  const translation = useSharedValue<{ x: number; y: number } | null>(null);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(playHaptic, 'light');
    })
    .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onDrop, event.translationX, event.translationY);
    })
    .onFinalize(() => translation.set(null));

  const dragStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: withTiming(offset ? DRAGGED_SCALE : 1, { duration: motion.press.duration }) },
      ],
    };
  });

  return { gesture, dragStyle };
}
