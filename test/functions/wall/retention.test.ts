import { describe, expect } from 'vitest';

import { findReportableComment, findReportablePost } from '../../../functions/src/wall/findContent';
import { removePost } from '../../../functions/src/wall/posts/removePost';
import { purgeRemovedContent } from '../../../functions/src/wall/purgeRemovedContent';
import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, storeMedia } from '../support/testServer';
import { dumpWallData } from './dumpWallData';
import { test } from './wallFixture';

function purgeAfterDays(server, days) {
  advanceTime(server, { days });
  return purgeRemovedContent(server);
}

describe('a deleted comment', () => {
  const commentId = 'deleted';

  test.beforeEach(async ({ wall, reader, postId }) => {
    await wall.createComment(reader, postId, { commentId, text: 'Buy my course' });
    await wall.deleteComment(reader, postId, commentId);
  });

  test('can be reported with its text after 29 days', async ({ server, postId }) => {
    await purgeAfterDays(server, 29);

    expect(await findReportableComment(server, { postId, commentId })).toMatchObject({
      text: 'Buy my course',
      removedBy: 'author',
    });
  });

  test('has no stored text after 30 days', async ({ server }) => {
    await purgeAfterDays(server, 30);

    expect(JSON.stringify(await dumpWallData(server))).not.toContain('Buy my course');
  });
});

test('a post removed by an admin records who removed it', async ({ server, author, postId }) => {
  await server.db.runTransaction((transaction) => removePost(server, transaction, postId, 'admin'));

  expect(await findReportablePost(server, postId)).toMatchObject({
    authorId: author.id,
    removedBy: 'admin',
  });
});

describe('the purge of a post', () => {
  test('leaves a tombstone and no likes, comments or activity', async ({
    server,
    wall,
    author,
    reader,
    postId,
  }) => {
    await wall.likePost(reader, postId);
    await wall.createComment(reader, postId);
    await wall.deletePost(author, postId);

    await purgeAfterDays(server, 30);

    const documents = Object.entries(await dumpWallData(server));
    expect(documents.filter(([path]) => path.includes(postId))).toEqual([
      [`removedPosts/${postId}`, { removed: true }],
    ]);
  });

  test('queues its photos for removal once', async ({ server, wall, author }) => {
    const imageKeys = [storeMedia(server, 'post', author.id)];
    await wall.deletePost(author, await wall.createPost(author, { imageKeys }));

    await purgeAfterDays(server, 30);
    await purgeAfterDays(server, 1);

    const { docs } = await server.db.collection('mediaRemovals').get();
    expect(docs.map((document) => document.get('key'))).toEqual(imageKeys);
  });

  test('keeps its id taken', async ({ server, wall, author, postId }) => {
    await wall.deletePost(author, postId);

    await purgeAfterDays(server, 30);

    await expectRefusal(wall.createPost(author, { postId }), 'notAvailable');
  });
});
