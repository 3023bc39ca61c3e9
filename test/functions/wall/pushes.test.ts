import { expect } from 'vitest';

import { test } from './wallFixture';

const listPushes = (server) => server.sentPushes.map((push) => `${push.kind} to ${push.tokens}`);

test.beforeEach(async ({ author, reader }) => {
  await author.call('registerDevice', { token: 'author', platform: 'ios' });
  await reader.call('registerDevice', { token: 'reader', platform: 'android' });
});

test("a retried comment sends one push to the post's author", async ({
  server,
  wall,
  reader,
  postId,
}) => {
  const commentId = await wall.createComment(reader, postId);
  await wall.createComment(reader, postId, { commentId });

  expect(server.sentPushes).toMatchObject([
    { tokens: ['author'], kind: 'comment', title: 'Ravi', path: `post/${postId}` },
  ]);
});

test('a reply notifies the authors of the comment and the post', async ({
  server,
  wall,
  reader,
  other,
  postId,
}) => {
  const replyToId = await wall.createComment(reader, postId);
  server.sentPushes.length = 0;

  await wall.createComment(other, postId, { replyToId });

  expect(listPushes(server).sort()).toEqual(['comment to author', 'reply to reader']);
});

test("a reply sends no push to a member who blocked the post's author", async ({
  server,
  wall,
  author,
  reader,
  other,
  postId,
}) => {
  const replyToId = await wall.createComment(reader, postId);
  await wall.blockMember(reader, author);
  server.sentPushes.length = 0;

  await wall.createComment(other, postId, { replyToId });

  expect(listPushes(server)).toEqual(['comment to author']);
});

test('a like sends no push', async ({ server, wall, reader, postId }) => {
  await wall.likePost(reader, postId);

  expect(server.sentPushes).toEqual([]);
});
