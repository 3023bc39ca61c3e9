import type { PostView } from '../../../domain/contract/wall';
import { applyLike } from '../../controllers/wall/likeController';
import { useWallStore } from '../../stores/wallStore';

/** The post's like state with the member's optimistic choice applied. */
export function useLikeState(post: PostView) {
  const optimisticLike = useWallStore((state) => state.optimisticLikes[post.id]);
  return applyLike(post, optimisticLike ?? post.isLiked);
}
