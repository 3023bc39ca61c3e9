import { OperationError } from '../../../../domain/errors';
import type { Member } from '../../../../domain/model/user';
import type { PostDocument } from '../../../../domain/model/wall';
import type { MemberContext } from '../../core/context';
import { hasGrpcStatus, readDocumentsById } from '../../core/firestore';
import { readVisibleMembers } from '../../members/visibility';
import { getPosts } from '../collections';

export type VisiblePost = PostDocument & { author: Member };

/** Keeps the order of `posts` and drops those whose author the caller may not see. */
export async function joinVisibleAuthors(
  context: MemberContext,
  posts: PostDocument[],
): Promise<VisiblePost[]> {
  const authorIds = posts.map((post) => post.authorId);
  const authors = await readVisibleMembers(context, authorIds);
  return posts.flatMap((post) => {
    const author = authors.get(post.authorId);
    return author ? { ...post, author } : [];
  });
}

/** Returns, by id, those of `postIds` that are live and that the caller may see. */
export async function readVisiblePosts(
  context: MemberContext,
  postIds: string[],
): Promise<Map<string, VisiblePost>> {
  const posts = await readDocumentsById(getPosts(context.db), postIds);
  const visiblePosts = await joinVisibleAuthors(context, [...posts.values()]);
  return new Map(visiblePosts.map((post) => [post.id, post]));
}

/** Throws `notAvailable`, which is the same for hidden, removed and missing posts. */
export async function requireVisiblePost(
  context: MemberContext,
  postId: string,
): Promise<VisiblePost> {
  const post = (await readVisiblePosts(context, [postId])).get(postId);
  if (!post) throw new OperationError('notAvailable');
  return post;
}

/**
 * Likes and comments increment a post without locking it for a read, because that lock makes
 * concurrent writers abort. Such a `commit` fails with NOT_FOUND if the post was just removed.
 */
export async function refuseIfPostRemoved<Result>(commit: Promise<Result>): Promise<Result> {
  try {
    return await commit;
  } catch (error) {
    throw hasGrpcStatus(error, 'NOT_FOUND') ? new OperationError('notAvailable') : error;
  }
}
