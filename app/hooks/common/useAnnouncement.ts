import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on mount and on change; phones do not announce `alert` or `status` roles. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
