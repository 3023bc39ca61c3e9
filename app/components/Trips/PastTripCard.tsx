import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripView } from '../../../domain/contract/trips';
import { spacing } from '../../constants/theme';
import { formatRangeWithDuration } from '../../utils/trips/tripLabels';
import { AppText } from '../Common/AppText';
import { GradientCard } from '../Common/GradientCard';
import { IconButton } from '../Common/IconButton';
import { IconDisc } from '../Common/IconDisc';
import { TRIP_APPEARANCE } from './tripAppearance';

type PastTripCardProps = { trip: TripView; onDelete: () => void };

export function PastTripCard({ trip, onDelete }: PastTripCardProps) {
  const { t } = useTranslation();

  return (
    <GradientCard gradient="slate" style={styles.card}>
      <IconDisc icon={TRIP_APPEARANCE[trip.type].icon} variant="frosted" />
      <View style={styles.text}>
        <AppText variant="section" color="onColor">
          {trip.city.name}
        </AppText>
        <AppText variant="detail" color="onColor">
          {formatRangeWithDuration(trip)}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        variant="dark"
        label={t('common.labelWithValue', {
          label: t('trips.delete.action'),
          value: trip.city.name,
        })}
        onPress={onDelete}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
