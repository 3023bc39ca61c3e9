import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, radii, shadows, type GradientName } from '../../constants/theme';
import { Card } from './Card';
import { Circle } from './Circle';
import { Gradient } from './Gradient';

type GradientCardProps = {
  gradient: GradientName;
  /** Makes the whole card one button, so `children` must not contain another control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function GradientCard({ gradient, style, children, ...cardProps }: GradientCardProps) {
  return (
    <Card {...cardProps} style={[styles.card, { backgroundColor: gradients[gradient][0] }, style]}>
      <Gradient name={gradient} style={StyleSheet.absoluteFill} />
      <Circle size={130} top={-50} right={-40} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.panel, overflow: 'hidden', borderRadius: radii.panel },
});
