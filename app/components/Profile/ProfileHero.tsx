import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProfileView } from '../../../domain/contract/discover';
import { MAX_BAR_FONT_SCALE, sizes, spacing, type GradientName } from '../../constants/theme';
import { getToday } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { Circle } from '../Common/Circle';
import { Gradient } from '../Common/Gradient';
import { BODY_OVERLAP, HERO_HEIGHT } from './heroLayout';

type ProfileHeroProps = {
  profile: ProfileView;
  gradient: GradientName;
  scrollOffset: SharedValue<number>;
};

const PARALLAX_RATIO = 0.5;
/** A longer city name does not fit beside the avatar in the `display` variant. */
const MAX_LARGE_TITLE_LENGTH = 9;

function getHeadline({ trips: [nextTrip], homeCity }: ProfileView) {
  if (!nextTrip) return { caption: 'home', cityName: homeCity.name } as const;
  const caption = nextTrip.startDate <= getToday() ? 'currentStop' : 'nextStop';
  return { caption, cityName: nextTrip.city.name } as const;
}

export function ProfileHero({ profile, gradient, scrollOffset }: ProfileHeroProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { caption, cityName } = getHeadline(profile);
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    // A negative offset is iOS overscroll, during which the hero stays at the top of the screen.
    return { transform: [{ translateY: offset < 0 ? offset : offset * parallaxRatio }] };
  });
  const insetStyle = {
    minHeight: insets.top + HERO_HEIGHT,
    paddingTop: insets.top + sizes.touchTarget + spacing.lg,
  };

  return (
    <Animated.View style={parallaxStyle}>
      <Gradient name={gradient} style={[styles.hero, insetStyle]}>
        <Circle size={260} top={insets.top + 30} right={-70} />
        <AppText variant="detail" color="onColor" align="right">
          {t(`profile.hero.${caption}`)}
        </AppText>
        <AppText
          variant={cityName.length > MAX_LARGE_TITLE_LENGTH ? 'screenTitle' : 'display'}
          color="onColor"
          align="right"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {cityName}
        </AppText>
      </Gradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingStart: sizes.avatar.profile + 2 * spacing.page,
    paddingEnd: spacing.page,
    paddingBottom: BODY_OVERLAP + 32,
  },
});
