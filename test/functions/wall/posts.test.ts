import { describe, expect } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { CITY_IDS, storeMedia } from '../support/testServer';
import { buildPostInput, getIds, readAllPages, readLedgerAmounts, test } from './wallFixture';

describe('createPost', () => {
  test('returns the post with its author, city and award', async ({ author }) => {
    const input = buildPostInput({ text: '  Olá!  ', cityId: CITY_IDS.lisbon });

    expect(await author.call('createPost', input)).toMatchObject({
      post: { text: 'Olá!', author: { displayName: 'Ana' }, city: { name: 'Lisbon' } },
      awardedPoints: 10,
    });
  });

  test('two retries give one post and one award', async ({ author }) => {
    const input = buildPostInput();

    const firstResult = await author.call('createPost', input);
    await author.call('createPost', input);

    expect(await author.call('createPost', input)).toEqual(firstResult);
    expect(getIds(await readAllPages(author, 'listPosts'))).toEqual([input.postId]);
    expect(await readLedgerAmounts(author)).toEqual([10]);
  });

  test('a retry that overlaps the first call gives one award', async ({ author }) => {
    const input = buildPostInput();

    await Promise.all([author.call('createPost', input), author.call('createPost', input)]);

    expect(await readLedgerAmounts(author)).toEqual([10]);
  });

  test('a late retry does not restore a deleted post', async ({ wall, author, postId }) => {
    await wall.deletePost(author, postId);

    await expectRefusal(author.call('createPost', buildPostInput({ postId })), 'notAvailable');
  });

  test("refuses the id of another member's post", async ({ reader, postId }) => {
    await expectRefusal(reader.call('createPost', buildPostInput({ postId })), 'notAvailable');
  });

  test('refuses a post with neither text nor photos', async ({ wall, author }) => {
    await expectRefusal(wall.createPost(author, { text: ' \n ' }), 'postEmpty');
  });

  test('refuses text one unit past the limit', async ({ wall, author }) => {
    const text = `${'🌍'.repeat(1000)}!`;

    await expectRefusal(wall.createPost(author, { text }), 'textTooLong', { limit: 2000 });
  });

  test('refuses an unknown city', async ({ wall, author }) => {
    await expectRefusal(wall.createPost(author, { cityId: '1' }), 'unknownCity');
  });

  test("refuses another member's photo", async ({ server, wall, author, reader }) => {
    const imageKeys = [storeMedia(server, 'post', reader.id)];

    await expectRefusal(wall.createPost(author, { imageKeys }), 'invalidPhoto');
  });
});

describe('editPost', () => {
  test('marks the post as edited and keeps its likes', async ({ wall, author, reader, postId }) => {
    await wall.likePost(reader, postId);

    await author.call('editPost', buildPostInput({ postId, text: 'Take the tram.' }));

    expect(await reader.call('getPost', { postId })).toMatchObject({
      text: 'Take the tram.',
      isEdited: true,
      likeCount: 1,
    });
  });

  test('does not mark an unchanged post as edited', async ({ author }) => {
    const input = buildPostInput({ cityId: CITY_IDS.lisbon });
    await author.call('createPost', input);

    expect(await author.call('editPost', input)).toMatchObject({ isEdited: false });
  });

  test('queues only the dropped photos for removal', async ({ server, wall, author }) => {
    const keptKey = storeMedia(server, 'post', author.id);
    const droppedKey = storeMedia(server, 'post', author.id);
    const postId = await wall.createPost(author, { imageKeys: [keptKey, droppedKey] });

    await author.call('editPost', buildPostInput({ postId, imageKeys: [keptKey] }));

    const { docs } = await server.db.collection('mediaRemovals').get();
    expect(docs.map((document) => document.get('key'))).toEqual([droppedKey]);
  });

  test("refuses another member's post", async ({ reader, postId }) => {
    await expectRefusal(reader.call('editPost', buildPostInput({ postId })), 'notAvailable');
  });

  test('refuses a deleted post', async ({ wall, author, postId }) => {
    await wall.deletePost(author, postId);

    await expectRefusal(author.call('editPost', buildPostInput({ postId })), 'notAvailable');
  });
});

describe('deletePost', () => {
  test('makes the post not available', async ({ wall, author, reader, postId }) => {
    await wall.deletePost(author, postId);

    await expectRefusal(reader.call('getPost', { postId }), 'notAvailable');
  });

  test("refuses another member's post", async ({ wall, reader, postId }) => {
    await expectRefusal(wall.deletePost(reader, postId), 'notAvailable');
  });
});
