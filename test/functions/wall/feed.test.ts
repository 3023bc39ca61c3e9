import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { CITY_IDS, patchUser, setTime } from '../support/testServer';
import { getIds, readAllPages, test } from './wallFixture';

function saveTrip(member, cityId, day) {
  return member.call('saveTrip', {
    tripId: randomUUID(),
    cityId,
    startDate: day,
    endDate: day,
    type: 'solo',
    seekingCompanions: true,
    audience: 'everyone',
    notes: '',
  });
}

describe('listPosts', () => {
  test('has no repeat or gap when posts arrive between pages', async ({ wall, author }) => {
    const postIds = await wall.createPosts(author, 22);

    const firstPage = await author.call('listPosts', {});
    await wall.createPosts(author, 2);
    const secondPage = await author.call('listPosts', { cursor: firstPage.nextCursor });

    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(postIds.reverse());
  });

  test('continues past a whole page by a blocked member', async ({
    wall,
    reader,
    other,
    postId,
  }) => {
    await wall.createPosts(other, 20);
    await wall.blockMember(reader, other);

    const page = await reader.call('listPosts', {});

    expect(getIds(page.items)).toEqual([postId]);
  });

  test("shows the author's current name", async ({ server, author, reader, postId }) => {
    const profile = { ...author.user.profile, displayName: 'Ana Maria' };
    await patchUser(server, author.id, { profile });

    expect(await readAllPages(reader, 'listPosts')).toMatchObject([
      { id: postId, author: { displayName: 'Ana Maria' } },
    ]);
  });

  test('My cities selects the home city and upcoming trips', async ({
    server,
    wall,
    author,
    reader,
  }) => {
    await saveTrip(reader, CITY_IDS.porto, '2027-06-02');
    await saveTrip(reader, CITY_IDS.lisbon, '2027-06-03');
    for (const city of ['berlin', 'porto', 'lisbon', 'tokyo']) {
      await wall.createPost(author, { cityId: CITY_IDS[city] });
    }
    setTime(server, '2027-06-03T12:00:00Z');

    const posts = await readAllPages(reader, 'listPosts', { city: 'mine' });

    expect(posts.map((post) => post.city.name)).toEqual(['Lisbon', 'Berlin']);
  });
});

describe.each([
  { filter: { category: 'tip' }, expectedIds: ['tokyo-tip', 'lisbon-tip'] },
  { filter: { city: CITY_IDS.lisbon }, expectedIds: ['lisbon-question', 'lisbon-tip'] },
  { filter: { category: 'tip', city: CITY_IDS.lisbon }, expectedIds: ['lisbon-tip'] },
])('the filter $filter', ({ filter, expectedIds }) => {
  test.beforeEach(async ({ wall, author }) => {
    for (const postId of ['lisbon-tip', 'lisbon-question', 'tokyo-tip']) {
      const [city, category] = postId.split('-');
      await wall.createPost(author, { postId, category, cityId: CITY_IDS[city] });
    }
  });

  test('applies to listPosts', async ({ reader }) => {
    expect(getIds(await readAllPages(reader, 'listPosts', filter))).toEqual(expectedIds);
  });

  test('applies to countNewPosts', async ({ reader }) => {
    const { count } = await reader.call('countNewPosts', { ...filter, after: 0 });

    expect(count).toBe(expectedIds.length);
  });
});

test('countNewPosts omits older, own and hidden posts', async ({
  wall,
  author,
  reader,
  other,
  postId,
}) => {
  const { createdAt } = await reader.call('getPost', { postId });
  await wall.blockMember(other, reader);
  for (const member of [author, reader, other]) await wall.createPost(member);

  expect(await reader.call('countNewPosts', { after: createdAt })).toEqual({ count: 1 });
});

test("listMemberPosts returns only that member's posts", async ({
  wall,
  author,
  reader,
  postId,
}) => {
  await wall.createPost(reader);

  const posts = await readAllPages(reader, 'listMemberPosts', { memberId: author.id });

  expect(getIds(posts)).toEqual([postId]);
});

describe('listSavedPosts', () => {
  test('returns the most recently saved first', async ({ wall, author, reader }) => {
    const [olderId, newerId] = await wall.createPosts(author, 2);
    await wall.savePost(reader, newerId);
    await wall.savePost(reader, olderId);

    expect(getIds(await readAllPages(reader, 'listSavedPosts'))).toEqual([olderId, newerId]);
  });

  test('omits a deleted post', async ({ wall, author, reader, postId }) => {
    await wall.savePost(reader, postId);
    await wall.deletePost(author, postId);

    expect(await readAllPages(reader, 'listSavedPosts')).toEqual([]);
  });
});
