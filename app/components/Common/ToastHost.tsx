import { StyleSheet } from 'react-native';
import { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { colors, radii, shadows, sizes, spacing, typography } from '../../constants/theme';
import { useIsTopToastHost } from '../../hooks/common/useIsTopToastHost';
import { Icon } from './Icon';

// Clears the top bar, so that its buttons stay reachable.
const TOP_OFFSET = 76;
// No exit preset: in a browser it would leave a copy of the toast behind when the top host changes.
const ANIMATION = { enter: FadeInUp };
const ICONS = {
  info: <Icon name="information-circle" color="onColor" />,
  error: <Icon name="alert-circle" color="gold" />,
};

/** Mounted at the root and in each modal, since a modal covers the root. Only the top one renders. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isTopHost = useIsTopToastHost();
  if (!isTopHost) return null;

  return (
    <Toaster
      // The keyboard, the tab bar and pinned footers occupy the bottom edge.
      position="top-center"
      offset={insets.top + TOP_OFFSET}
      // The iOS overlay is an accessibility modal, which would hide the screen from VoiceOver.
      fullWindowOverlay={false}
      animation={ANIMATION}
      icons={ICONS}
      toastOptions={{
        style: styles.toast,
        toastContainerStyle: styles.container,
        toastContentStyle: styles.content,
        textContainerStyle: styles.text,
        titleStyle: styles.title,
        buttonsStyle: styles.buttons,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  toast: {
    ...shadows.floating,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.night,
  },
  content: { alignItems: 'center', gap: spacing.md },
  text: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 40 },
  title: { ...typography.label, flex: 1, color: colors.onColor },
  buttons: { marginTop: 0 },
});
