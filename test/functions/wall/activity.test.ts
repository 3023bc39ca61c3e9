import { describe, expect } from 'vitest';

import { readAllPages, test } from './wallFixture';

async function readSignal(server, member) {
  return (await server.db.doc(`activitySignals/${member.id}`).get()).data();
}

test('a new account has a signal for the app to listen to', async ({ server, author }) => {
  expect(await readSignal(server, author)).toEqual({});
});

describe('likes', () => {
  test("are grouped by post, without the author's own", async ({
    wall,
    author,
    reader,
    other,
    postId,
  }) => {
    for (const member of [reader, other, author]) await wall.likePost(member, postId);

    expect(await readAllPages(author, 'listActivity')).toMatchObject([
      { kind: 'like', postId, actor: { id: other.id }, otherActorCount: 1, isUnread: true },
    ]);
  });

  test('set the unread signal', async ({ server, wall, author, reader, postId }) => {
    await wall.likePost(reader, postId);

    expect(await readSignal(server, author)).toEqual({ latestAt: server.now });
  });

  test('leave no row after the only like is withdrawn', async ({
    wall,
    author,
    reader,
    postId,
  }) => {
    await wall.likePost(reader, postId);
    await wall.unlikePost(reader, postId);

    expect(await readAllPages(author, 'listActivity')).toEqual([]);
  });

  test('show the earlier row after a newer like is withdrawn', async ({
    wall,
    author,
    reader,
    other,
    postId,
  }) => {
    await wall.likePost(reader, postId);
    await wall.markActivityRead(author);
    const earlierRows = await readAllPages(author, 'listActivity');

    await wall.likePost(other, postId);
    await wall.unlikePost(other, postId);

    expect(await readAllPages(author, 'listActivity')).toEqual(earlierRows);
  });

  test('do not notify again after an unlike', async ({ server, wall, author, reader, postId }) => {
    await wall.likePost(reader, postId);
    await wall.markActivityRead(author);
    const earlierSignal = await readSignal(server, author);

    await wall.unlikePost(reader, postId);
    await wall.likePost(reader, postId);

    expect(await readSignal(server, author)).toEqual(earlierSignal);
    expect(await readAllPages(author, 'listActivity')).toMatchObject([{ isUnread: false }]);
  });
});

describe('comments', () => {
  test('show their current text', async ({ wall, author, reader, postId }) => {
    const commentId = await wall.createComment(reader, postId);
    await reader.call('editComment', { postId, commentId, text: 'Which\npier?' });

    expect(await readAllPages(author, 'listActivity')).toMatchObject([
      { kind: 'comment', postId, actor: { id: reader.id }, excerpt: 'Which pier?' },
    ]);
  });

  test("give the post's author one row for a reply to them", async ({
    wall,
    author,
    reader,
    postId,
  }) => {
    const replyToId = await wall.createComment(author, postId);

    await wall.createComment(reader, postId, { replyToId });

    expect(await readAllPages(author, 'listActivity')).toMatchObject([{ kind: 'reply' }]);
  });

  test('leave no row after they are deleted', async ({ wall, author, reader, postId }) => {
    await wall.deleteComment(reader, postId, await wall.createComment(reader, postId));

    expect(await readAllPages(author, 'listActivity')).toEqual([]);
  });
});

test("one's own like and comment set no signal", async ({ server, wall, author, postId }) => {
  await wall.likePost(author, postId);
  await wall.createComment(author, postId);

  expect(await readSignal(server, author)).toEqual({});
});

test('markActivityRead applies to earlier rows only', async ({ wall, author, reader, postId }) => {
  await wall.likePost(reader, postId);
  await wall.markActivityRead(author);
  await wall.createComment(reader, postId);

  expect(await readAllPages(author, 'listActivity')).toMatchObject([
    { kind: 'comment', isUnread: true },
    { kind: 'like', isUnread: false },
  ]);
});

test('a deleted post leaves no rows', async ({ wall, author, reader, postId }) => {
  await wall.likePost(reader, postId);
  await wall.createComment(reader, postId);

  await wall.deletePost(author, postId);

  expect(await readAllPages(author, 'listActivity')).toEqual([]);
});

test('a hidden actor leaves no rows', async ({ wall, author, reader, postId }) => {
  await wall.likePost(reader, postId);
  await wall.createComment(reader, postId);

  await wall.blockMember(reader, author);

  expect(await readAllPages(author, 'listActivity')).toEqual([]);
});

test("a reply on a blocked member's post gives no row or signal", async ({
  server,
  wall,
  author,
  reader,
  other,
  postId,
}) => {
  const replyToId = await wall.createComment(reader, postId);
  await wall.blockMember(reader, author);

  await wall.createComment(other, postId, { replyToId });

  expect(await readAllPages(reader, 'listActivity')).toEqual([]);
  expect(await readSignal(server, reader)).toEqual({});
});
