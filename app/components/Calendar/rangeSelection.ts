import { z } from 'zod';

import type { Day, DayRange } from '../../../domain/days';
import { checkDayRange, daySchema } from '../../../domain/schemas/fields';
import { describeFieldError } from '../../services/errorMessages';

export const RANGE_ENDPOINTS = ['startDate', 'endDate'] as const;

const dayRangeSchema = z
  .object({ startDate: daySchema, endDate: daySchema })
  .superRefine(checkDayRange);

/** A `startDate` after the end clears the end. An `endDate` is kept as given, even if invalid. */
export function applyEndpoint(range: DayRange, endpoint: keyof DayRange, day: Day): DayRange {
  if (endpoint === 'endDate') return { startDate: range.startDate, endDate: day };
  return { startDate: day, endDate: range.endDate < day ? '' : range.endDate };
}

function isRangeComplete({ startDate, endDate }: DayRange): boolean {
  return startDate !== '' && endDate !== '';
}

export function isRangeValid(range: DayRange): boolean {
  return dayRangeSchema.safeParse(range).success;
}

/** Returns undefined if `range` is valid or incomplete. */
export function describeRangeError(range: DayRange): string | undefined {
  if (!isRangeComplete(range)) return undefined;
  return describeFieldError(dayRangeSchema.safeParse(range).error?.issues[0]);
}
