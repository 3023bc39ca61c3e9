import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';

type ScrollBodyProps = ComponentProps<typeof KeyboardAwareScrollView>;

// Space between the caret and the keyboard: a pinned footer plus the field's error line.
const KEYBOARD_OFFSET = 132;

/** A screen's scrolling content, with page margins. Keeps the focused field above the keyboard. */
export function ScrollBody({ contentContainerStyle, ...scrollViewProps }: ScrollBodyProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.page },
});
