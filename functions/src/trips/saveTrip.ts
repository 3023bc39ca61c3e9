import type { Output, ParsedInput } from '../../../domain/contract';
import type { Day } from '../../../domain/days';
import { OperationError } from '../../../domain/errors';
import { COUNT_LIMITS } from '../../../domain/limits';
import type { TripDocument } from '../../../domain/model/trip';
import { isPastTrip, listAvailableAudiences, validateTripDates } from '../../../domain/trips';
import { requireCityLabel } from '../core/cityLabels';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getCallerToday } from '../core/time';
import { syncMatchIndex } from '../matching/syncMatchIndex';
import { getDeletedTrips, getTrips } from './collections';
import { readTripForUpdate, type TripUpdateState } from './readTripForUpdate';
import { toTripView } from './tripViews';

export async function saveTrip(
  context: MemberContext,
  { tripId, ...fields }: ParsedInput<'saveTrip'>,
): Promise<Output<'saveTrip'>> {
  const city = requireCityLabel(fields.cityId);

  return context.db.runTransaction(async (transaction) => {
    const state = await readTripForUpdate(context, transaction, tripId);
    const { author, savedTrip, savedPlacements, otherTrips } = state;
    if (!savedTrip && (await readDocument(getDeletedTrips(context.db).doc(tripId), transaction))) {
      throw new OperationError('tripDeleted');
    }

    const trip: TripDocument = {
      ...fields,
      id: tripId,
      userId: author.id,
      cityId: city.id,
      createdAt: savedTrip?.createdAt ?? context.now,
    };
    assertTripAllowed(trip, state, getCallerToday(context));

    const trips = [...otherTrips, trip];
    await syncMatchIndex(context, transaction, author, { savedPlacements, trips });
    transaction.set(getTrips(context.db).doc(tripId), trip);
    return toTripView(trip);
  });
}

function assertTripAllowed(
  trip: TripDocument,
  { author, savedTrip, otherTrips }: TripUpdateState,
  today: Day,
): void {
  const dateError = validateTripDates(trip, today, savedTrip?.startDate);
  if (dateError) throw new OperationError(dateError.reason, dateError);

  if (!listAvailableAudiences(author.profile.gender).includes(trip.audience)) {
    throw new OperationError('audienceUnavailable', { field: 'audience' });
  }

  const limit = COUNT_LIMITS.upcomingTrips;
  const wasUpcoming = savedTrip !== undefined && !isPastTrip(savedTrip, today);
  const becomesUpcoming = !wasUpcoming && !isPastTrip(trip, today);
  const upcomingCount = otherTrips.filter((otherTrip) => !isPastTrip(otherTrip, today)).length;
  if (becomesUpcoming && upcomingCount >= limit) {
    throw new OperationError('tripLimitReached', { limit });
  }
}
