import type { CityLabel } from '../../../domain/cities/types';
import type { TripView } from '../../../domain/contract/trips';
import { countDays, toDayNumber, type Day, type DayRange } from '../../../domain/days';
import { i18n } from '../../locales/i18n';
import { formatDay, formatDayRange } from '../formatDates';

const MAX_COUNTDOWN_DAYS = 59;
const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;

/** "now", "tomorrow", "in 12 days" or "in 3 months". */
export function formatCountdown(startDate: Day, today: Day): string {
  const dayCount = toDayNumber(startDate) - toDayNumber(today);
  if (dayCount <= 0) return i18n.t('trips.countdown.now');
  if (dayCount <= MAX_COUNTDOWN_DAYS) return i18n.t('trips.countdown.days', { count: dayCount });
  return i18n.t('trips.countdown.months', { count: Math.round(dayCount / AVERAGE_DAYS_PER_MONTH) });
}

/** "18–25 Jun · 8 days". */
export function formatRangeWithDuration(range: DayRange): string {
  return i18n.t('trips.card.duration', { dates: formatDayRange(range), count: countDays(range) });
}

export function formatCityWithCountry({ name, country }: CityLabel): string {
  return i18n.t('trips.cityWithCountry', { name, country });
}

/** The city's name, with the start date if another of `trips` has the same name. */
export function formatUniqueTripLabel({ city, startDate }: TripView, trips: TripView[]): string {
  const sameNameCount = trips.filter((trip) => trip.city.name === city.name).length;
  if (sameNameCount === 1) return city.name;
  return i18n.t('discover.search.tripWithDate', { city: city.name, date: formatDay(startDate) });
}
