import type { CityLabel } from '../cities/types';
import type { Day } from '../days';
import type { LanguageCode } from '../languages';
import type { Gender, Interest, TripType } from '../vocabulary';
import type { Timestamp } from './timestamp';

export type Role = 'member' | 'admin';
export type AccountStatus = 'pending' | 'approved' | 'rejected' | 'suspended' | 'deleted';
export type VerificationStatus = 'none' | 'pending' | 'verified' | 'rejected';

export interface Profile {
  displayName: string;
  birthDate: Day;
  gender: Gender;
  bio: string;
  languages: LanguageCode[];
  interests: Interest[];
  travelStyle: TripType[];
  homeCity: CityLabel;
  travelCities: CityLabel[];
  /** The member is happy to meet visitors in `homeCity`. */
  openToLocals: boolean;
  /** Media keys in display order; the first is the avatar. */
  photoKeys: string[];
}

/** `users/{uid}` */
export interface UserDocument {
  id: string;
  email: string;
  role: Role;
  status: AccountStatus;
  /** Null until the first submission. */
  profile: Profile | null;
  /** Derived from the name and the address, for the admins' search. */
  searchTerms: string[];
  verification: VerificationStatus;
  referralCode: string;
  referredBy: string | null;
  rejectReason: string | null;
  /** An IANA name. It defines the member's "today" and point periods. */
  timeZone: string;
  /** Incremented by `updateUser`. An admin decision names the revision that it was made on. */
  revision: number;
  createdAt: Timestamp;
  /** When the profile last entered the approval queue. */
  submittedAt: Timestamp | null;
  deletedAt: Timestamp | null;
}

/** A user who has submitted a profile. */
export type Member = UserDocument & { profile: Profile };
