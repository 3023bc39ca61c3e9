import { StyleSheet, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { Group } from './Group';
import { PressableScale } from './PressableScale';

type CardProps = Pick<ViewProps, 'role' | 'aria-label' | 'testID' | 'style' | 'children'> & {
  /** Makes the whole card one button, so `children` must not contain another control. */
  onPress?: () => void;
};

export function Card({ onPress, style, ...viewProps }: CardProps) {
  if (!onPress) return <Group {...viewProps} style={[styles.card, style]} />;
  return <PressableScale {...viewProps} onPress={onPress} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
