import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '../../constants/theme';

type GradientProps = ViewProps & { name: GradientName };

export function Gradient({ name, ...viewProps }: GradientProps) {
  return <LinearGradient {...viewProps} colors={gradients[name]} start={[0, 0]} end={[1, 1]} />;
}
