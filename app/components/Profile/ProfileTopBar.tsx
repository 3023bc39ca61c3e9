import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, sizes, spacing, type GradientName } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Gradient } from '../Common/Gradient';
import { IconButton } from '../Common/IconButton';

type ProfileTopBarProps = {
  title: string;
  gradient: GradientName;
  scrollOffset: SharedValue<number>;
  onBack: () => void;
  onOpenMenu?: () => void;
};

/** The scroll offsets between which the background and the title fade in. */
const FADE_OFFSETS = [30, 90];

export function ProfileTopBar({
  title,
  gradient,
  scrollOffset,
  onBack,
  onOpenMenu,
}: ProfileTopBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <Gradient name={gradient} style={[styles.background, { paddingTop: insets.top }]}>
          <AppText
            variant="section"
            color="onColor"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        </Gradient>
      </Animated.View>
      <IconButton icon="arrow-back" variant="dark" label={t('common.back')} onPress={onBack} />
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          variant="dark"
          label={t('common.more')}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  background: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.xl,
  },
});
