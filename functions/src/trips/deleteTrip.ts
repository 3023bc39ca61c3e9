import type { Output, ParsedInput } from '../../../domain/contract';
import type { MemberContext } from '../core/context';
import { addDaysToTimestamp } from '../core/time';
import { syncMatchIndex } from '../matching/syncMatchIndex';
import { getDeletedTrips, getTrips } from './collections';
import { readTripForUpdate } from './readTripForUpdate';

const DELETED_TRIP_TTL_DAYS = 30;

export function deleteTrip(
  context: MemberContext,
  { tripId }: ParsedInput<'deleteTrip'>,
): Promise<Output<'deleteTrip'>> {
  return context.db.runTransaction(async (transaction) => {
    const state = await readTripForUpdate(context, transaction, tripId);
    const { author, savedTrip, savedPlacements, otherTrips } = state;
    if (!savedTrip) return;

    await syncMatchIndex(context, transaction, author, { savedPlacements, trips: otherTrips });
    transaction.delete(getTrips(context.db).doc(tripId));
    transaction.set(getDeletedTrips(context.db).doc(tripId), {
      expiresAt: addDaysToTimestamp(context.now, DELETED_TRIP_TTL_DAYS),
    });
  });
}
