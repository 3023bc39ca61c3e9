import type { Output, ParsedInput } from '../../../../domain/contract';
import type { MemberContext } from '../../core/context';
import { findLatestLike } from '../likes/readLikes';
import { readPostView } from './postViews';
import { requireVisiblePost } from './visiblePosts';

export async function getPost(
  context: MemberContext,
  { postId }: ParsedInput<'getPost'>,
): Promise<Output<'getPost'>> {
  const [post, latestLike] = await Promise.all([
    requireVisiblePost(context, postId),
    findLatestLike(context, postId),
  ]);
  return { ...(await readPostView(context, post)), latestLiker: latestLike?.liker ?? null };
}
