import { z } from 'zod';

import type { CityLabel } from '../cities/types';
import type { DayRange } from '../days';
import { TEXT_LIMITS } from '../limits';
import {
  checkDayRange,
  cityIdSchema,
  createTextSchema,
  daySchema,
  idSchema,
  pageRequestSchema,
} from '../schemas/fields';
import { TRIP_AUDIENCES, TRIP_TYPES, type TripAudience, type TripType } from '../vocabulary';
import { declareOutput, type Contract } from './operation';
import type { MemberSummary, Page } from './views';

export interface TripView extends DayRange {
  id: string;
  city: CityLabel;
  type: TripType;
  seekingCompanions: boolean;
  audience: TripAudience;
  notes: string;
}

export interface TripMatchSummary {
  tripId: string;
  travelerCount: number;
  /** The three best-ranked travelers. */
  topTravelers: MemberSummary[];
}

export const tripFieldsSchema = z.object({
  cityId: cityIdSchema,
  startDate: daySchema,
  endDate: daySchema,
  type: z.enum(TRIP_TYPES),
  seekingCompanions: z.boolean(),
  audience: z.enum(TRIP_AUDIENCES),
  notes: createTextSchema(TEXT_LIMITS.tripNotes),
});

export const tripsContract = {
  /** Creates the trip or replaces the caller's trip with this id. */
  saveTrip: {
    input: tripFieldsSchema.extend({ tripId: idSchema }).superRefine(checkDayRange),
    output: declareOutput<TripView>(),
  },
  deleteTrip: { input: z.object({ tripId: idSchema }), output: declareOutput() },
  /** Earliest first; includes trips under way. */
  listUpcomingTrips: { input: z.object({}), output: declareOutput<TripView[]>() },
  listPastTrips: {
    input: pageRequestSchema,
    output: declareOutput<Page<TripView> & { totalCount: number }>(),
  },
  listTripMatches: { input: z.object({}), output: declareOutput<TripMatchSummary[]>() },
} satisfies Contract;
