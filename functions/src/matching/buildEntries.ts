import type { Timestamp } from 'firebase-admin/firestore';

import { MS_PER_DAY } from '../../../domain/days';
import { toCandidate } from '../../../domain/matching/traits';
import type { MatchTrip } from '../../../domain/matching/types';
import type { UserDocument } from '../../../domain/model/user';
import { isApprovedMember } from '../members/visibility';
import { encodeEntry } from './entryFormat';

/** Returns yesterday's day number in UTC. A trip that ended before it is past in every zone. */
export function getFirstIndexedDay(now: Timestamp): number {
  return Math.floor(now.toMillis() / MS_PER_DAY) - 1;
}

/** Returns, by city id, the encoded entries that the index should hold for `user`. */
export function buildEntries(
  user: UserDocument | undefined,
  trips: MatchTrip[],
): Map<string, string> {
  if (!isApprovedMember(user)) return new Map();

  const candidate = toCandidate(user, trips);
  const cityIds = new Set(trips.map((trip) => trip.cityId));
  if (candidate.localCityId) cityIds.add(candidate.localCityId);
  return new Map([...cityIds].map((cityId) => [cityId, encodeEntry(candidate, cityId)]));
}
