import type { Transaction } from 'firebase-admin/firestore';

import { fromDayNumber } from '../../../domain/days';
import type { TripDocument } from '../../../domain/model/trip';
import { readDocument, readQuery } from '../core/firestore';
import { queryUpcomingTrips } from '../trips/collections';
import { getFirstIndexedDay } from './buildEntries';
import { getIndexPlacements, type IndexContext, type Placement } from './collections';

export interface IndexState {
  savedPlacements: Placement[];
  /** The member's trips that are not yet past in every time zone. */
  trips: TripDocument[];
}

/**
 * The placements document is the lock on a member's trips: every transaction that adds or deletes
 * a trip, or changes an indexed field, writes it. The trips query can therefore run after that
 * read and outside `transaction`, where it takes no range lock that could block other members.
 */
export async function readIndexState(
  { db, now }: IndexContext,
  transaction: Transaction,
  userId: string,
): Promise<IndexState> {
  const document = await readDocument(getIndexPlacements(db).doc(userId), transaction);
  const firstIndexedDate = fromDayNumber(getFirstIndexedDay(now));
  const trips = await readQuery(queryUpcomingTrips(db, [userId], firstIndexedDate));
  return { savedPlacements: document?.placements ?? [], trips };
}
