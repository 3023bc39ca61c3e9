import { notifyManager } from '@tanstack/react-query';

import type { PostView } from '../../../domain/contract/wall';
import { hasErrorReason } from '../../../domain/errors';
import { callOperation } from '../../services/apiService';
import { showFailure } from '../../services/errorMessages';
import { enqueueRefetch } from '../../services/query/inFlightFetches';
import { invalidateOperations } from '../../services/query/operationCache';
import { clearOptimisticLike, getOptimisticLike, setOptimisticLike } from '../../stores/wallStore';
import {
  getPostQueryKey,
  removeListedPost,
  updateCachedPost,
  waitForPostFetches,
} from './postCache';

type LikeState = Pick<PostView, 'isLiked' | 'likeCount'>;

/** Idempotent, so the result is correct whether or not `post` already includes the change. */
export function applyLike(post: LikeState, isLiked: boolean): LikeState {
  return { isLiked, likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked) };
}

/** Shows `isLiked` at once on every screen, then stores it or rolls it back with a toast. */
export async function setPostLiked(postId: string, isLiked: boolean): Promise<void> {
  const isSending = getOptimisticLike(postId) !== undefined;
  setOptimisticLike(postId, isLiked);
  if (isSending) return;

  try {
    await sendLike(postId, isLiked);
    invalidateOperations('listLikers');
  } catch (error) {
    const latestChoice = getOptimisticLike(postId);
    // The choice is gone if the session ended during the call.
    if (latestChoice === undefined) return;
    clearOptimisticLike(postId);
    showFailure(error, () => void setPostLiked(postId, latestChoice));
    if (hasErrorReason(error, 'notAvailable')) removeListedPost(postId);
    await enqueueRefetch(getPostQueryKey(postId));
  }
}

/** Makes one call at a time per post, so rapid taps cannot reach the server out of order. */
async function sendLike(postId: string, isLiked: boolean): Promise<void> {
  await callOperation('setLiked', { postId, liked: isLiked });
  // A fetch that started before the write can still deliver the previous state.
  await waitForPostFetches();

  const latestChoice = getOptimisticLike(postId);
  if (latestChoice === undefined) return;
  updateCachedPost(postId, (post) => applyLike(post, isLiked));
  await waitForCacheNotification();

  if (getOptimisticLike(postId) === !isLiked) await sendLike(postId, !isLiked);
  else clearOptimisticLike(postId);
}

/** The query cache notifies React asynchronously. Until then, cards hold the previous post. */
function waitForCacheNotification(): Promise<void> {
  return new Promise((resolve) => notifyManager.schedule(resolve));
}
