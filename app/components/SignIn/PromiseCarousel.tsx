import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Appear } from '../Common/Appear';
import { AppText } from '../Common/AppText';
import { IconDisc } from '../Common/IconDisc';

const ROTATION_INTERVAL_MS = 3000;

const SLIDES = [
  { name: 'overlap', icon: 'calendar' },
  { name: 'locals', icon: 'home' },
  { name: 'safety', icon: 'chatbubbles' },
] as const;

export function PromiseCarousel() {
  const { t } = useTranslation();
  const [activeIndex, setActiveIndex] = useState(0);
  const activeSlide = SLIDES[activeIndex] ?? SLIDES[0];
  const allTexts = SLIDES.map(({ name }) => t(`signIn.welcome.promises.${name}`));

  useEffect(() => {
    const showNextSlide = () => setActiveIndex((index) => (index + 1) % SLIDES.length);
    const timer = setInterval(showNextSlide, ROTATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View accessible role="img" aria-label={allTexts.join('. ')} style={styles.carousel}>
      <Appear key={activeSlide.name} style={styles.slide}>
        <IconDisc icon={activeSlide.icon} variant="frosted" />
        <AppText variant="section" color="onColor">
          {allTexts[activeIndex]}
        </AppText>
      </Appear>
      <View style={styles.dots}>
        {SLIDES.map((slide) => (
          <View key={slide.name} style={[styles.dot, slide === activeSlide && styles.activeDot]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: spacing.lg },
  slide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  activeDot: { width: 18, backgroundColor: colors.brand },
});
