import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../../domain/contract';
import type { MemberContext, ServerContext } from '../../core/context';
import { readDocument } from '../../core/firestore';
import { addPointEntry } from '../../points/ledger';
import { deleteCommentActivity } from '../activity/writeActivity';
import { getCommentReference, getPosts, getRemovedCommentReference } from '../collections';
import type { CommentTarget, Remover } from '../documents';
import { findReportableComment, requireOwnContent } from '../findContent';
import { updateCommentCounters } from './commentCounters';

/** Members can delete their own comments even if the post is now removed or hidden from them. */
export async function deleteComment(
  context: MemberContext,
  target: ParsedInput<'deleteComment'>,
): Promise<void> {
  requireOwnContent(context, await findReportableComment(context, target));
  await context.db.runTransaction((transaction) =>
    removeComment(context, transaction, target, 'author'),
  );
}

/**
 * Moves a live comment to `removedComments` and reverses its points; its replies stay. It reads and
 * then writes: call it after the transaction's other reads and before its other writes.
 */
export async function removeComment(
  server: ServerContext,
  transaction: Transaction,
  target: CommentTarget,
  removedBy: Remover,
): Promise<void> {
  const { db, now } = server;
  const reference = getCommentReference(db, target);
  const [comment, post] = await Promise.all([
    readDocument(reference, transaction),
    readDocument(getPosts(db).doc(target.postId), transaction),
  ]);
  if (!comment) return;

  transaction.delete(reference);
  transaction.create(getRemovedCommentReference(db, target), {
    removed: true,
    retained: { content: comment, removedBy, removedAt: now },
  });
  if (post) updateCommentCounters(server, transaction, post.id, -1);
  deleteCommentActivity(server, transaction, target);
  addPointEntry(server, transaction, {
    userId: comment.authorId,
    reason: 'comment',
    amount: -comment.awardedPoints,
    sourceId: comment.id,
    postId: comment.postId,
  });
}
