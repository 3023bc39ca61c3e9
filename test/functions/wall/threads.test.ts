import { expect } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { buildCommentInput, getIds, readAllPages, test } from './wallFixture';

test('a reply to a reply joins the thread, ahead of newer threads', async ({
  wall,
  author,
  postId,
}) => {
  await wall.createComment(author, postId, { commentId: 'older' });
  await wall.createComment(author, postId, { commentId: 'newer' });
  await wall.createComment(author, postId, { commentId: 'reply', replyToId: 'older' });
  await wall.createComment(author, postId, { commentId: 'nested', replyToId: 'reply' });

  expect(await readAllPages(author, 'listComments', { postId })).toMatchObject([
    { id: 'older', parentId: null },
    { id: 'reply', parentId: 'older' },
    { id: 'nested', parentId: 'older' },
    { id: 'newer', parentId: null },
  ]);
});

test('threads with equal times and a common id prefix do not interleave', async ({
  author,
  postId,
}) => {
  await author.call('createComment', buildCommentInput(postId, { commentId: 'a' }));
  await author.call('createComment', buildCommentInput(postId, { commentId: 'a-b' }));
  await author.call('createComment', buildCommentInput(postId, { commentId: 'z', replyToId: 'a' }));

  expect(getIds(await readAllPages(author, 'listComments', { postId }))).toEqual(['a', 'z', 'a-b']);
});

test('a thread longer than a page continues on the next page', async ({ wall, author, postId }) => {
  const replyToId = await wall.createComment(author, postId);
  const nextThreadId = await wall.createComment(author, postId);
  const replyIds = await wall.createComments(author, postId, 21, { replyToId });

  const firstPage = await author.call('listComments', { postId });
  const secondPage = await author.call('listComments', { postId, cursor: firstPage.nextCursor });

  expect(getIds(firstPage.items)).toEqual([replyToId, ...replyIds.slice(0, 19)]);
  expect(getIds(secondPage.items)).toEqual([...replyIds.slice(19), nextThreadId]);
});

test('a deleted comment with a visible reply leaves a placeholder', async ({
  wall,
  author,
  reader,
  postId,
}) => {
  const replyToId = await wall.createComment(reader, postId);
  const replyId = await wall.createComment(author, postId, { replyToId });

  await wall.deleteComment(reader, postId, replyToId);

  expect(await readAllPages(author, 'listComments', { postId })).toMatchObject([
    { id: replyToId, author: null, text: '' },
    { id: replyId, parentId: replyToId },
  ]);
});

test('a deleted comment whose replies are hidden leaves nothing', async ({
  wall,
  author,
  reader,
  other,
  postId,
}) => {
  const replyToId = await wall.createComment(author, postId);
  await wall.createComment(other, postId, { replyToId });
  await wall.deleteComment(author, postId, replyToId);

  await wall.blockMember(reader, other);

  expect(await readAllPages(reader, 'listComments', { postId })).toEqual([]);
});

test('the placeholders of a hidden and a deleted comment are equal', async ({
  wall,
  author,
  reader,
  other,
  postId,
}) => {
  const replyToId = await wall.createComment(other, postId);
  await wall.createComment(author, postId, { replyToId });
  await wall.blockMember(other, reader);
  const whileHidden = await readAllPages(reader, 'listComments', { postId });

  await wall.deleteComment(other, postId, replyToId);

  expect(await readAllPages(reader, 'listComments', { postId })).toEqual(whileHidden);
});

test('a placeholder precedes a first visible reply on a later page', async ({
  wall,
  author,
  other,
  postId,
}) => {
  const replyToId = await wall.createComment(other, postId);
  await wall.createComments(other, postId, 19, { replyToId });
  const visibleIds = await wall.createComments(author, postId, 2, { replyToId });
  await wall.blockMember(author, other);

  const comments = await readAllPages(author, 'listComments', { postId });

  expect(getIds(comments)).toEqual([replyToId, ...visibleIds]);
});

test('refuses a malformed cursor', async ({ author, postId }) => {
  const call = author.call('listComments', { postId, cursor: 'a/b' });

  await expectRefusal(call, 'invalidInput', { field: 'cursor' });
});
