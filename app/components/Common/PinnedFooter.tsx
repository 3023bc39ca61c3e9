import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';

type PinnedFooterProps = { paddingHorizontal?: number; children: ReactNode };

export function PinnedFooter({ paddingHorizontal = spacing.page, children }: PinnedFooterProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View style={[styles.footer, { paddingHorizontal, paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
