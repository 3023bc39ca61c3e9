import type { Output } from '../../../domain/contract';
import { DEFAULT_DISCOVER_FILTERS } from '../../../domain/contract/discover';
import { rankMatches } from '../../../domain/matching/rankMatches';
import type { MemberContext } from '../core/context';
import { buildSearch } from '../matching/buildSearch';
import { decodeCandidates, readIndexPages } from '../matching/candidates';
import { toMemberSummary } from '../members/memberViews';
import { readVisibleMembers } from '../members/visibility';
import { readOwnTrips } from './readVisibleTrips';

const TOP_TRAVELER_COUNT = 3;

/** Runs an unfiltered search for each upcoming trip, so a count equals what that search shows. */
export async function listTripMatches(context: MemberContext): Promise<Output<'listTripMatches'>> {
  const trips = await readOwnTrips(context);
  const indexPages = await readIndexPages(context.db, trips);
  const results = trips.map((trip) => {
    const search = buildSearch(context, [trip], DEFAULT_DISCOVER_FILTERS);
    const matches = rankMatches(search, decodeCandidates(indexPages, search.stays));
    const topIds = matches.slice(0, TOP_TRAVELER_COUNT).map((match) => match.memberId);
    return { tripId: trip.id, travelerCount: matches.length, topIds };
  });

  const memberIds = results.flatMap((result) => result.topIds);
  const members = await readVisibleMembers(context, memberIds);
  return results.map(({ tripId, travelerCount, topIds }) => ({
    tripId,
    travelerCount,
    topTravelers: topIds.flatMap((id) => members.get(id) ?? []).map(toMemberSummary),
  }));
}
