import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripMatchSummary, TripView } from '../../../domain/contract/trips';
import { selectUnfilteredTrip } from '../../stores/discoverStore';
import { getToday } from '../../utils/formatDates';
import { formatCountdown, formatRangeWithDuration } from '../../utils/trips/tripLabels';
import { GradientCard } from '../Common/GradientCard';
import { PressableScale } from '../Common/PressableScale';
import { AvatarStack } from './AvatarStack';
import { CardFooterLink } from '../Common/CardFooterLink';
import { TRIP_APPEARANCE } from './tripAppearance';
import { TripSummary } from './TripSummary';

type UpcomingTripCardProps = {
  trip: TripView;
  /** Undefined until the overlap counts have loaded. */
  matchSummary: TripMatchSummary | undefined;
};

export function UpcomingTripCard({ trip, matchSummary }: UpcomingTripCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overlapLabel = matchSummary
    ? t('trips.card.overlap', { count: matchSummary.travelerCount })
    : t('trips.card.overlapUnknown');

  function openMatches() {
    selectUnfilteredTrip(trip.id);
    navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
  }

  return (
    <GradientCard gradient={TRIP_APPEARANCE[trip.type].gradient} style={styles.card}>
      <PressableScale
        accessibilityHint={t('trips.card.edit')}
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      >
        <TripSummary
          trip={trip}
          title={trip.city.name}
          subtitle={formatRangeWithDuration(trip)}
          badge={formatCountdown(trip.startDate, getToday())}
        />
      </PressableScale>
      <CardFooterLink
        aria-label={t('common.labelWithValue', { label: overlapLabel, value: trip.city.name })}
        leading={<AvatarStack members={matchSummary?.topTravelers ?? []} />}
        label={overlapLabel}
        onPress={openMatches}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
});
