import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../../domain/contract';
import type { MemberContext, ServerContext } from '../../core/context';
import { readDocument } from '../../core/firestore';
import { addPointEntry } from '../../points/ledger';
import { getPosts, getRemovedPosts } from '../collections';
import type { Remover } from '../documents';
import { findReportablePost, requireOwnContent } from '../findContent';

export async function deletePost(
  context: MemberContext,
  { postId }: ParsedInput<'deletePost'>,
): Promise<void> {
  requireOwnContent(context, await findReportablePost(context, postId));
  await context.db.runTransaction((transaction) =>
    removePost(context, transaction, postId, 'author'),
  );
}

/**
 * Moves a live post to `removedPosts`, so that likes and comments in flight fail, and reverses its
 * points. It reads and then writes: call it after the transaction's other reads and before its
 * other writes.
 */
export async function removePost(
  server: ServerContext,
  transaction: Transaction,
  postId: string,
  removedBy: Remover,
): Promise<void> {
  const reference = getPosts(server.db).doc(postId);
  const post = await readDocument(reference, transaction);
  if (!post) return;

  transaction.delete(reference);
  transaction.create(getRemovedPosts(server.db).doc(postId), {
    removed: true,
    retained: { content: post, removedBy, removedAt: server.now },
  });

  const source = { userId: post.authorId, sourceId: postId, postId };
  addPointEntry(server, transaction, { ...source, reason: 'post', amount: -post.awardedPoints });
  addPointEntry(server, transaction, {
    ...source,
    reason: 'like_received',
    amount: -post.likePoints,
  });
}
