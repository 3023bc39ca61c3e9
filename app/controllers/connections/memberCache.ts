import type { CommentView, PostView } from '../../../domain/contract/wall';
import {
  invalidateOperations,
  updateCachedItems,
  updateCachedOutput,
} from '../../services/query/operationCache';
import { queryClient } from '../../services/query/queryClient';
import { POST_LISTS } from '../wall/postCache';

const MEMBER_LISTS = ['searchMatches', 'listConnections'] as const;

/** Refetches the results that depend on whom the member may see. Chat has its own listener. */
export function invalidateMemberQueries(): void {
  invalidateOperations(
    ...POST_LISTS,
    ...MEMBER_LISTS,
    'listLikers',
    'listActivity',
    'listComments',
    'listTripMatches',
    'getPost',
    'getProfile',
  );
}

/** Hides a member at once. The refetch that follows corrects counts and fills the gaps. */
export function removeMemberFromCache(memberId: string): void {
  const isOther = (member: { id: string } | null) => member?.id !== memberId;

  for (const name of POST_LISTS) {
    updateCachedItems(name, (posts) => posts.filter((post) => isOther(post.author)));
  }
  for (const name of MEMBER_LISTS) {
    updateCachedItems(name, (items) => items.filter((item) => isOther(item.member)));
  }
  updateCachedItems('listLikers', (likers) => likers.filter(isOther));
  updateCachedItems('listActivity', (rows) => rows.filter((row) => isOther(row.actor)));
  updateCachedItems('listComments', (comments) => removeCommentsByAuthor(comments, memberId));
  updateCachedOutput('listTripMatches', {}, (trips) =>
    trips.map((trip) => ({ ...trip, topTravelers: trip.topTravelers.filter(isOther) })),
  );
  updateCachedOutput('getPost', {}, (post) =>
    isOther(post.latestLiker) ? post : { ...post, latestLiker: null },
  );

  void queryClient.resetQueries({ queryKey: ['getProfile', { memberId }] });
  for (const [queryKey, post] of queryClient.getQueriesData<PostView>({ queryKey: ['getPost'] })) {
    if (post?.author.id === memberId) void queryClient.resetQueries({ queryKey });
  }
  invalidateMemberQueries();
}

/** As on the server, a comment with replies by others becomes a placeholder. */
function removeCommentsByAuthor(comments: CommentView[], authorId: string): CommentView[] {
  const isByOther = (comment: CommentView) => comment.author?.id !== authorId;
  const repliedIds = new Set(comments.filter(isByOther).map((comment) => comment.parentId));
  return comments
    .filter((comment) => isByOther(comment) || repliedIds.has(comment.id))
    .map((comment) =>
      isByOther(comment) ? comment : { ...comment, author: null, authorLabel: null, text: '' },
    );
}
