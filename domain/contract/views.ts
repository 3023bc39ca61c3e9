import type { CityLabel } from '../cities/types';

/** Milliseconds since the Unix epoch. Callables cannot serialize a `Date`. */
export type EpochMs = number;

/** A page can be empty and still have a `nextCursor`, if every item in it was hidden. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface MemberSummary {
  id: string;
  displayName: string;
  photoKey: string | null;
  isVerified: boolean;
}

export interface MemberCard extends MemberSummary {
  age: number;
  homeCity: CityLabel;
}
