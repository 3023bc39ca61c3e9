import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

type FieldProps = {
  label?: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  counter?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The label above any form control, and the hint, error and counter below it. */
export function Field({ label, hint, error, counter, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <AppText variant="label" color="heading">
          {label}
        </AppText>
      )}
      {children}
      {!!(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="caption" color="hint">
                {hint}
              </AppText>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
