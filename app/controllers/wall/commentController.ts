import type { Input } from '../../../domain/contract';
import { callOperation } from '../../services/apiService';
import { enqueueRefetch } from '../../services/query/inFlightFetches';
import { invalidateOperations, updateCachedItems } from '../../services/query/operationCache';
import { enqueueAward } from '../../stores/awardStore';
import { getCommentsQueryKey, insertCachedComment } from './commentCache';
import { getPostQueryKey } from './postCache';

export async function publishComment(input: Input<'createComment'>): Promise<void> {
  const { postId, commentId, text } = input;
  const { comment, awardedPoints } = await callOperation('createComment', input);
  // After a lost response the server returns the first attempt, which the draft may have outdated.
  const isOutdated = comment.text !== text.trim();
  if (isOutdated) await callOperation('editComment', { postId, commentId, text });

  insertCachedComment(postId, isOutdated ? { ...comment, text, isEdited: true } : comment);
  enqueueAward({ sourceId: commentId, reason: 'comment', amount: awardedPoints });
  invalidateOperations('getPointTotals', 'listPointEntries');
  void refetchPostAndComments(postId);
}

export async function editComment(input: Input<'editComment'>): Promise<void> {
  await callOperation('editComment', input);
  updateCachedItems('listComments', (comments) =>
    comments.map((comment) =>
      comment.id === input.commentId ? { ...comment, text: input.text, isEdited: true } : comment,
    ),
  );
}

export async function deleteComment({ postId, commentId }: Input<'deleteComment'>): Promise<void> {
  await callOperation('deleteComment', { postId, commentId });
  invalidateOperations('getPointTotals', 'listPointEntries');
  // The server decides whether a placeholder remains, so the cache is refetched and not edited.
  await refetchPostAndComments(postId);
}

async function refetchPostAndComments(postId: string): Promise<void> {
  await Promise.all([getPostQueryKey(postId), getCommentsQueryKey(postId)].map(enqueueRefetch));
}
