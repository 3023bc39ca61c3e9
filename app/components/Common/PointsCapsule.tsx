import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, shadows, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from './AppText';

type PointsCapsuleProps = { amount: number; reason: string; onFinished: () => void };

const { scale, distance, growDuration, settleDuration, holdDuration, exitDuration } = motion.points;
const HOLD_START = growDuration + settleDuration;
const EXIT_START = HOLD_START + holdDuration;
const DURATION = EXIT_START + exitDuration;
const KEYFRAME_TIMES = [0, growDuration, HOLD_START, EXIT_START, DURATION];
const TIMING = { duration: DURATION, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

// Clears the tab bar or a pinned footer.
const BOTTOM_OFFSET = 104;

/** Animates once per mount, so each award needs its own `key`. */
export function PointsCapsule({ amount, reason, onFinished }: PointsCapsuleProps) {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const isMotionReduced = useReducedMotion();
  const elapsed = useSharedValue(0);
  const notifyFinished = useEffectEvent(onFinished);

  const amountText = t('common.pointsEarned', { amount });
  useAnnouncement(t('common.labelWithValue', { label: reason, value: amountText }));

  useEffect(() => {
    elapsed.set(withTiming(DURATION, TIMING));
    const timer = setTimeout(() => notifyFinished(), DURATION);
    return () => clearTimeout(timer);
  }, [elapsed]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(elapsed.get(), KEYFRAME_TIMES, [0, 1, 1, 1, 0]),
    transform: isMotionReduced
      ? []
      : [
          { translateY: interpolate(elapsed.get(), KEYFRAME_TIMES, [0, 0, 0, 0, -distance]) },
          { scale: interpolate(elapsed.get(), KEYFRAME_TIMES, [0.6, scale, 1, 1, 1]) },
        ],
  }));

  return (
    <Animated.View accessible role="status" style={[styles.capsule, { bottom }, animatedStyle]}>
      <AppText variant="sheetTitle" color="gold">
        {amountText}
      </AppText>
      <AppText variant="detail" color="onColor" align="center">
        {reason}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    ...shadows.floating,
    position: 'absolute',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '75%',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.night,
    pointerEvents: 'none',
  },
});
