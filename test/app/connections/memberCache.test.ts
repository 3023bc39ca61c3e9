import { removeMemberFromCache } from '../../../app/controllers/connections/memberCache';
import { queryClient } from '../../../app/services/query/queryClient';

const BEN = { id: 'ben' };
const CLEO = { id: 'cleo' };

function cacheItems(name, items) {
  queryClient.setQueryData([name, {}], { pages: [{ items }], pageParams: [null] });
}

const getCachedItems = (name) => queryClient.getQueryData([name, {}]).pages[0].items;

afterEach(() => queryClient.clear());

test.each([
  ['listPosts', (author) => ({ author })],
  ['listMemberPosts', (author) => ({ author })],
  ['listSavedPosts', (author) => ({ author })],
  ['listComments', (author) => ({ id: author.id, parentId: null, author })],
  ['listLikers', (liker) => liker],
  ['listActivity', (actor) => ({ actor })],
  ['searchMatches', (member) => ({ member })],
  ['listConnections', (member) => ({ member })],
])('removes the member from %s', (name, buildItem) => {
  cacheItems(name, [buildItem(BEN), buildItem(CLEO)]);

  removeMemberFromCache('ben');

  expect(getCachedItems(name)).toEqual([buildItem(CLEO)]);
});

test("keeps a placeholder for the member's comment if another member replied", () => {
  const reply = { id: 'reply', parentId: 'comment', author: CLEO, text: 'Yes' };
  cacheItems('listComments', [{ id: 'comment', parentId: null, author: BEN, text: 'Bus?' }, reply]);

  removeMemberFromCache('ben');

  expect(getCachedItems('listComments')).toMatchObject([{ author: null, text: '' }, reply]);
});

test.each([
  [['getProfile', { memberId: 'ben' }], BEN],
  [['getPost', { postId: 'post' }], { author: BEN, latestLiker: null }],
])('drops the cached result of %j', (queryKey, output) => {
  queryClient.setQueryData(queryKey, output);

  removeMemberFromCache('ben');

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test("keeps another member's post, without the member as its latest liker", () => {
  const queryKey = ['getPost', { postId: 'post' }];
  queryClient.setQueryData(queryKey, { author: CLEO, latestLiker: BEN });

  removeMemberFromCache('ben');

  expect(queryClient.getQueryData(queryKey)).toEqual({ author: CLEO, latestLiker: null });
});
