import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { OfflineBanner } from './OfflineBanner';
import { PinnedFooter } from './PinnedFooter';
import { TopBar, type TopBarProps } from './TopBar';

type ScreenProps = TopBarProps & {
  offlineDetail?: string;
  statusBarStyle?: 'light' | 'dark';
  /** Set if the inputs are in a ScrollBody, which adds its own inset for the keyboard. */
  isForm?: boolean;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * Without `title` or `center` there is no top bar: the content starts under the status bar, and
 * the caller positions its own OfflineBanner.
 */
export function Screen({
  offlineDetail,
  statusBarStyle = 'dark',
  isForm = false,
  footer,
  children,
  ...topBarProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTopBar = topBarProps.title !== undefined || topBarProps.center !== undefined;

  return (
    <KeyboardAvoidingView
      enabled={!isForm}
      behavior="padding"
      // The keyboard covers the bottom inset that the footer or the content already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <FocusedStatusBar style={statusBarStyle} />
      {hasTopBar && (
        <>
          <TopBar {...topBarProps} />
          <OfflineBanner detail={offlineDetail} />
        </>
      )}
      <View style={styles.content}>{children}</View>
      {!!footer && (
        <KeyboardStickyView enabled={isForm} offset={{ opened: insets.bottom }}>
          <PinnedFooter>{footer}</PinnedFooter>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
});
