import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';

import type { Day } from '../../../domain/days';
import type { TripDocument } from '../../../domain/model/trip';
import { getCollection } from '../core/firestore';

export const getTrips = (db: Firestore) => getCollection<TripDocument>(db, 'trips');

/** Keyed by trip id, so that a late save cannot restore the trip. `expiresAt` has a TTL policy. */
export const getDeletedTrips = (db: Firestore) =>
  getCollection<{ expiresAt: Timestamp }>(db, 'deletedTrips');

/** Includes trips under way. Firestore's `in` operator requires 1 to 30 `userIds`. */
export function queryUpcomingTrips(
  db: Firestore,
  userIds: string[],
  today: Day,
): Query<TripDocument> {
  return getTrips(db).where('userId', 'in', userIds).where('endDate', '>=', today);
}
