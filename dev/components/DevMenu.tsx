import type { Auth } from 'firebase/auth';
import { useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { AppModal } from '../../app/components/Common/AppModal';
import { colors, motion, radii, spacing } from '../../app/constants/theme';
import { DevMenuScreen } from './DevMenuScreen';

type DevMenuProps = { auth: Auth };

/** A tab that fits in the page margin, so it covers no control, and the menu that it opens. */
export function DevMenu({ auth }: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev tools"
        testID="dev-menu-tab"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
      >
        <Text allowFontScaling={false} style={styles.label}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      <AppModal isVisible={isOpen} label="Dev tools" animationType="fade" onClose={closeMenu}>
        <DevMenuScreen auth={auth} onClose={closeMenu} />
      </AppModal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: spacing.page - spacing.xxs,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.hint,
  },
  pressedTab: { opacity: motion.press.opacity },
  label: {
    color: colors.onColor,
    fontSize: 9,
    lineHeight: 11,
    fontWeight: '700',
    textAlign: 'center',
  },
});
