import type { DayRange } from '../days';
import type { TripAudience, TripType } from '../vocabulary';
import type { Timestamp } from './timestamp';

/** `trips/{tripId}` */
export interface TripDocument extends DayRange {
  id: string;
  userId: string;
  cityId: string;
  type: TripType;
  seekingCompanions: boolean;
  audience: TripAudience;
  notes: string;
  createdAt: Timestamp;
}
