import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { i18n } from '../locales/i18n';

const ERROR_DURATION_MS = 7000;

// `message` is the toast id, so a repeated message updates the visible toast instead of stacking.

export function showToast(message: string): void {
  toast(message, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  const action = onRetry && {
    label: i18n.t('common.retry'),
    onClick: () => {
      toast.dismiss(message);
      onRetry();
    },
  };
  toast.error(message, { id: message, duration: ERROR_DURATION_MS, action });
  AccessibilityInfo.announceForAccessibility(message);
}
