import type { TripView } from '../../../domain/contract/trips';
import { compareRanges } from '../../../domain/matching/overlaps';
import {
  invalidateOperations,
  updateCachedItems,
  updateCachedOutput,
} from '../../services/query/operationCache';
import { queryClient } from '../../services/query/queryClient';

/** Refetches the results that depend on the member's own trips, including every overlap. */
export function invalidateTripQueries(): void {
  invalidateOperations(
    'listUpcomingTrips',
    'listPastTrips',
    'listTripMatches',
    'searchMatches',
    'getProfile',
    'listConnections',
    'getChatPartner',
  );
  void queryClient.invalidateQueries({ queryKey: ['listPosts', { city: 'mine' }] });
}

export function upsertCachedTrip(trip: TripView): void {
  updateCachedOutput('listUpcomingTrips', {}, (trips) =>
    [...omitTrip(trips, trip.id), trip].sort(compareRanges),
  );
}

export function removeCachedTrip(tripId: string): void {
  updateCachedOutput('listUpcomingTrips', {}, (trips) => omitTrip(trips, tripId));
  updateCachedItems('listPastTrips', (trips) => omitTrip(trips, tripId));
}

function omitTrip(trips: TripView[], tripId: string): TripView[] {
  return trips.filter(({ id }) => id !== tripId);
}
