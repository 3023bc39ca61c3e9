import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripView } from '../../domain/contract/trips';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryFallback } from '../components/Common/QueryFallback';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { TripForm } from '../components/Trips/TripForm';
import { TripSkeleton } from '../components/Trips/TripSkeleton';
import { useRetainedValue } from '../hooks/common/useRetainedValue';
import { useUpcomingTrips } from '../hooks/trips/useUpcomingTrips';
import type { ScreenProps } from '../navigation/types';
import { showToast } from '../services/toastService';
import { selectSearch, useDiscoverStore } from '../stores/discoverStore';

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>) {
  const { t } = useTranslation();
  const { tripId, source } = route.params ?? {};
  const tripsQuery = useUpcomingTrips();
  // Retained so that the form stays on screen between the trip's deletion and the transition.
  const { retainedValue: savedTrip } = useRetainedValue(
    tripsQuery.data?.find(({ id }) => id === tripId) ?? null,
  );
  const [selection] = useState(() => useDiscoverStore.getState().selection);
  const search = source === 'search' && selection?.kind === 'custom' ? selection : undefined;
  const closeEditor = () => navigation.goBack();

  function handleSaved(trip: TripView) {
    if (search) selectSearch({ kind: 'trip', tripId: trip.id });
    showToast(t('trips.editor.saved'));
    closeEditor();
  }

  if (!tripId) return <TripForm source={{ search }} onSaved={handleSaved} onClose={closeEditor} />;
  if (savedTrip)
    return <TripForm source={{ savedTrip }} onSaved={handleSaved} onClose={closeEditor} />;

  return (
    <Screen title={t('trips.editor.editTitle')} onBack={closeEditor}>
      <ScrollBody>
        <QueryFallback
          query={tripsQuery}
          skeleton={<TripSkeleton />}
          empty={
            <EmptyState
              icon="airplane-outline"
              tone="neutral"
              title={t('trips.editor.unavailableTitle')}
              message={t('trips.editor.unavailableMessage')}
              action={{ label: t('trips.title'), onPress: () => navigation.popTo('MyTrips') }}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
