import type { CityLabel } from '../cities/types';
import type { PostCategory } from '../vocabulary';
import type { Timestamp } from './timestamp';

/** `posts/{postId}` */
export interface PostDocument {
  id: string;
  authorId: string;
  category: PostCategory;
  text: string;
  imageKeys: string[];
  city: CityLabel | null;
  likeCount: number;
  commentCount: number;
  /** Incremented by every comment write, edits included, so that listeners refetch. */
  commentRevision: number;
  /** The points awarded for publishing: 0 past the daily cap. */
  awardedPoints: number;
  /** Differs from `likeCount` because the author's own like earns nothing. */
  likePoints: number;
  createdAt: Timestamp;
  editedAt: Timestamp | null;
}

/** `users/{uid}/savedPosts/{postId}`, written by its owner. */
export interface SavedPostDocument {
  savedAt: Timestamp;
}

/** `activitySignals/{uid}`. Activity is unread while `latestAt` is later than `readAt`. */
export interface ActivitySignalDocument {
  latestAt?: Timestamp;
  readAt?: Timestamp;
}
