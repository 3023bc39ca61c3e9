import { VISITOR_WINDOW_DAYS } from '../../../domain/contract/discover';
import type { TripView } from '../../../domain/contract/trips';
import { i18n } from '../../locales/i18n';
import { formatDayRange } from '../formatDates';
import { formatCityWithCountry } from '../trips/tripLabels';
import type { ActiveSearch } from './activeSearch';

/** Returns the texts of the search bar's two buttons. */
export function formatSearchFields({ kind, city, range }: ActiveSearch, upcomingTrips: TripView[]) {
  if (kind === 'route') {
    const cityNames = new Set(upcomingTrips.map((trip) => trip.city.name));
    return {
      cityText: [...cityNames].join(', '),
      datesText: i18n.t('discover.search.routeTrips', { count: upcomingTrips.length }),
    };
  }
  const datesText =
    kind === 'visitors'
      ? i18n.t('discover.search.visitorWindow', { dayCount: VISITOR_WINDOW_DAYS })
      : formatDayRange(range);
  return { cityText: formatCityWithCountry(city), datesText };
}
