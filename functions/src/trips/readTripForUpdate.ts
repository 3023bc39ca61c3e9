import type { Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import type { TripDocument } from '../../../domain/model/trip';
import type { Member } from '../../../domain/model/user';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { readIndexableTrips } from '../matching/syncMatchIndex';
import { requireUser } from '../members/updateUser';
import { isApprovedMember } from '../members/visibility';
import { getTrips } from './collections';

export interface TripUpdateState {
  author: Member;
  savedTrip: TripDocument | undefined;
  /** The author's indexable trips, without `savedTrip`. */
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

  const [savedTrip, trips] = await Promise.all([
    readDocument(getTrips(context.db).doc(tripId), transaction),
    readIndexableTrips(context, transaction, author.id),
  ]);
  if (savedTrip && savedTrip.userId !== author.id) throw new OperationError('notAvailable');
  return { author, savedTrip, otherTrips: trips.filter((trip) => trip.id !== tripId) };
}
