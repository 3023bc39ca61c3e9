import type { tripsContract } from '../../../domain/contract/trips';
import type { Handlers } from '../core/handlers';
import { deleteTrip } from './deleteTrip';
import { listTripMatches } from './listTripMatches';
import { listPastTrips, listUpcomingTrips } from './listTrips';
import { saveTrip } from './saveTrip';

export const tripsHandlers: Handlers<typeof tripsContract> = {
  saveTrip,
  deleteTrip,
  listUpcomingTrips,
  listPastTrips,
  listTripMatches,
};
