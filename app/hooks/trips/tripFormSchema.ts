import { z } from 'zod';

import type { CityLabel } from '../../../domain/cities/types';
import { tripFieldsSchema } from '../../../domain/contract/trips';
import type { Day } from '../../../domain/days';
import { encodeIssue } from '../../../domain/errors';
import { checkDayRange, idSchema } from '../../../domain/schemas/fields';
import { validateTripDates } from '../../../domain/trips';
import { getToday } from '../../utils/formatDates';

// A day is empty until the calendar sets it, and the calendar returns only valid days.
const requiredDaySchema = z.string().min(1, encodeIssue('required'));

const tripFormFieldsSchema = tripFieldsSchema.omit({ cityId: true }).extend({
  tripId: idSchema,
  city: z.custom<CityLabel | null>().refine((city) => city !== null, encodeIssue('unknownCity')),
  startDate: requiredDaySchema,
  endDate: requiredDaySchema,
});

export type TripFormValues = z.input<typeof tripFormFieldsSchema>;

/** `savedStartDate` is the stored start of the trip being edited, which may be in the past. */
export function createTripFormSchema(savedStartDate?: Day) {
  return tripFormFieldsSchema.superRefine(checkDayRange).superRefine((range, context) => {
    const refusal = validateTripDates(range, getToday(), savedStartDate);
    if (!refusal) return;
    const message = encodeIssue(refusal.reason, refusal.limit);
    context.addIssue({ code: 'custom', path: ['startDate'], message });
  });
}
