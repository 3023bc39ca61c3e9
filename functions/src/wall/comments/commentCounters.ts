import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../../core/context';
import { getPosts } from '../collections';

/** Call it with every comment write. The commit fails with NOT_FOUND if the post is not live. */
export function updateCommentCounters(
  { db }: ServerContext,
  transaction: Transaction,
  postId: string,
  countDelta: -1 | 0 | 1,
): void {
  transaction.update(getPosts(db).doc(postId), {
    commentCount: FieldValue.increment(countDelta),
    commentRevision: FieldValue.increment(1),
  });
}
