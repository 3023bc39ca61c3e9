/** Maximum text lengths in UTF-16 code units, as counted by the UI, the schemas and the rules. */
export const TEXT_LIMITS = {
  displayName: 50,
  bio: 500,
  tripNotes: 1000,
  post: 2000,
  comment: 1000,
  message: 2000,
  requestNote: 300,
  reportNote: 1000,
  adminNote: 1000,
  feedback: 2000,
} as const;

export const COUNT_LIMITS = {
  interests: 12,
  languages: 10,
  travelCities: 20,
  profilePhotos: 6,
  postPhotos: 4,
  upcomingTrips: 20,
} as const;

/** Maximum number of writes per member and calendar day in the member's time zone. */
export const DAILY_QUOTAS = {
  requests: 50,
  posts: 100,
  comments: 500,
  reports: 50,
  feedback: 20,
} as const;
export type DailyQuotaKind = keyof typeof DAILY_QUOTAS;

export const MIN_AGE = 18;
export const MAX_AGE = 120;
export const MAX_RANGE_DAYS = 366;
export const MAX_TRIP_LEAD_YEARS = 3;
export const DECLINE_COOLDOWN_DAYS = 30;
/** Days until ID images and the content of deleted posts and comments are purged. */
export const RETENTION_DAYS = 30;
/** The most days for which an open report delays the erasure of a deleted account. */
export const REPORT_HOLD_DAYS = 7;

export const PHOTO_MAX_PIXELS = 1600;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;

export const PAGE_SIZE = 20;
