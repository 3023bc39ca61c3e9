import type { Timestamp } from './timestamp';

export type PointReason = 'post' | 'comment' | 'like_received' | 'referral';

/** `pointEntries/{entryId}`. A reversal is a second entry with the negated `amount`. */
export interface PointEntryDocument {
  id: string;
  userId: string;
  reason: PointReason;
  amount: number;
  /** The id of the post, the comment or the referred member. */
  sourceId: string;
  /** The post that the source belongs to; null for a referral. */
  postId: string | null;
  createdAt: Timestamp;
}
