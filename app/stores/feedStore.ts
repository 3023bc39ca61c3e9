import type { CityLabel } from '../../domain/cities/types';
import type { FeedFilter } from '../../domain/contract/wall';
import type { PostCategory } from '../../domain/vocabulary';
import { createMemberStore } from './createMemberStore';

export interface FeedSelection {
  category: PostCategory | null;
  city: CityLabel | 'mine' | null;
}

interface FeedState {
  selection: FeedSelection;
  /** A change reopens the feed at its top. */
  lastPublishedPostId: string | null;
  /** Kept outside the cards, which the list recycles. */
  expandedPostIds: string[];
}

export const useFeedStore = createMemberStore<FeedState>(
  'feed',
  { selection: { category: null, city: null }, lastPublishedPostId: null, expandedPostIds: [] },
  { partialize: () => ({}) },
);

export function updateFeedSelection(changes: Partial<FeedSelection>): void {
  useFeedStore.setState(({ selection }) => ({ selection: { ...selection, ...changes } }));
}

export function toFeedFilter({ category, city }: FeedSelection): FeedFilter {
  return { category, city: city === 'mine' ? city : (city?.id ?? null) };
}

export function expandPost(postId: string): void {
  useFeedStore.setState((state) => ({ expandedPostIds: [...state.expandedPostIds, postId] }));
}
