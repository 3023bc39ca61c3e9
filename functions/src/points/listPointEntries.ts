import type { Output, ParsedInput } from '../../../domain/contract';
import type { PointEntryView } from '../../../domain/contract/points';
import type { PointEntryDocument } from '../../../domain/model/points';
import type { MemberContext } from '../core/context';
import { createExcerpt } from '../core/excerpts';
import { readPage } from '../core/paging';
import { readVisiblePosts } from '../wall/posts/visiblePosts';
import { getPointEntries } from './ledger';

export function listPointEntries(
  context: MemberContext,
  { cursor }: ParsedInput<'listPointEntries'>,
): Promise<Output<'listPointEntries'>> {
  return readPage({
    query: getPointEntries(context.db).where('userId', '==', context.caller.id),
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (entries) => readEntryViews(context, entries),
  });
}

async function readEntryViews(
  context: MemberContext,
  entries: PointEntryDocument[],
): Promise<PointEntryView[]> {
  const postIds = entries.flatMap((entry) => entry.postId ?? []);
  const posts = await readVisiblePosts(context, postIds);
  return entries.map(({ id, reason, amount, postId, createdAt }) => {
    const post = postId ? posts.get(postId) : undefined;
    return {
      id,
      reason,
      amount,
      post: post ? { id: post.id, excerpt: createExcerpt(post.text) } : null,
      createdAt: createdAt.toMillis(),
    };
  });
}
