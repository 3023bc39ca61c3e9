import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { IconDisc } from '../Common/IconDisc';

type ReviewTimelineProps = { isApproved: boolean };

const MARKER_SIZE = 28;

const MARKERS = {
  complete: { icon: 'checkmark', tone: 'success', variant: 'filled' },
  current: { icon: 'eye', tone: 'warning', variant: 'filled' },
  upcoming: { icon: 'flag-outline', tone: 'neutral', variant: 'washed' },
} as const;

export function ReviewTimeline({ isApproved }: ReviewTimelineProps) {
  const { t } = useTranslation();
  const steps = [
    { name: 'sent', state: 'complete' },
    { name: 'inReview', state: isApproved ? 'complete' : 'current' },
    { name: 'approved', state: isApproved ? 'complete' : 'upcoming' },
  ] as const;

  return (
    <View style={styles.timeline}>
      <View style={styles.track}>
        <View style={[styles.trackFill, { width: isApproved ? '100%' : '50%' }]} />
      </View>
      <View role="list" style={styles.steps}>
        {steps.map(({ name, state }) => {
          const label = t(`accountStatus.timeline.steps.${name}`);
          const value = t(`accountStatus.timeline.states.${state}`);
          return (
            <View
              key={name}
              accessible
              role="listitem"
              aria-label={t('common.labelWithValue', { label, value })}
              style={styles.step}
            >
              <IconDisc {...MARKERS[state]} size={MARKER_SIZE} />
              <AppText
                variant="chip"
                color={state === 'upcoming' ? 'hint' : MARKERS[state].tone}
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginVertical: spacing.sm },
  // Spans from the center of the first of three equal columns to the center of the last.
  track: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '16.7%',
    right: '16.7%',
    backgroundColor: colors.outline,
  },
  trackFill: { height: 2, backgroundColor: colors.success },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
