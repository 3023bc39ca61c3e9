import type { OperationName } from '../../../domain/contract';
import type { TripView } from '../../../domain/contract/trips';
import { compareRanges } from '../../../domain/matching/overlaps';
import { updateCachedItems, updateCachedOutput } from '../../services/query/operationCache';

/** The operations whose results depend on the member's own trips. */
export const TRIP_DEPENDENT_OPERATIONS: OperationName[] = [
  'listUpcomingTrips',
  'listPastTrips',
  'listTripMatches',
  'searchMatches',
  'getProfile',
];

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
