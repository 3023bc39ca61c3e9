import { describe, expect } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { createMember, setTime } from '../support/testServer';
import { getIds, readAllPages, readLedgerAmounts, readPointTotal, test } from '../wall/wallFixture';

function setDailyUsage(server, member, usage) {
  return server.db.doc(`dailyUsage/${member.id}_2027-06-01`).set(usage);
}

test("a like on one's own post earns nothing", async ({ wall, author, postId }) => {
  await wall.likePost(author, postId);

  expect(await readLedgerAmounts(author)).toEqual([10]);
});

describe('deleting a post', () => {
  test('reverses its award and its like points once', async ({
    wall,
    author,
    reader,
    other,
    postId,
  }) => {
    for (const member of [author, reader, other]) await wall.likePost(member, postId);

    await wall.deletePost(author, postId);
    await wall.deletePost(author, postId);

    expect(await readPointTotal(author)).toBe(0);
  });

  test('leaves others the points for their comments', async ({ wall, author, reader, postId }) => {
    await wall.createComment(reader, postId);

    await wall.deletePost(author, postId);

    expect(await readLedgerAmounts(reader)).toEqual([2]);
  });
});

describe('daily caps', () => {
  test('the 21st post is published without an award', async ({ wall, author }) => {
    const postIds = await wall.createPosts(author, 21);

    expect(getIds(await readAllPages(author, 'listPosts'))).toEqual(postIds.reverse());
    expect(await readPointTotal(author)).toBe(200);
  });

  test('the 51st comment is published without an award', async ({
    server,
    wall,
    reader,
    postId,
  }) => {
    await setDailyUsage(server, reader, { comments: 49 });

    await wall.createComments(reader, postId, 2);

    expect(await reader.call('getPost', { postId })).toMatchObject({ commentCount: 2 });
    expect(await readLedgerAmounts(reader)).toEqual([2]);
  });

  test('deleting a post gives no award back', async ({ server, wall, author }) => {
    await setDailyUsage(server, author, { posts: 19 });
    await wall.deletePost(author, await wall.createPost(author));

    await wall.createPost(author);

    expect(await readLedgerAmounts(author)).toEqual([10, -10]);
  });

  test('deleting content that earned nothing reverses nothing', async ({
    server,
    wall,
    author,
  }) => {
    await setDailyUsage(server, author, { posts: 20, comments: 50 });
    const postId = await wall.createPost(author);

    await wall.deleteComment(author, postId, await wall.createComment(author, postId));
    await wall.deletePost(author, postId);

    expect(await readLedgerAmounts(author)).toEqual([]);
  });

  test("the cap resets at midnight in the member's time zone", async ({ server, wall }) => {
    const member = await createMember(server, { timeZone: 'America/Los_Angeles' });
    await setDailyUsage(server, member, { posts: 20 });

    setTime(server, '2027-06-02T06:59:00Z');
    await wall.createPost(member);
    setTime(server, '2027-06-02T07:00:00Z');
    const postId = await wall.createPost(member);

    expect(await readAllPages(member, 'listPointEntries')).toMatchObject([
      { post: { id: postId } },
    ]);
  });
});

describe('daily quotas', () => {
  test('the 101st post is refused', async ({ server, wall, author }) => {
    await setDailyUsage(server, author, { posts: 99 });
    await wall.createPost(author);

    await expectRefusal(wall.createPost(author), 'dailyQuotaReached', { limit: 100 });
  });

  test('the 501st comment is refused', async ({ server, wall, reader, postId }) => {
    await setDailyUsage(server, reader, { comments: 499 });
    await wall.createComment(reader, postId);

    await expectRefusal(wall.createComment(reader, postId), 'dailyQuotaReached', { limit: 500 });
  });

  test('a retry of the 100th post succeeds', async ({ server, wall, author }) => {
    await setDailyUsage(server, author, { posts: 99 });
    const postId = await wall.createPost(author);

    expect(await wall.createPost(author, { postId })).toBe(postId);
  });
});
