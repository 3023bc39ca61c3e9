import { Timestamp, type Query } from 'firebase-admin/firestore';

import type { Output, ParsedInput } from '../../../../domain/contract';
import { PAGE_SIZE } from '../../../../domain/limits';
import type { PostDocument } from '../../../../domain/model/wall';
import type { MemberContext } from '../../core/context';
import { readQuery } from '../../core/firestore';
import { readPage } from '../../core/paging';
import { requireVisibleMember } from '../../members/visibility';
import { getPosts, getSavedPosts } from '../collections';
import { buildFeedQuery } from './feedQuery';
import { readPostViews, readPostViewsById } from './postViews';
import { joinVisibleAuthors } from './visiblePosts';

export async function listPosts(
  context: MemberContext,
  { cursor, ...filter }: ParsedInput<'listPosts'>,
): Promise<Output<'listPosts'>> {
  return readPostPage(context, await buildFeedQuery(context, filter), cursor);
}

export async function countNewPosts(
  context: MemberContext,
  { after, ...filter }: ParsedInput<'countNewPosts'>,
): Promise<Output<'countNewPosts'>> {
  const feedQuery = await buildFeedQuery(context, filter);
  const newPosts = await readQuery(
    feedQuery
      .where('createdAt', '>', Timestamp.fromMillis(after))
      .orderBy('createdAt', 'desc')
      .limit(PAGE_SIZE),
  );
  const postsByOthers = newPosts.filter((post) => post.authorId !== context.caller.id);
  return { count: (await joinVisibleAuthors(context, postsByOthers)).length };
}

export async function listMemberPosts(
  context: MemberContext,
  { memberId, cursor }: ParsedInput<'listMemberPosts'>,
): Promise<Output<'listMemberPosts'>> {
  await requireVisibleMember(context, memberId);
  return readPostPage(context, getPosts(context.db).where('authorId', '==', memberId), cursor);
}

export function listSavedPosts(
  context: MemberContext,
  { cursor }: ParsedInput<'listSavedPosts'>,
): Promise<Output<'listSavedPosts'>> {
  return readPage({
    query: getSavedPosts(context.db, context.caller.id),
    orderBy: 'savedAt',
    direction: 'desc',
    cursor,
    toItems: (_savedPosts, postIds) => readPostViewsById(context, postIds),
  });
}

function readPostPage(context: MemberContext, query: Query<PostDocument>, cursor: string | null) {
  return readPage({
    query,
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (posts) => readPostViews(context, posts),
  });
}
