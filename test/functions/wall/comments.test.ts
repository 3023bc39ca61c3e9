import { describe, expect } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { CITY_IDS, createMember } from '../support/testServer';
import { buildCommentInput, readAllPages, readLedgerAmounts, test } from './wallFixture';

describe('createComment', () => {
  test('a retry gives one comment and one award', async ({ reader, postId }) => {
    const input = buildCommentInput(postId);

    const firstResult = await reader.call('createComment', input);

    expect(await reader.call('createComment', input)).toEqual(firstResult);
    expect(await reader.call('getPost', { postId })).toMatchObject({ commentCount: 1 });
    expect(await readLedgerAmounts(reader)).toEqual([2]);
  });

  test('a late retry does not restore a deleted comment', async ({ wall, reader, postId }) => {
    const commentId = await wall.createComment(reader, postId);
    await wall.deleteComment(reader, postId, commentId);

    await expectRefusal(wall.createComment(reader, postId, { commentId }), 'notAvailable');
  });

  test('the retry of a reply succeeds after its target is deleted', async ({
    wall,
    author,
    reader,
    postId,
  }) => {
    const replyToId = await wall.createComment(author, postId);
    const commentId = await wall.createComment(reader, postId, { replyToId });
    await wall.deleteComment(author, postId, replyToId);

    expect(await wall.createComment(reader, postId, { commentId, replyToId })).toBe(commentId);
  });

  test("refuses the id of another member's comment", async ({ wall, author, reader, postId }) => {
    const commentId = await wall.createComment(author, postId);

    await expectRefusal(wall.createComment(reader, postId, { commentId }), 'notAvailable');
  });

  test('refuses a reply to a comment on another post', async ({ wall, author, postId }) => {
    const replyToId = await wall.createComment(author, await wall.createPost(author));

    await expectRefusal(wall.createComment(author, postId, { replyToId }), 'notAvailable');
  });

  test("labels the post's author and members who live in its city", async ({
    server,
    wall,
    author,
    reader,
  }) => {
    const visitor = await createMember(server, { profile: { homeCityId: CITY_IDS.tokyo } });
    const postId = await wall.createPost(author, { cityId: reader.user.profile.homeCity.id });
    for (const member of [author, reader, visitor]) await wall.createComment(member, postId);

    const comments = await readAllPages(reader, 'listComments', { postId });

    expect(comments.map((comment) => comment.authorLabel)).toEqual(['postAuthor', 'local', null]);
  });
});

describe('editComment', () => {
  test('marks the comment as edited', async ({ wall, reader, postId }) => {
    const commentId = await wall.createComment(reader, postId);

    await reader.call('editComment', { postId, commentId, text: 'Corrected' });

    expect(await readAllPages(reader, 'listComments', { postId })).toMatchObject([
      { text: 'Corrected', isEdited: true },
    ]);
  });

  test('increments commentRevision once despite a retry', async ({
    server,
    wall,
    reader,
    postId,
  }) => {
    const commentId = await wall.createComment(reader, postId);

    await reader.call('editComment', { postId, commentId, text: 'Corrected' });
    await reader.call('editComment', { postId, commentId, text: 'Corrected' });

    const post = await server.db.doc(`posts/${postId}`).get();
    expect(post.data()).toMatchObject({ commentCount: 1, commentRevision: 2 });
  });
});

test.for(['editComment', 'deleteComment'])(
  "%s refuses another member's comment",
  async (operation, { wall, author, reader, postId }) => {
    const commentId = await wall.createComment(reader, postId);

    await expectRefusal(author.call(operation, { postId, commentId, text: 'No' }), 'notAvailable');
  },
);
