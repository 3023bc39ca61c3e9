import type { Transaction } from 'firebase-admin/firestore';

import type { Output, ParsedInput } from '../../../../domain/contract';
import { OperationError } from '../../../../domain/errors';
import { linkPaths } from '../../../../domain/links';
import type { MemberContext } from '../../core/context';
import { requireDailyQuota } from '../../core/dailyQuota';
import { readDocument } from '../../core/firestore';
import { requireVisibleMember } from '../../members/visibility';
import { computeAward } from '../../points/computeAward';
import { addPointEntry } from '../../points/ledger';
import { sendPush } from '../../push/sendPush';
import { addCommentActivity, type CommentRecipient } from '../activity/writeActivity';
import { getCommentReference, getRemovedCommentReference } from '../collections';
import type { CommentDocument } from '../documents';
import { requireOwnContent } from '../findContent';
import { refuseIfPostRemoved, requireVisiblePost, type VisiblePost } from '../posts/visiblePosts';
import { updateCommentCounters } from './commentCounters';
import { computeCommentOrder } from './commentOrder';
import { findCommentRecipients } from './commentRecipients';
import { toCommentView } from './commentViews';

type CommentInput = ParsedInput<'createComment'>;

export async function createComment(
  context: MemberContext,
  input: CommentInput,
): Promise<Output<'createComment'>> {
  const { db, caller } = context;
  const post = await requireVisiblePost(context, input.postId);
  const { comment, recipients } = await refuseIfPostRemoved(
    db.runTransaction((transaction) => insertComment(context, transaction, post, input)),
  );

  const path = linkPaths.post(post.id);
  await Promise.all(
    recipients.map((recipient) => sendPush(context, { ...recipient, senderId: caller.id, path })),
  );
  return { comment: toCommentView(comment, caller, post), awardedPoints: comment.awardedPoints };
}

/** A retry returns the stored comment and no recipients. */
async function insertComment(
  context: MemberContext,
  transaction: Transaction,
  post: VisiblePost,
  input: CommentInput,
): Promise<{ comment: CommentDocument; recipients: CommentRecipient[] }> {
  const { db, caller, now } = context;
  const reference = getCommentReference(db, input);
  const [existingComment, removedComment] = await Promise.all([
    readDocument(reference, transaction),
    readDocument(getRemovedCommentReference(db, input), transaction),
  ]);
  if (existingComment || removedComment) {
    return { comment: requireOwnContent(context, existingComment), recipients: [] };
  }

  const replyTo = await readReplyTarget(context, input);
  const recipients = await findCommentRecipients(context, post, replyTo);
  const quota = await requireDailyQuota(context, transaction, 'comments');
  const comment: CommentDocument = {
    ...computeCommentOrder(input.commentId, now, replyTo),
    id: input.commentId,
    postId: post.id,
    authorId: caller.id,
    text: input.text,
    awardedPoints: computeAward('comment', quota.usedCount),
    createdAt: now,
    editedAt: null,
  };

  quota.consume();
  transaction.create(reference, comment);
  updateCommentCounters(context, transaction, post.id, 1);
  addCommentActivity(context, transaction, input, recipients);
  addPointEntry(context, transaction, {
    userId: caller.id,
    reason: 'comment',
    amount: comment.awardedPoints,
    sourceId: comment.id,
    postId: post.id,
  });
  return { comment, recipients };
}

/** Takes no lock: a reply stays valid if its target is deleted concurrently. */
async function readReplyTarget(
  context: MemberContext,
  { postId, replyToId }: CommentInput,
): Promise<CommentDocument | null> {
  if (!replyToId) return null;
  const reference = getCommentReference(context.db, { postId, commentId: replyToId });
  const comment = await readDocument(reference);
  if (!comment) throw new OperationError('notAvailable');
  await requireVisibleMember(context, comment.authorId);
  return comment;
}
