import type { Output, ParsedInput } from '../../../../domain/contract';
import type { MemberSummary } from '../../../../domain/contract/views';
import { PAGE_SIZE } from '../../../../domain/limits';
import type { MemberContext } from '../../core/context';
import { readQuery } from '../../core/firestore';
import { readPage } from '../../core/paging';
import { toMemberSummary } from '../../members/memberViews';
import { readVisibleMembers } from '../../members/visibility';
import { getLikeHistory, getLikes } from '../collections';
import type { LikeDocument } from '../documents';
import { requireVisiblePost } from '../posts/visiblePosts';

type VisibleLike = LikeDocument & { liker: MemberSummary };

/** The first limit allows for the caller's own like; the second, for hidden members. */
const LATEST_LIKE_QUERY_LIMITS = [2, PAGE_SIZE];

export async function listLikers(
  context: MemberContext,
  { postId, cursor }: ParsedInput<'listLikers'>,
): Promise<Output<'listLikers'>> {
  await requireVisiblePost(context, postId);
  return readPage({
    query: getLikes(context.db, postId),
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: async (likes) => (await joinVisibleLikers(context, likes)).map((like) => like.liker),
  });
}

/** A query is billed for its matches only, whereas a read by id is billed for every post. */
export async function readLikedPostIds(
  { db, caller }: MemberContext,
  postIds: string[],
): Promise<Set<string>> {
  if (postIds.length === 0) return new Set();
  const history = await readQuery(getLikeHistory(db, caller.id).where('postId', 'in', postIds));
  return new Set(history.filter((entry) => entry.isLiked).map((entry) => entry.postId));
}

/** Finds the most recent like by a visible member other than the caller. */
export async function findLatestLike(
  context: MemberContext,
  postId: string,
): Promise<VisibleLike | undefined> {
  const query = getLikes(context.db, postId).orderBy('createdAt', 'desc');
  for (const limit of LATEST_LIKE_QUERY_LIMITS) {
    const likes = await readQuery(query.limit(limit));
    const visibleLikes = await joinVisibleLikers(context, likes);
    const latestLike = visibleLikes.find((like) => like.userId !== context.caller.id);
    if (latestLike || likes.length < limit) return latestLike;
  }
  return undefined;
}

async function joinVisibleLikers(
  context: MemberContext,
  likes: LikeDocument[],
): Promise<VisibleLike[]> {
  const likerIds = likes.map((like) => like.userId);
  const likers = await readVisibleMembers(context, likerIds);
  return likes.flatMap((like) => {
    const liker = likers.get(like.userId);
    return liker ? { ...like, liker: toMemberSummary(liker) } : [];
  });
}
