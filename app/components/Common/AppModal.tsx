import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIncomingLink } from '../../hooks/common/useIncomingLink';
import { ToastHost } from './ToastHost';

type AppModalProps = {
  isVisible: boolean;
  /** The dialog's accessible name. */
  label: string;
  animationType?: 'none' | 'fade';
  onClose: () => void;
  onDismissed?: () => void;
  children: ReactNode;
};

/** An edge-to-edge Modal. It is a separate native window, with its own gesture root and toasts. */
export function AppModal({
  isVisible,
  label,
  animationType = 'none',
  onClose,
  onDismissed,
  children,
}: AppModalProps) {
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // A modal would cover the screen that the link opens.
  useIncomingLink(() => {
    if (isVisible) onClose();
  });

  // Modal does not call `onDismiss` on Android.
  useEffect(() => {
    if (Platform.OS === 'android' && isVisible) return () => notifyDismissed();
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={animationType}
      onRequestClose={() => onClose()}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
