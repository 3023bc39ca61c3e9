import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COUNT_LIMITS } from '../../domain/limits';
import { EmptyState } from '../components/Common/EmptyState';
import { IconButton } from '../components/Common/IconButton';
import { QueryList } from '../components/Common/QueryList';
import { Screen } from '../components/Common/Screen';
import { PastTripsSection } from '../components/Trips/PastTripsSection';
import { TripSkeleton } from '../components/Trips/TripSkeleton';
import { UpcomingTripCard } from '../components/Trips/UpcomingTripCard';
import { spacing } from '../constants/theme';
import { useOperationQuery } from '../hooks/api/useOperationQuery';
import { useUpcomingTrips } from '../hooks/trips/useUpcomingTrips';
import type { ScreenProps } from '../navigation/types';
import { invalidateOperations } from '../services/query/operationCache';

export function MyTripsScreen({ navigation }: ScreenProps<'MyTrips'>) {
  const { t } = useTranslation();
  const tripsQuery = useUpcomingTrips();
  // Always refetched on mount, so that a count agrees with the Discover results that it opens.
  const { data: matchSummaries } = useOperationQuery('listTripMatches', {}, { staleTime: 0 });
  const trips = tripsQuery.data ?? [];
  const limit = COUNT_LIMITS.upcomingTrips;
  const openEditor = () => navigation.navigate('TripEditor');

  function refetchAll() {
    invalidateOperations('listTripMatches', 'listPastTrips');
    return tripsQuery.refetch();
  }

  return (
    <Screen
      title={t('trips.title')}
      subtitle={
        trips.length > 0 ? t('trips.upcomingCount', { count: trips.length }) : t('trips.subtitle')
      }
      onBack={() => navigation.goBack()}
      actions={
        <IconButton
          icon="add"
          label={t('trips.add')}
          disabledReason={
            trips.length >= limit ? t('errors.reasons.tripLimitReached', { limit }) : undefined
          }
          onPress={openEditor}
        />
      }
    >
      <QueryList
        query={{ ...tripsQuery, refetch: refetchAll }}
        items={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item: trip }) => (
          <UpcomingTripCard
            trip={trip}
            matchSummary={matchSummaries?.find(({ tripId }) => tripId === trip.id)}
          />
        )}
        skeleton={<TripSkeleton />}
        empty={
          <View style={styles.empty}>
            <EmptyState
              icon="airplane-outline"
              title={t('trips.empty.title')}
              message={t('trips.empty.message')}
              action={{ label: t('trips.empty.action'), onPress: openEditor }}
            />
          </View>
        }
        footer={tripsQuery.data && <PastTripsSection />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { paddingBottom: spacing.md },
});
