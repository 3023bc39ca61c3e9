import type { EpochMs } from '../../domain/contract/views';
import { omitKey } from '../utils/omitKey';
import { createMemberStore } from './createMemberStore';

interface WallState {
  /** By post id, the member's latest choice while the cached posts may not reflect it. */
  optimisticLikes: Record<string, boolean>;
  savedPostIds: string[];
  /** The time of the latest activity, or null if it has been read. */
  unreadActivityAt: EpochMs | null;
}

export const useWallStore = createMemberStore<WallState>(
  'wall',
  { optimisticLikes: {}, savedPostIds: [], unreadActivityAt: null },
  { partialize: ({ savedPostIds, unreadActivityAt }) => ({ savedPostIds, unreadActivityAt }) },
);

export function getOptimisticLike(postId: string): boolean | undefined {
  return useWallStore.getState().optimisticLikes[postId];
}

export function setOptimisticLike(postId: string, isLiked: boolean): void {
  useWallStore.setState(({ optimisticLikes }) => ({
    optimisticLikes: { ...optimisticLikes, [postId]: isLiked },
  }));
}

export function clearOptimisticLike(postId: string): void {
  useWallStore.setState(({ optimisticLikes }) => ({
    optimisticLikes: omitKey(optimisticLikes, postId),
  }));
}
