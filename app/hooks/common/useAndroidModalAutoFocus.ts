import { useEffect } from 'react';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { motion } from '../../constants/theme';
import { getFocusedInput } from '../../utils/getFocusedInput';

/**
 * On Android, `autoFocus` runs before a Modal's window is focusable, so the input gets a caret but
 * no keyboard. Call this inside the Modal to focus that input again once the sheet is open.
 */
export function useAndroidModalAutoFocus(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(refocusInput, motion.sheet.openDuration);
    return () => clearTimeout(timer);
  }, []);
}

function refocusInput(): void {
  if (KeyboardController.isVisible()) return;
  const input = getFocusedInput();
  // `focus` does nothing on an input that is already focused.
  input?.blur();
  input?.focus();
}
