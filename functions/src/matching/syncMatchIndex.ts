import type { Transaction } from 'firebase-admin/firestore';

import { fromDayNumber } from '../../../domain/days';
import type { TripDocument } from '../../../domain/model/trip';
import type { UserDocument } from '../../../domain/model/user';
import { readQuery } from '../core/firestore';
import { queryUpcomingTrips } from '../trips/collections';
import { buildEntries, getFirstIndexedDay } from './buildEntries';
import type { IndexContext } from './collections';
import { writeEntries } from './writeEntries';

/** Returns the member's trips that are not yet past in every time zone. */
export function readIndexableTrips(
  { db, now }: IndexContext,
  transaction: Transaction,
  userId: string,
): Promise<TripDocument[]> {
  const firstIndexedDate = fromDayNumber(getFirstIndexedDay(now));
  return readQuery(queryUpcomingTrips(db, [userId], firstIndexedDate), transaction);
}

/**
 * Updates the index entries of `user` in `transaction`. It reads and then writes. A transaction
 * that changes a trip passes `updatedTrips`: the result of `readIndexableTrips` with its change.
 */
export async function syncMatchIndex(
  server: IndexContext,
  transaction: Transaction,
  user: UserDocument,
  updatedTrips?: TripDocument[],
): Promise<void> {
  const trips = updatedTrips ?? (await readIndexableTrips(server, transaction, user.id));
  await writeEntries(server, transaction, user.id, buildEntries(user, trips));
}
