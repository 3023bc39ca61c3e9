import type { DocumentReference, SetOptions, Transaction } from 'firebase-admin/firestore';

import type { PostDocument } from '../../../../domain/model/wall';
import type { MemberContext, ServerContext } from '../../core/context';
import { getActivity, getActivitySignals } from '../collections';
import type { ActivityDocument, CommentActivityDocument, CommentTarget } from '../documents';

export type CommentRecipient = Pick<CommentActivityDocument, 'kind' | 'recipientId'>;

/** A `Transaction` or a `WriteBatch`. */
interface ActivityWriter {
  set(reference: DocumentReference, data: object, options: SetOptions): unknown;
}

export function addLikeActivity(
  server: ServerContext,
  writer: ActivityWriter,
  post: PostDocument,
): void {
  upsertActivity(server, writer, {
    id: `${post.id}_like`,
    kind: 'like',
    recipientId: post.authorId,
    postId: post.id,
    createdAt: server.now,
  });
}

export function addCommentActivity(
  server: ServerContext,
  writer: ActivityWriter,
  target: CommentTarget,
  recipients: CommentRecipient[],
): void {
  for (const { kind, recipientId } of recipients) {
    upsertActivity(server, writer, {
      id: buildCommentActivityId(target, kind),
      kind,
      recipientId,
      postId: target.postId,
      commentId: target.commentId,
      createdAt: server.now,
    });
  }
}

export function deleteCommentActivity(
  { db }: ServerContext,
  transaction: Transaction,
  target: CommentTarget,
): void {
  transaction.delete(getActivity(db).doc(buildCommentActivityId(target, 'comment')));
  transaction.delete(getActivity(db).doc(buildCommentActivityId(target, 'reply')));
}

/** The signal exists from sign-up, because a listener on a missing document can miss its creation. */
export function createActivitySignal(
  { db }: ServerContext,
  transaction: Transaction,
  userId: string,
): void {
  transaction.create(getActivitySignals(db).doc(userId), {});
}

export async function markActivityRead({ db, caller, now }: MemberContext): Promise<void> {
  await getActivitySignals(db).doc(caller.id).set({ readAt: now }, { merge: true });
}

/** Neither document is read first, so concurrent likes and comments do not abort each other. */
function upsertActivity(
  { db }: ServerContext,
  writer: ActivityWriter,
  activity: ActivityDocument,
): void {
  const signalReference = getActivitySignals(db).doc(activity.recipientId);
  writer.set(getActivity(db).doc(activity.id), activity, { merge: true });
  writer.set(signalReference, { latestAt: activity.createdAt }, { merge: true });
}

function buildCommentActivityId(
  { postId, commentId }: CommentTarget,
  kind: CommentRecipient['kind'],
): string {
  return `${postId}_${commentId}_${kind}`;
}
