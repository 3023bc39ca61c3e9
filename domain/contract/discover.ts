import { z } from 'zod';

import type { CityLabel } from '../cities/types';
import type { DayRange } from '../days';
import { LANGUAGE_CODES, type LanguageCode } from '../languages';
import { COUNT_LIMITS, MAX_AGE, MIN_AGE } from '../limits';
import type { Profile } from '../model/user';
import {
  checkDayRange,
  cityIdSchema,
  createSetSchema,
  daySchema,
  idSchema,
  pageRequestSchema,
} from '../schemas/fields';
import { GENDERS, INTERESTS, TRIP_TYPES, type Interest, type TripType } from '../vocabulary';
import { declareOutput, type Contract } from './operation';
import type { TripView } from './trips';
import type { MemberCard, Page } from './views';

const ageSchema = z.int().min(MIN_AGE).max(MAX_AGE);

const discoverFiltersSchema = z
  .object({
    interests: createSetSchema(z.enum(INTERESTS), INTERESTS.length),
    travelStyles: createSetSchema(z.enum(TRIP_TYPES), TRIP_TYPES.length),
    languages: createSetSchema(z.enum(LANGUAGE_CODES), COUNT_LIMITS.languages),
    genders: createSetSchema(z.enum(GENDERS), GENDERS.length),
    minAge: ageSchema,
    maxAge: ageSchema,
    verifiedOnly: z.boolean(),
    seekingCompanionsOnly: z.boolean(),
    includeLocals: z.boolean(),
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge);
export type DiscoverFilters = z.infer<typeof discoverFiltersSchema>;

export const DEFAULT_DISCOVER_FILTERS: DiscoverFilters = {
  interests: [],
  travelStyles: [],
  languages: [],
  genders: [],
  minAge: MIN_AGE,
  maxAge: MAX_AGE,
  verifiedOnly: false,
  seekingCompanionsOnly: false,
  includeLocals: false,
};

const discoverScopeSchema = z.discriminatedUnion('kind', [
  z
    .object({
      kind: z.literal('city'),
      cityId: cityIdSchema,
      startDate: daySchema,
      endDate: daySchema,
    })
    .superRefine(checkDayRange),
  z.object({ kind: z.literal('route') }),
  z.object({ kind: z.literal('visitors') }),
]);
export type DiscoverScope = z.infer<typeof discoverScopeSchema>;

/** The `visitors` scope searches the home city for this many days from today. */
export const VISITOR_WINDOW_DAYS = 30;
/** The `nearbyDatesCount` suggestion widens the range by this many days at each end. */
export const NEARBY_DATES_MARGIN_DAYS = 7;

/** Another member's trip, with the days that it shares with the viewer's range in that city. */
export interface TripOverlap {
  city: CityLabel;
  trip: DayRange & { type: TripType; seekingCompanions: boolean };
  viewerRange: DayRange;
  sharedRange: DayRange;
}

/** Where and for how long the viewer and another member are in the same city. */
export interface OverlapSummary {
  cities: CityLabel[];
  daysTogether: number;
}

export type MatchReason =
  | { kind: 'alsoOnRoute'; city: CityLabel }
  | { kind: 'interests'; interests: Interest[] }
  | { kind: 'seekingCompanions' }
  | { kind: 'language'; language: LanguageCode }
  | { kind: 'travelStyle'; travelStyle: TripType }
  | { kind: 'local' }
  | { kind: 'sameDays' };

export interface Match {
  member: MemberCard;
  /** Earliest first. Empty for a local. */
  overlaps: TripOverlap[];
  daysTogether: number;
  /** The searched city that the member lives in, if they match as a local. */
  localCity: CityLabel | null;
  reason: MatchReason;
}

/** How many people each change to an empty search would find. */
export interface SearchSuggestions {
  nearbyDatesCount: number;
  unfilteredCount: number;
  localCount: number;
}

export interface MatchPage extends Page<Match> {
  travelerCount: number;
  localCount: number;
  /** Null unless the search found nobody. */
  suggestions: SearchSuggestions | null;
}

export interface ProfileView
  extends MemberCard, Omit<Profile, 'birthDate' | 'displayName' | 'homeCity'> {
  /** The upcoming trips whose audience includes the viewer, earliest first. */
  trips: (TripView & { daysTogether: number })[];
}

export const discoverContract = {
  searchMatches: {
    input: pageRequestSchema.extend({ scope: discoverScopeSchema, filters: discoverFiltersSchema }),
    output: declareOutput<MatchPage>(),
  },
  getProfile: { input: z.object({ memberId: idSchema }), output: declareOutput<ProfileView>() },
} satisfies Contract;
