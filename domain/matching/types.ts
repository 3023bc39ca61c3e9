import type { DiscoverFilters } from '../contract/discover';
import type { Day, DayRange } from '../days';
import type { LanguageCode } from '../languages';
import type { Gender, Interest, TripAudience, TripType } from '../vocabulary';

/** The fields of a member that filters and ranking use. */
export interface Traits {
  birthDate: Day;
  gender: Gender;
  isVerified: boolean;
  interests: Interest[];
  languages: LanguageCode[];
  travelStyle: TripType[];
}

export type SharedTraits = Pick<Traits, 'interests' | 'languages' | 'travelStyle'>;

/** A range of days in one city. */
export interface Stay extends DayRange {
  cityId: string;
}

export interface MatchTrip extends Stay {
  type: TripType;
  seekingCompanions: boolean;
  audience: TripAudience;
}

export interface Candidate {
  id: string;
  traits: Traits;
  /** The home city, if the member is open to meeting visitors there. */
  localCityId: string | null;
  trips: MatchTrip[];
}

export interface Search {
  viewer: Traits;
  /** The viewer's own id, and the ids of members blocked in either direction. */
  excludedIds: ReadonlySet<string>;
  /** In the viewer's time zone. */
  today: Day;
  stays: Stay[];
  filters: DiscoverFilters;
}

export interface Overlap {
  trip: MatchTrip;
  viewerRange: DayRange;
  sharedRange: DayRange;
}

export interface RankPosition {
  score: number;
  memberId: string;
}

export interface RankedMatch extends RankPosition {
  /** Earliest first. Empty for a local. */
  overlaps: Overlap[];
  daysTogether: number;
  /** Null for a traveler. */
  localCityId: string | null;
  seekingCompanions: boolean;
  sharedTraits: SharedTraits;
}
