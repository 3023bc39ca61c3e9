import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Page } from '../../../domain/contract/views';
import type { CommentView } from '../../../domain/contract/wall';
import { queryClient } from '../../services/query/queryClient';

type CachedComments = InfiniteData<Page<CommentView>>;

export function getCommentsQueryKey(postId: string): QueryKey {
  return ['listComments', { postId }];
}

/** Excludes placeholders, as the post's `commentCount` does. */
export function countCachedComments(postId: string): number {
  const pages = queryClient.getQueryData<CachedComments>(getCommentsQueryKey(postId))?.pages ?? [];
  return pages.flatMap((page) => page.items).filter((comment) => comment.author).length;
}

/** Does nothing while pages remain unloaded, because `comment` may belong to one of them. */
export function insertCachedComment(postId: string, comment: CommentView): void {
  const queryKey = getCommentsQueryKey(postId);
  const cached = queryClient.getQueryData<CachedComments>(queryKey);
  const lastPage = cached?.pages.at(-1);
  if (!cached || lastPage?.nextCursor !== null) return;

  const comments = cached.pages.flatMap((page) => page.items);
  if (comments.some(({ id }) => id === comment.id)) return;

  const lastInThread = comments.findLast(
    ({ id, parentId }) => (parentId ?? id) === comment.parentId,
  );
  const pages = lastInThread
    ? cached.pages.map((page) => ({
        ...page,
        items: page.items.flatMap((item) => (item === lastInThread ? [item, comment] : [item])),
      }))
    : [...cached.pages.slice(0, -1), { ...lastPage, items: [...lastPage.items, comment] }];
  queryClient.setQueryData<CachedComments>(queryKey, { ...cached, pages });
}
