import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Circle } from './Circle';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({ icon, title, message, tone = 'brand', action }: EmptyStateProps) {
  const wash = `${tone}Wash` as const;

  return (
    <Card style={styles.card}>
      <Circle size={140} top={-60} right={-44} color={wash} opacity={0.8} />
      <Circle size={36} top={44} left={32} color={wash} />
      <Circle size={110} bottom={-78} left={-30} color={wash} opacity={0.6} />
      <IconDisc icon={icon} tone={tone} size={sizes.disc.empty} />
      <AppText
        role="heading"
        aria-level={2}
        variant="section"
        color="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="hint" align="center">
        {message}
      </AppText>
      {action && <Button size="compact" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.xxl,
    paddingVertical: 32,
    borderRadius: radii.panel,
  },
  title: { marginTop: spacing.md },
  action: { minWidth: 140, marginTop: spacing.lg },
});
