import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { useAndroidModalAutoFocus } from '../../hooks/common/useAndroidModalAutoFocus';
import { useSheetAnimation } from '../../hooks/common/useSheetAnimation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type SheetFrameProps = {
  isOpen: boolean;
  title: string;
  tall: boolean;
  onClose: () => void;
  onExited: () => void;
  children: ReactNode;
};

/** The scrim, the animated surface and the draggable header of a Sheet. */
export function SheetFrame({ isOpen, title, tall, onClose, onExited, children }: SheetFrameProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const animation = useSheetAnimation({ isOpen, onClose, onExited });
  useAndroidModalAutoFocus();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, animation.scrimStyle]}>
        {/* Not a Pressable, which would receive the initial focus of the dialog. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        onLayout={animation.measureSheet}
        style={[styles.sheet, tall && styles.tall, animation.sheetStyle]}
      >
        <GestureDetector gesture={animation.dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText
                role="heading"
                aria-level={1}
                variant="sheetTitle"
                color="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" color="body" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
      {/* Blocks a second press on an action during the exit animation. */}
      {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.xl,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, alignSelf: 'center' },
});
