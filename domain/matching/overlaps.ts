import { countDays, intersectRanges, toDayNumber, type Day, type DayRange } from '../days';
import type { MatchTrip, Overlap, Stay } from './types';

export function compareRanges(first: DayRange, second: DayRange): number {
  return (
    toDayNumber(first.startDate) - toDayNumber(second.startDate) ||
    toDayNumber(first.endDate) - toDayNumber(second.endDate)
  );
}

/**
 * Returns where `trips` intersect the viewer's `stays`, earliest first. Days before `today` are
 * left out, which also hides past trips.
 */
export function findOverlaps(stays: Stay[], trips: MatchTrip[], today: Day): Overlap[] {
  const overlaps: Overlap[] = [];
  for (const trip of trips) {
    for (const viewerRange of listRemainingRanges(stays, trip.cityId, today)) {
      const sharedRange = intersectRanges(viewerRange, trip);
      if (sharedRange) overlaps.push({ trip, viewerRange, sharedRange });
    }
  }
  return overlaps.sort((first, second) => compareRanges(first.sharedRange, second.sharedRange));
}

/** Counts each calendar day once, however many of `overlaps` contain it. */
export function countDaysTogether(overlaps: Overlap[]): number {
  const disjointRanges = mergeRanges(overlaps.map((overlap) => overlap.sharedRange));
  return disjointRanges.reduce((dayCount, range) => dayCount + countDays(range), 0);
}

function listRemainingRanges(stays: Stay[], cityId: string, today: Day): DayRange[] {
  const remainingRanges = stays
    .filter((stay) => stay.cityId === cityId)
    .map((stay) => intersectRanges(stay, { startDate: today, endDate: stay.endDate }))
    .filter((range) => range !== null);
  return mergeRanges(remainingRanges);
}

/** Returns the union of `ranges` as sorted, disjoint ranges. */
function mergeRanges(ranges: DayRange[]): DayRange[] {
  const mergedRanges: DayRange[] = [];
  for (const { startDate, endDate } of [...ranges].sort(compareRanges)) {
    const previous = mergedRanges.at(-1);
    if (!previous || previous.endDate < startDate) mergedRanges.push({ startDate, endDate });
    else if (previous.endDate < endDate) previous.endDate = endDate;
  }
  return mergedRanges;
}
