import type { Match, TripOverlap } from '../../../domain/contract/discover';
import { selectMatchReason } from '../../../domain/matching/reasons';
import type { Overlap, RankedMatch, Stay } from '../../../domain/matching/types';
import { requireCityLabel } from '../core/cityLabels';
import type { MemberContext } from '../core/context';
import { getCallerToday } from '../core/time';
import { toMemberCard } from '../members/memberViews';
import { readVisibleMembers } from '../members/visibility';
import { readSharedRouteCities } from './routes';

/**
 * Joins `matches` with their live user documents and drops members who are no longer visible.
 * `staysElsewhere` are the caller's trips outside the search, for the `alsoOnRoute` reason.
 */
export async function readMatchCards(
  context: MemberContext,
  matches: RankedMatch[],
  staysElsewhere: Stay[],
): Promise<Match[]> {
  const memberIds = matches.map((match) => match.memberId);
  const [members, routeCities] = await Promise.all([
    readVisibleMembers(context, memberIds),
    readSharedRouteCities(context, memberIds, staysElsewhere),
  ]);

  const today = getCallerToday(context);
  return matches.flatMap((match) => {
    const member = members.get(match.memberId);
    if (!member) return [];
    return {
      member: toMemberCard(member, today),
      overlaps: match.overlaps.map(toTripOverlap),
      daysTogether: match.daysTogether,
      localCity: match.localCityId ? requireCityLabel(match.localCityId) : null,
      reason: selectMatchReason(match, routeCities.get(member.id) ?? null),
    };
  });
}

function toTripOverlap({ trip, viewerRange, sharedRange }: Overlap): TripOverlap {
  const { cityId, startDate, endDate, type, seekingCompanions } = trip;
  return {
    city: requireCityLabel(cityId),
    trip: { startDate, endDate, type, seekingCompanions },
    viewerRange,
    sharedRange,
  };
}
