import { describe, expect, vi } from 'vitest';

import { eraseWallData } from '../../../functions/src/wall/eraseWallData';
import { exportWallData } from '../../../functions/src/wall/exportWallData';
import { dumpWallData } from './dumpWallData';
import { readLedgerAmounts, test } from './wallFixture';

// `reader` uses every wall feature, and every text of theirs starts with "Private".
test.beforeEach(async ({ wall, author, reader, postId }) => {
  const ownPostId = await wall.createPost(reader, { text: 'Private post' });
  await wall.likePost(author, ownPostId);
  await wall.createComment(author, ownPostId);
  await wall.deletePost(reader, await wall.createPost(reader, { text: 'Private deleted post' }));

  const replyToId = await wall.createComment(reader, postId, { text: 'Private comment' });
  await wall.createComment(author, postId, { replyToId });
  const deletedId = await wall.createComment(reader, postId, { text: 'Private deleted comment' });
  await wall.deleteComment(reader, postId, deletedId);
  await wall.likePost(reader, postId);
  await wall.savePost(reader, postId);
});

describe('eraseWallData', () => {
  test("leaves none of the member's ids and texts, even on removed posts", async ({
    server,
    wall,
    author,
    reader,
  }) => {
    const removedPostId = await wall.createPost(author);
    await wall.likePost(reader, removedPostId);
    await wall.createComment(reader, removedPostId, { text: 'Private comment' });
    await wall.deletePost(author, removedPostId);

    await eraseWallData(server, reader.id);

    const storedJson = JSON.stringify(await dumpWallData(server));
    expect(storedJson).not.toContain(reader.id);
    expect(storedJson).not.toContain('Private');
  });

  test("leaves other members' ledgers unchanged", async ({ server, author, reader }) => {
    const earlierAmounts = await readLedgerAmounts(author);

    await eraseWallData(server, reader.id);

    expect(await readLedgerAmounts(author)).toEqual(earlierAmounts);
  });

  test('decrements each count once if interrupted after every transaction', async ({
    server,
    author,
    reader,
    postId,
  }) => {
    const runTransaction = server.db.runTransaction.bind(server.db);
    vi.spyOn(server.db, 'runTransaction').mockImplementation(async (body) => {
      await runTransaction(body);
      throw new Error('Interrupted');
    });

    await expect(eraseWallData(server, reader.id)).rejects.toThrow('Interrupted');
    await vi.waitFor(() => eraseWallData(server, reader.id), { timeout: 30_000 });

    expect(await author.call('getPost', { postId })).toMatchObject({
      likeCount: 0,
      commentCount: 1,
    });
  });
});

test("exportWallData returns the member's own content", async ({ server, reader, postId }) => {
  expect(await exportWallData(server, reader.id)).toMatchObject({
    posts: [{ text: 'Private post' }],
    deletedPosts: [{ text: 'Private deleted post' }],
    comments: [{ postId, text: 'Private comment' }],
    deletedComments: [{ text: 'Private deleted comment' }],
    likes: [{ postId }],
    savedPostIds: [postId],
    points: [-2, 2, 2, -10, 10, 1, 10].map((amount) => ({ amount })),
  });
});
