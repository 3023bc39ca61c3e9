import type { OverlapSummary } from '../../../domain/contract/discover';
import type { TripView } from '../../../domain/contract/trips';
import type { Day } from '../../../domain/days';
import { countDaysTogether, findOverlaps } from '../../../domain/matching/overlaps';
import type { TripDocument } from '../../../domain/model/trip';
import { requireCityLabel } from '../core/cityLabels';

export function toTripView(trip: TripDocument): TripView {
  const { id, cityId, startDate, endDate, type, seekingCompanions, audience, notes } = trip;
  const city = requireCityLabel(cityId);
  return { id, city, startDate, endDate, type, seekingCompanions, audience, notes };
}

/** Returns null if the trips share no day. `visibleTrips` must come from `readVisibleTrips`. */
export function summarizeOverlap(
  ownTrips: TripDocument[],
  visibleTrips: TripDocument[],
  today: Day,
): OverlapSummary | null {
  const overlaps = findOverlaps(ownTrips, visibleTrips, today);
  if (overlaps.length === 0) return null;

  const cityIds = new Set(overlaps.map(({ trip }) => trip.cityId));
  return { cities: [...cityIds].map(requireCityLabel), daysTogether: countDaysTogether(overlaps) };
}
