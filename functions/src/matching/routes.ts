import type { CityLabel } from '../../../domain/cities/types';
import { DEFAULT_DISCOVER_FILTERS } from '../../../domain/contract/discover';
import { rankMatches } from '../../../domain/matching/rankMatches';
import type { Stay } from '../../../domain/matching/types';
import { isPastTrip } from '../../../domain/trips';
import { requireCityLabel } from '../core/cityLabels';
import type { MemberContext } from '../core/context';
import { getCallerToday } from '../core/time';
import { buildSearch } from './buildSearch';
import { readCandidatesById } from './candidates';

/** Reads the caller's upcoming trips from the index: one read, where `trips` costs up to 20. */
export async function readCallerRoute(context: MemberContext): Promise<Stay[]> {
  const callerId = context.caller.id;
  const today = getCallerToday(context);
  const trips = (await readCandidatesById(context, [callerId])).get(callerId)?.trips ?? [];
  return trips.filter((trip) => !isPastTrip(trip, today));
}

/** Returns, by member id, the city of the earliest visible overlap with the caller's `stays`. */
export async function readSharedRouteCities(
  context: MemberContext,
  memberIds: string[],
  stays: Stay[],
): Promise<Map<string, CityLabel>> {
  const cities = new Map<string, CityLabel>();
  if (stays.length === 0) return cities;

  const candidates = await readCandidatesById(context, memberIds);
  const search = buildSearch(context, stays, DEFAULT_DISCOVER_FILTERS);
  for (const { memberId, overlaps } of rankMatches(search, [...candidates.values()])) {
    const [earliestOverlap] = overlaps;
    if (earliestOverlap) cities.set(memberId, requireCityLabel(earliestOverlap.trip.cityId));
  }
  return cities;
}
