import { createElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text } from 'react-native';
import { toast } from 'sonner-native';

import { colors, radii, spacing, typography } from '../constants/theme';
import { i18n } from '../locales/i18n';

const ERROR_DURATION_MS = 7000;

/** `message` is also the toast id, so repeating it does not stack a second toast. */
export function showToast(message: string): void {
  toast(message, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  const action = onRetry && createRetryButton(message, onRetry);
  toast.error(message, { id: message, duration: ERROR_DURATION_MS, action });
  AccessibilityInfo.announceForAccessibility(message);
}

// Replaces sonner-native's action button, which has no accessibility role.
function createRetryButton(toastId: string, onRetry: () => void) {
  function handlePress() {
    toast.dismiss(toastId);
    onRetry();
  }

  const label = i18n.t('common.retry');
  return createElement(Text, { role: 'button', onPress: handlePress, style: styles.retry }, label);
}

const styles = StyleSheet.create({
  retry: {
    ...typography.label,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.frostFaint,
    color: colors.gold,
  },
});
