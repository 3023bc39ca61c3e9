import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DriftingCircle } from './DriftingCircle';
import { Gradient } from './Gradient';

type NightBackdropProps = { isStill?: boolean; style?: StyleProp<ViewStyle>; children?: ReactNode };

const CIRCLES = [
  { size: 330, top: -80, right: -90, drift: { x: -30, y: 30, duration: 15_000 } },
  { size: 360, bottom: -110, left: -70, drift: { x: 36, y: -24, duration: 18_000 } },
  { size: 120, top: '46%', right: -44, opacity: 0.6, drift: { x: -20, y: -40, duration: 12_000 } },
] as const;

export function NightBackdrop({ isStill = false, style, children }: NightBackdropProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <Gradient name="night" style={[styles.backdrop, style]}>
      {CIRCLES.map((circle) => (
        <DriftingCircle key={circle.size} {...circle} isStill={isStill || isMotionReduced} />
      ))}
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden' },
});
