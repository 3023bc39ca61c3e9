import { expect } from 'vitest';

import { getIds, readAllPages, readLedgerAmounts, test } from './wallFixture';

test('a like is marked for the liker only', async ({ wall, author, reader, postId }) => {
  await wall.likePost(reader, postId);

  expect(await readAllPages(reader, 'listPosts')).toMatchObject([{ likeCount: 1, isLiked: true }]);
  expect(await readAllPages(author, 'listPosts')).toMatchObject([{ likeCount: 1, isLiked: false }]);
});

test('an unlike clears the mark and the count', async ({ wall, reader, postId }) => {
  await wall.likePost(reader, postId);
  await wall.unlikePost(reader, postId);

  expect(await reader.call('getPost', { postId })).toMatchObject({ likeCount: 0, isLiked: false });
});

test('concurrent duplicates of a like award one point', async ({
  wall,
  author,
  reader,
  postId,
}) => {
  await Promise.all(Array.from({ length: 5 }, () => wall.likePost(reader, postId)));

  expect(await readLedgerAmounts(author)).toEqual([10, 1]);
});

test('concurrent duplicates of an unlike reverse one point', async ({
  wall,
  author,
  reader,
  postId,
}) => {
  await wall.likePost(reader, postId);

  await Promise.all(Array.from({ length: 5 }, () => wall.unlikePost(reader, postId)));

  expect(await readLedgerAmounts(author)).toEqual([10, 1, -1]);
});

test('listLikers returns the most recent first', async ({ wall, reader, other, postId }) => {
  await wall.likePost(reader, postId);
  await wall.likePost(other, postId);

  expect(getIds(await readAllPages(reader, 'listLikers', { postId }))).toEqual([
    other.id,
    reader.id,
  ]);
});

test('latestLiker skips the caller and hidden members', async ({
  wall,
  author,
  reader,
  other,
  postId,
}) => {
  for (const member of [author, other, reader]) await wall.likePost(member, postId);
  await wall.blockMember(other, reader);

  const { latestLiker } = await reader.call('getPost', { postId });

  expect(latestLiker.id).toBe(author.id);
});
