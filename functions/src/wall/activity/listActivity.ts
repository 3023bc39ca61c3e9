import type { Output, ParsedInput } from '../../../../domain/contract';
import type { ActivityView, PostView } from '../../../../domain/contract/wall';
import type { MemberContext } from '../../core/context';
import { createExcerpt } from '../../core/excerpts';
import { readDocument } from '../../core/firestore';
import { readPage } from '../../core/paging';
import { toMemberSummary } from '../../members/memberViews';
import { readVisibleMembers } from '../../members/visibility';
import { getActivity, getActivitySignals, getCommentReference } from '../collections';
import type { ActivityDocument, CommentActivityDocument, LikeActivityDocument } from '../documents';
import { findLatestLike } from '../likes/readLikes';
import { readPostViewsById } from '../posts/postViews';

type ActivityDetails = Pick<ActivityView, 'actor' | 'otherActorCount' | 'excerpt' | 'createdAt'>;

export function listActivity(
  context: MemberContext,
  { cursor }: ParsedInput<'listActivity'>,
): Promise<Output<'listActivity'>> {
  return readPage({
    query: getActivity(context.db).where('recipientId', '==', context.caller.id),
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (activities) => readActivityViews(context, activities),
  });
}

/** Drops a row whose post, comment, likes or actor no longer exist or are hidden from the caller. */
async function readActivityViews(
  context: MemberContext,
  activities: ActivityDocument[],
): Promise<ActivityView[]> {
  const postIds = [...new Set(activities.map((activity) => activity.postId))];
  const [posts, signal] = await Promise.all([
    readPostViewsById(context, postIds),
    readDocument(getActivitySignals(context.db).doc(context.caller.id)),
  ]);
  const readAt = signal?.readAt?.toMillis() ?? 0;

  const views = await Promise.all(
    activities.map(async (activity) => {
      const { id, kind, postId } = activity;
      const post = posts.find((candidate) => candidate.id === postId);
      if (!post) return null;
      const details = await (activity.kind === 'like'
        ? readLikeDetails(context, activity, post)
        : readCommentDetails(context, activity));
      return details && { ...details, id, kind, postId, isUnread: details.createdAt > readAt };
    }),
  );
  return views
    .filter((view) => view !== null)
    .sort((first, second) => second.createdAt - first.createdAt);
}

async function readLikeDetails(
  context: MemberContext,
  activity: LikeActivityDocument,
  post: PostView,
): Promise<ActivityDetails | null> {
  const latestLike = await findLatestLike(context, post.id);
  if (!latestLike) return null;
  const likerCount = post.isLiked ? post.likeCount - 1 : post.likeCount;
  return {
    actor: latestLike.liker,
    // `post` was read first, so its count may not include `latestLike` yet.
    otherActorCount: Math.max(likerCount - 1, 0),
    excerpt: createExcerpt(post.text),
    // The like is later if it was repeated, and the activity is later if a like was withdrawn.
    createdAt: Math.min(latestLike.createdAt.toMillis(), activity.createdAt.toMillis()),
  };
}

async function readCommentDetails(
  context: MemberContext,
  activity: CommentActivityDocument,
): Promise<ActivityDetails | null> {
  const comment = await readDocument(getCommentReference(context.db, activity));
  if (!comment) return null;
  const author = (await readVisibleMembers(context, [comment.authorId])).get(comment.authorId);
  if (!author) return null;
  return {
    actor: toMemberSummary(author),
    otherActorCount: 0,
    excerpt: createExcerpt(comment.text),
    createdAt: activity.createdAt.toMillis(),
  };
}
