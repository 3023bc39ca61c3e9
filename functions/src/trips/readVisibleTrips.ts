import { isInAudience } from '../../../domain/matching/audience';
import { compareRanges } from '../../../domain/matching/overlaps';
import { toTraits } from '../../../domain/matching/traits';
import type { TripDocument } from '../../../domain/model/trip';
import type { Member } from '../../../domain/model/user';
import type { MemberContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { getCallerToday } from '../core/time';
import { queryUpcomingTrips } from './collections';

/**
 * Returns, by member id and earliest first, the upcoming trips whose audience includes the caller.
 * `members` holds at most 30 visible members and may include the caller, who sees all own trips.
 */
export async function readVisibleTrips(
  context: MemberContext,
  members: Member[],
): Promise<Map<string, TripDocument[]>> {
  if (members.length === 0) return new Map();

  const memberIds = members.map((member) => member.id);
  const trips = await readQuery(queryUpcomingTrips(context.db, memberIds, getCallerToday(context)));
  trips.sort(compareRanges);
  return new Map(
    members.map((author) => [author.id, selectVisibleTrips(context.caller, author, trips)]),
  );
}

/** Returns the caller's upcoming trips, earliest first. */
export async function readOwnTrips(context: MemberContext): Promise<TripDocument[]> {
  const tripsByMember = await readVisibleTrips(context, [context.caller]);
  return tripsByMember.get(context.caller.id) ?? [];
}

function selectVisibleTrips(viewer: Member, author: Member, trips: TripDocument[]): TripDocument[] {
  const authorTrips = trips.filter((trip) => trip.userId === author.id);
  if (viewer.id === author.id) return authorTrips;
  return authorTrips.filter((trip) =>
    isInAudience(toTraits(viewer), toTraits(author), trip.audience),
  );
}
