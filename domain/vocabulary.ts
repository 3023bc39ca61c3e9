/** Append only: the match index stores array indexes. */
export const GENDERS = ['female', 'male', 'nonbinary', 'undisclosed'] as const;
export type Gender = (typeof GENDERS)[number];

/** Also the travel styles of a profile. Append only: the match index stores array indexes. */
export const TRIP_TYPES = ['solo', 'group', 'backpacking', 'family', 'work'] as const;
export type TripType = (typeof TRIP_TYPES)[number];

/** Append only: the match index stores array indexes. */
export const TRIP_AUDIENCES = ['everyone', 'verified', 'verifiedSameGender'] as const;
export type TripAudience = (typeof TRIP_AUDIENCES)[number];

/** Append only: the match index stores array indexes. */
export const INTERESTS = [
  'hiking',
  'streetFood',
  'museums',
  'photography',
  'coffee',
  'beaches',
  'liveMusic',
  'architecture',
  'markets',
  'history',
  'cycling',
  'surfing',
  'nightlife',
  'cooking',
  'yoga',
  'wildlife',
  'roadTrips',
  'diving',
  'climbing',
  'running',
  'festivals',
  'languageExchange',
  'coworking',
  'boardGames',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const POST_CATEGORIES = ['question', 'tip', 'photo', 'experience'] as const;
export type PostCategory = (typeof POST_CATEGORIES)[number];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'fake',
  'dating_solicitation',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const FEEDBACK_KINDS = ['bug', 'idea', 'support'] as const;
export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];
