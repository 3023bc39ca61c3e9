import type { CityLabel } from '../../../domain/cities/types';
import { VISITOR_WINDOW_DAYS, type DiscoverScope } from '../../../domain/contract/discover';
import type { TripView } from '../../../domain/contract/trips';
import { addDays, type Day, type DayRange } from '../../../domain/days';

export interface CitySearch {
  city: CityLabel;
  range: DayRange;
}

export type SearchSelection =
  | { kind: 'trip'; tripId: string }
  | { kind: 'route' }
  | { kind: 'visitors' }
  | ({ kind: 'custom' } & CitySearch);

/** `city` and `range` are the initial values of a custom search. A route has its first trip's. */
export type ActiveSearch = SearchSelection & CitySearch;

interface Viewer {
  /** Earliest first. */
  upcomingTrips: TripView[];
  homeCity: CityLabel;
  today: Day;
}

/** If `selection` is null or its trip is gone, falls back to the next trip, then to visitors. */
export function resolveSearch(
  selection: SearchSelection | null,
  { upcomingTrips, homeCity, today }: Viewer,
): ActiveSearch {
  if (selection?.kind === 'custom') return selection;

  const [nextTrip] = upcomingTrips;
  if (!nextTrip || selection?.kind === 'visitors') {
    const range = { startDate: today, endDate: addDays(today, VISITOR_WINDOW_DAYS - 1) };
    return { kind: 'visitors', city: homeCity, range };
  }
  if (selection?.kind === 'route') return { kind: 'route', ...toCitySearch(nextTrip, today) };

  const trip = upcomingTrips.find(({ id }) => id === selection?.tripId) ?? nextTrip;
  return { kind: 'trip', tripId: trip.id, ...toCitySearch(trip, today) };
}

export function toDiscoverScope({ kind, city, range }: ActiveSearch): DiscoverScope {
  if (kind === 'route' || kind === 'visitors') return { kind };
  return { kind: 'city', cityId: city.id, ...range };
}

/** The range of a trip in progress starts at `today`. */
function toCitySearch({ city, startDate, endDate }: TripView, today: Day): CitySearch {
  return { city, range: { startDate: startDate < today ? today : startDate, endDate } };
}
