import type { TripOverlap } from '../../../domain/contract/discover';
import { addDays, countDays, type Day, type DayRange } from '../../../domain/days';

interface DaySegment {
  startDate: Day;
  dayCount: number;
  isShared: boolean;
}

/** More one-day segments than this are too narrow to distinguish on a 320-point screen. */
const MAX_DAILY_SEGMENTS = 21;

/**
 * Splits the searched days into shared and unshared segments: one per day for a short search, and
 * one per run of days for a longer one.
 */
export function buildDaySegments(
  overlaps: Pick<TripOverlap, 'viewerRange' | 'sharedRange'>[],
): DaySegment[] {
  const searchedDays = new Set(overlaps.flatMap(({ viewerRange }) => listDays(viewerRange)));
  const sharedDays = new Set(overlaps.flatMap(({ sharedRange }) => listDays(sharedRange)));
  const shouldMergeRuns = searchedDays.size > MAX_DAILY_SEGMENTS;

  const segments: DaySegment[] = [];
  for (const day of [...searchedDays].sort()) {
    const isShared = sharedDays.has(day);
    const lastSegment = segments.at(-1);
    if (shouldMergeRuns && lastSegment?.isShared === isShared) lastSegment.dayCount += 1;
    else segments.push({ startDate: day, dayCount: 1, isShared });
  }
  return segments;
}

function listDays(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}
