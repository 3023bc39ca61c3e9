import { describe, expect } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { patchUser } from '../support/testServer';
import { buildCommentInput, readAllPages, readLedgerAmounts, test } from './wallFixture';

describe("after the post's author blocks the reader", () => {
  test.beforeEach(async ({ wall, author, reader }) => {
    await wall.blockMember(author, reader);
  });

  test.for(['getPost', 'listLikers', 'listComments', 'createComment', 'listMemberPosts'])(
    '%s is not available',
    async (operation, { author, reader, postId }) => {
      const input = { ...buildCommentInput(postId), memberId: author.id };

      await expectRefusal(reader.call(operation, input), 'notAvailable');
    },
  );

  test('a like is refused and changes nothing', async ({ wall, author, reader, postId }) => {
    await expectRefusal(wall.likePost(reader, postId), 'notAvailable');

    expect(await author.call('getPost', { postId })).toMatchObject({ likeCount: 0 });
    expect(await readLedgerAmounts(author)).toEqual([10]);
  });

  test('the post leaves the saved list', async ({ wall, reader, postId }) => {
    await wall.savePost(reader, postId);

    expect(await readAllPages(reader, 'listSavedPosts')).toEqual([]);
  });
});

test.for(['suspended', 'deleted'])(
  'the posts of a %s member leave the feed',
  async (status, { server, wall, author, reader }) => {
    await wall.createPost(author);

    await patchUser(server, author.id, { status });

    expect(await readAllPages(reader, 'listPosts')).toEqual([]);
  },
);

describe("a hidden member's like and comment", () => {
  test.beforeEach(async ({ wall, reader, other, postId }) => {
    await wall.likePost(other, postId);
    await wall.createComment(other, postId, { commentId: 'hidden' });
    await wall.blockMember(other, reader);
  });

  test('are not listed', async ({ reader, postId }) => {
    expect(await readAllPages(reader, 'listLikers', { postId })).toEqual([]);
    expect(await readAllPages(reader, 'listComments', { postId })).toEqual([]);
  });

  test('stay in the counts', async ({ reader, postId }) => {
    expect(await reader.call('getPost', { postId })).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
  });

  test('accept no reply', async ({ wall, reader, postId }) => {
    await expectRefusal(
      wall.createComment(reader, postId, { replyToId: 'hidden' }),
      'notAvailable',
    );
  });
});

test('a member can delete their comment on a post that is now hidden', async ({
  wall,
  author,
  reader,
  postId,
}) => {
  const commentId = await wall.createComment(reader, postId);
  await wall.blockMember(author, reader);

  await wall.deleteComment(reader, postId, commentId);

  expect(await author.call('getPost', { postId })).toMatchObject({ commentCount: 0 });
});
