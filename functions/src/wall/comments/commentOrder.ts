import type { Timestamp } from 'firebase-admin/firestore';

import type { CommentDocument } from '../documents';

/** Sorts before every character of an id, so a thread's replies precede the next thread. */
const KEY_SEPARATOR = ',';

/**
 * A reply's `sortKey` is prefixed with that of its top-level comment. One range query therefore
 * pages through all threads in display order, however long each of them is.
 */
export function computeCommentOrder(
  commentId: string,
  createdAt: Timestamp,
  replyTo: CommentDocument | null,
): Pick<CommentDocument, 'parentId' | 'threadKey' | 'sortKey'> {
  const ownKey = [createdAt.toDate().toISOString(), commentId].join(KEY_SEPARATOR);
  if (!replyTo) return { parentId: null, threadKey: ownKey, sortKey: ownKey };
  return {
    parentId: replyTo.parentId ?? replyTo.id,
    threadKey: replyTo.threadKey,
    sortKey: [replyTo.threadKey, ownKey].join(KEY_SEPARATOR),
  };
}
