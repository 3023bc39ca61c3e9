import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

type CardFooterLinkProps = {
  label: string;
  leading: ReactNode;
  onPress: () => void;
  'aria-label'?: string;
};

/** The last row of a GradientCard: a divider above a button with an arrow. */
export function CardFooterLink({ label, leading, ...pressableProps }: CardFooterLinkProps) {
  return (
    <View style={styles.footer}>
      <PressableScale {...pressableProps} style={styles.link}>
        {leading}
        <AppText variant="label" color="onColor" style={styles.label}>
          {label}
        </AppText>
        <Icon name="arrow-forward" color="onColor" />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 6, borderTopWidth: sizes.border, borderTopColor: colors.frost },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
