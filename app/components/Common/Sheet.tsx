import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { AppModal } from './AppModal';
import { PinnedFooter } from './PinnedFooter';
import { SheetFrame } from './SheetFrame';
import { SheetScrollView } from './SheetScrollView';

export type SheetProps = {
  isOpen: boolean;
  title: string;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is off screen. iOS cannot present a sibling modal before then. */
  onDismissed?: () => void;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Fills the screen height; `children` must then provide their own scrolling. */
  tall?: boolean;
  children: ReactNode;
};

export function Sheet({
  isOpen,
  title,
  onClose,
  onDismissed,
  footer,
  tall = false,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();

  // The modal stays visible after `isOpen` turns false, until the exit animation ends.
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);
  const hideModal = useCallback(() => setIsVisible(false), []);

  return (
    <AppModal isVisible={isVisible} label={title} onClose={onClose} onDismissed={onDismissed}>
      <SheetFrame isOpen={isOpen} title={title} tall={tall} onClose={onClose} onExited={hideModal}>
        {tall ? (
          <View style={[styles.body, styles.tallBody]}>{children}</View>
        ) : (
          <SheetScrollView contentStyle={[styles.body, styles.scrollingBody]}>
            {children}
          </SheetScrollView>
        )}
        {footer ? (
          <PinnedFooter paddingHorizontal={spacing.xxl}>{footer}</PinnedFooter>
        ) : (
          <View style={{ height: insets.bottom }} />
        )}
      </SheetFrame>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingTop: spacing.xs },
  tallBody: { flex: 1 },
  scrollingBody: { paddingBottom: spacing.xxl },
});
