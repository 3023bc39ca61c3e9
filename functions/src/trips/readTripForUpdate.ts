import type { Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import type { TripDocument } from '../../../domain/model/trip';
import type { Member } from '../../../domain/model/user';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import type { Placement } from '../matching/collections';
import { readIndexState } from '../matching/readIndexState';
import { requireUser } from '../members/updateUser';
import { isApprovedMember } from '../members/visibility';
import { getTrips } from './collections';

export interface TripUpdateState {
  author: Member;
  savedTrip: TripDocument | undefined;
  savedPlacements: Placement[];
  /** The trips of the author's `IndexState`, without `savedTrip`. */
  otherTrips: TripDocument[];
}

/**
 * Throws `notAvailable` if `tripId` belongs to another member. The caller is read again inside
 * `transaction`, so that the index cannot miss a simultaneous suspension or profile edit.
 */
export async function readTripForUpdate(
  context: MemberContext,
  transaction: Transaction,
  tripId: string,
): Promise<TripUpdateState> {
  const author = await requireUser(context, transaction, context.caller.id);
  if (!isApprovedMember(author)) throw new OperationError('notApproved');

  const [savedTrip, { savedPlacements, trips }] = await Promise.all([
    readDocument(getTrips(context.db).doc(tripId), transaction),
    readIndexState(context, transaction, author.id),
  ]);
  if (savedTrip && savedTrip.userId !== author.id) throw new OperationError('notAvailable');
  const otherTrips = trips.filter((trip) => trip.id !== tripId);
  return { author, savedTrip, savedPlacements, otherTrips };
}
