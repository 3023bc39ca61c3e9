import { test as baseTest } from 'vitest';

import { buildCommentInput, buildPostInput } from '../../../dev/seed/wallFactories';
import { advanceTime, createMember, createTestServer } from '../support/testServer';

export { buildCommentInput, buildPostInput, cloneMembers } from '../../../dev/seed/wallFactories';

/** Each write advances the clock by one second, so creation order is list order. */
function createWallDriver(server) {
  function callLater(member, operation, input) {
    advanceTime(server, { seconds: 1 });
    return member.call(operation, input);
  }

  async function createPost(member, fields = {}) {
    return (await callLater(member, 'createPost', buildPostInput(fields))).post.id;
  }

  async function createComment(member, postId, fields = {}) {
    return (await callLater(member, 'createComment', buildCommentInput(postId, fields))).comment.id;
  }

  return {
    createPost,
    createComment,
    createPosts: (member, count) => repeatCall(count, () => createPost(member)),
    createComments: (member, postId, count, fields = {}) =>
      repeatCall(count, () => createComment(member, postId, fields)),
    likePost: (member, postId) => callLater(member, 'setLiked', { postId, liked: true }),
    unlikePost: (member, postId) => callLater(member, 'setLiked', { postId, liked: false }),
    deletePost: (member, postId) => callLater(member, 'deletePost', { postId }),
    deleteComment: (member, postId, commentId) =>
      callLater(member, 'deleteComment', { postId, commentId }),
    blockMember: (member, other) =>
      callLater(member, 'setBlocked', { memberId: other.id, blocked: true }),
    markActivityRead: (member) => callLater(member, 'markActivityRead', {}),
    savePost(member, postId) {
      advanceTime(server, { seconds: 1 });
      return server.db.doc(`users/${member.id}/savedPosts/${postId}`).set({ savedAt: server.now });
    },
  };
}

/** Fixtures are created on first use. `postId` is a post by `author`. */
export const test = baseTest
  .extend('server', () => createTestServer())
  .extend('wall', ({ server }) => createWallDriver(server))
  .extend('author', ({ server }) => createMember(server, { profile: { displayName: 'Ana' } }))
  .extend('reader', ({ server }) => createMember(server, { profile: { displayName: 'Ravi' } }))
  .extend('other', ({ server }) => createMember(server, { profile: { displayName: 'Olga' } }))
  .extend('postId', ({ wall, author }) => wall.createPost(author));

export const getIds = (items) => items.map((item) => item.id);

export async function readAllPages(member, operation, input = {}) {
  const items = [];
  let cursor = null;
  do {
    const page = await member.call(operation, { ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Oldest first. */
export async function readLedgerAmounts(member) {
  const entries = await readAllPages(member, 'listPointEntries');
  return entries.map((entry) => entry.amount).reverse();
}

export async function readPointTotal(member) {
  return (await member.call('getPointTotals', {})).total;
}

async function repeatCall(count, call) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await call());
  return results;
}
