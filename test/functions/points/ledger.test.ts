import { expect } from 'vitest';

import { readAllPages, test } from '../wall/wallFixture';

test("lists entries newest first with the post's excerpt", async ({ wall, author, reader }) => {
  const postId = await wall.createPost(author, { text: 'Two\nlines' });
  await wall.likePost(reader, postId);
  await wall.unlikePost(reader, postId);

  const post = { id: postId, excerpt: 'Two lines' };
  expect(await readAllPages(author, 'listPointEntries')).toMatchObject([
    { reason: 'like_received', amount: -1, post },
    { reason: 'like_received', amount: 1, post },
    { reason: 'post', amount: 10, post },
  ]);
});

test('omits the excerpt of a deleted post', async ({ wall, author, reader, postId }) => {
  await wall.createComment(reader, postId);

  await wall.deletePost(author, postId);

  expect(await readAllPages(reader, 'listPointEntries')).toMatchObject([{ amount: 2, post: null }]);
});

test('omits the excerpt of a post across a block', async ({ wall, author, reader, postId }) => {
  await wall.createComment(reader, postId);

  await wall.blockMember(author, reader);

  expect(await readAllPages(reader, 'listPointEntries')).toMatchObject([{ amount: 2, post: null }]);
});
