import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripView } from '../../../domain/contract/trips';
import { spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { IconDisc } from '../Common/IconDisc';
import { TRIP_APPEARANCE } from './tripAppearance';

type TripSummaryProps = {
  trip: Pick<TripView, 'type' | 'seekingCompanions' | 'audience'>;
  title: string;
  subtitle: string;
  badge?: string;
  /** The audience label is in the author's words, so other members' views hide it. */
  isAudienceHidden?: boolean;
};

/** The content that every trip card has. Its parent provides the gradient. */
export function TripSummary({ trip, title, subtitle, badge, isAudienceHidden }: TripSummaryProps) {
  const { t } = useTranslation();
  const { type, seekingCompanions, audience } = trip;

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <IconDisc icon={TRIP_APPEARANCE[type].icon} variant="frosted" />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="figure" color="onColor">
              {title}
            </AppText>
            {!!badge && <Chip isOnGradient label={badge} />}
          </View>
          <AppText variant="detail" color="onColor">
            {subtitle}
          </AppText>
        </View>
      </View>
      <View style={styles.chips}>
        <Chip isOnGradient label={t(`vocabulary.tripTypes.${type}`)} />
        {seekingCompanions && (
          <Chip isOnGradient icon="people" label={t('trips.seekingCompanions')} />
        )}
        {audience !== 'everyone' && !isAudienceHidden && (
          <Chip isOnGradient icon="lock-closed" label={t(`trips.audiences.${audience}`)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
