import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';

type QuoteProps = { label?: string; text: string; children?: ReactNode };

/** User-written text. Links stay plain text, because reported links are not safe to open. */
export function Quote({ label, text, children }: QuoteProps) {
  return (
    <View style={styles.well}>
      {!!label && (
        <AppText variant="caption" color="hint">
          {label}
        </AppText>
      )}
      {text !== '' && <AppText selectable>{text}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.well,
  },
});
