import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../../domain/contract';
import type { PostDocument } from '../../../../domain/model/wall';
import { POINT_AMOUNTS } from '../../../../domain/points';
import type { MemberContext } from '../../core/context';
import { hasGrpcStatus, readDocument } from '../../core/firestore';
import { addPointEntry } from '../../points/ledger';
import { addLikeActivity } from '../activity/writeActivity';
import { getLikeHistory, getLikes, getPosts } from '../collections';
import { refuseIfPostRemoved, requireVisiblePost } from '../posts/visiblePosts';

/** Uses a batch with preconditions, because concurrent transactions on one post would abort. */
export async function setLiked(
  context: MemberContext,
  { postId, liked }: ParsedInput<'setLiked'>,
): Promise<void> {
  const post = await requireVisiblePost(context, postId);
  await (liked ? addLike(context, post) : removeLike(context, post));
}

async function addLike(context: MemberContext, post: PostDocument): Promise<void> {
  const { db, caller, now } = context;
  const historyReference = getLikeHistory(db, caller.id).doc(post.id);
  const hasLikedBefore = (await historyReference.get()).exists;
  const isOwnPost = post.authorId === caller.id;
  const awardedPoints = isOwnPost ? 0 : POINT_AMOUNTS.like_received;

  const batch = db.batch();
  const like = { postId: post.id, userId: caller.id, awardedPoints, createdAt: now };
  batch.create(getLikes(db, post.id).doc(caller.id), like);
  batch.set(historyReference, { postId: post.id, isLiked: true });
  incrementLikeTotals(context, batch, post, { likeCount: 1, points: awardedPoints });
  if (!isOwnPost && !hasLikedBefore) addLikeActivity(context, batch, post);

  try {
    await refuseIfPostRemoved(batch.commit());
  } catch (error) {
    // The like exists, which is the requested state.
    if (!hasGrpcStatus(error, 'ALREADY_EXISTS')) throw error;
  }
}

async function removeLike(context: MemberContext, post: PostDocument): Promise<void> {
  const { db, caller } = context;
  const likeReference = getLikes(db, post.id).doc(caller.id);
  const like = await readDocument(likeReference);
  if (!like) return;

  const batch = db.batch();
  batch.delete(likeReference, { exists: true });
  batch.set(getLikeHistory(db, caller.id).doc(post.id), { postId: post.id, isLiked: false });
  incrementLikeTotals(context, batch, post, { likeCount: -1, points: -like.awardedPoints });

  try {
    await batch.commit();
  } catch (error) {
    // A concurrent unlike, or the post's removal, has already reversed the points.
    if (!hasGrpcStatus(error, 'NOT_FOUND')) throw error;
  }
}

function incrementLikeTotals(
  context: MemberContext,
  batch: WriteBatch,
  post: PostDocument,
  delta: { likeCount: number; points: number },
): void {
  batch.update(getPosts(context.db).doc(post.id), {
    likeCount: FieldValue.increment(delta.likeCount),
    likePoints: FieldValue.increment(delta.points),
  });
  addPointEntry(context, batch, {
    userId: post.authorId,
    reason: 'like_received',
    amount: delta.points,
    sourceId: post.id,
    postId: post.id,
  });
}
