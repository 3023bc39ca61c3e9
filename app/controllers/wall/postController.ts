import type { Input } from '../../../domain/contract';
import type { PostView } from '../../../domain/contract/wall';
import { callOperation } from '../../services/apiService';
import { invalidateOperations } from '../../services/query/operationCache';
import { queryClient } from '../../services/query/queryClient';
import { enqueueAward } from '../../stores/awardStore';
import { finishUploads } from '../photos/uploadController';
import { showPublishedPost } from './feedController';
import { getPostQueryKey, removeListedPost, updateCachedPost } from './postCache';

export type PostContent = Pick<PostView, 'category' | 'text' | 'imageKeys' | 'city'>;
type PostSubmission = PostContent & { postId: string };

export function hasSameContent(first: PostContent, second: PostContent): boolean {
  return (
    first.category === second.category &&
    first.text.trim() === second.text.trim() &&
    first.city?.id === second.city?.id &&
    first.imageKeys.join() === second.imageKeys.join()
  );
}

export async function publishPost(submission: PostSubmission): Promise<void> {
  await finishUploads(submission.imageKeys);
  const input = toPostInput(submission);
  const { post: storedPost, awardedPoints } = await callOperation('createPost', input);
  // After a lost response the server returns the first attempt, which the draft may have outdated.
  const post = hasSameContent(storedPost, submission)
    ? storedPost
    : await callOperation('editPost', input);

  showPublishedPost(post);
  invalidateOperations('listMemberPosts', 'getPointTotals', 'listPointEntries');
  enqueueAward({ sourceId: post.id, reason: 'post', amount: awardedPoints });
}

export async function editPost(submission: PostSubmission): Promise<void> {
  await finishUploads(submission.imageKeys);
  const post = await callOperation('editPost', toPostInput(submission));
  updateCachedPost(post.id, () => post);
}

export async function deletePost(postId: string): Promise<void> {
  await callOperation('deletePost', { postId });
  removeListedPost(postId);
  invalidateOperations('listActivity', 'getPointTotals', 'listPointEntries');
  void queryClient.resetQueries({ queryKey: getPostQueryKey(postId) });
}

function toPostInput({
  postId,
  category,
  text,
  imageKeys,
  city,
}: PostSubmission): Input<'createPost'> {
  return { postId, category, text, imageKeys, cityId: city?.id ?? null };
}
