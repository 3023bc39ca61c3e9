import { isPastTrip } from '../../../domain/trips';
import { getToday } from '../../utils/formatDates';
import { useOperationQuery } from '../api/useOperationQuery';
import { useRefetchOnFocus } from '../api/useRefetchOnFocus';

export function useUpcomingTrips() {
  useRefetchOnFocus('listUpcomingTrips');
  return useOperationQuery(
    'listUpcomingTrips',
    {},
    // The offline cache can contain trips that have ended since it was written.
    { select: (trips) => trips.filter((trip) => !isPastTrip(trip, getToday())) },
  );
}
