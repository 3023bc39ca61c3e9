import type { PostView } from '../../../../domain/contract/wall';
import type { PostDocument } from '../../../../domain/model/wall';
import type { MemberContext } from '../../core/context';
import { readDocumentsById } from '../../core/firestore';
import { toMemberSummary } from '../../members/memberViews';
import { getPosts } from '../collections';
import { readLikedPostIds } from '../likes/readLikes';
import { joinVisibleAuthors, type VisiblePost } from './visiblePosts';

/** Joins authors and the caller's likes in one round trip, and drops hidden posts. */
export async function readPostViews(
  context: MemberContext,
  posts: PostDocument[],
): Promise<PostView[]> {
  const postIds = posts.map((post) => post.id);
  const [visiblePosts, likedPostIds] = await Promise.all([
    joinVisibleAuthors(context, posts),
    readLikedPostIds(context, postIds),
  ]);
  return visiblePosts.map((post) => toPostView(post, likedPostIds.has(post.id)));
}

/** Keeps the order of `postIds` and drops removed and hidden posts. */
export async function readPostViewsById(
  context: MemberContext,
  postIds: string[],
): Promise<PostView[]> {
  const postsById = await readDocumentsById(getPosts(context.db), postIds);
  const posts = postIds.flatMap((postId) => postsById.get(postId) ?? []);
  return readPostViews(context, posts);
}

export async function readPostView(context: MemberContext, post: VisiblePost): Promise<PostView> {
  const likedPostIds = await readLikedPostIds(context, [post.id]);
  return toPostView(post, likedPostIds.has(post.id));
}

function toPostView(post: VisiblePost, isLiked: boolean): PostView {
  return {
    id: post.id,
    author: toMemberSummary(post.author),
    category: post.category,
    text: post.text,
    imageKeys: post.imageKeys,
    city: post.city,
    likeCount: post.likeCount,
    commentCount: post.commentCount,
    isLiked,
    isEdited: post.editedAt !== null,
    createdAt: post.createdAt.toMillis(),
  };
}
