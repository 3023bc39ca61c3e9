import type { Day, DayRange } from './days';
import type { ErrorDetails } from './errors';
import { MAX_TRIP_LEAD_YEARS } from './limits';
import { TRIP_AUDIENCES, type Gender, type TripAudience } from './vocabulary';

export function isPastTrip({ endDate }: DayRange, today: Day): boolean {
  return endDate < today;
}

/**
 * Checks the date rules that depend on the member's `today`; `checkDayRange` checks the others.
 * A `startDate` equal to `savedStartDate` is not checked again, so a trip under way can be edited.
 */
export function validateTripDates(
  { startDate }: DayRange,
  today: Day,
  savedStartDate?: Day,
): ErrorDetails | null {
  if (startDate === savedStartDate) return null;
  if (startDate < today) return { reason: 'startInPast', field: 'startDate' };

  const latestStartDate = `${Number(today.slice(0, 4)) + MAX_TRIP_LEAD_YEARS}${today.slice(4)}`;
  if (startDate > latestStartDate) {
    return { reason: 'startTooFarAhead', field: 'startDate', limit: MAX_TRIP_LEAD_YEARS };
  }
  return null;
}

export function listAvailableAudiences(authorGender: Gender): TripAudience[] {
  return TRIP_AUDIENCES.filter(
    (audience) => audience !== 'verifiedSameGender' || authorGender !== 'undisclosed',
  );
}
