import { expect } from 'vitest';

import { hasErrorReason } from '../../../domain/errors';
import { countDocuments } from '../../../functions/src/core/firestore';
import { getLikes } from '../../../functions/src/wall/collections';
import { findReportablePost } from '../../../functions/src/wall/findContent';
import { cloneMembers, readLedgerAmounts, readPointTotal, test } from './wallFixture';

async function readLikeTotals(server, author, postId) {
  const amounts = await readLedgerAmounts(author);
  return {
    likeCount: (await findReportablePost(server, postId)).likeCount,
    documentCount: await countDocuments(getLikes(server.db, postId)),
    awardCount: amounts.filter((amount) => amount === 1).length,
    pointTotal: await readPointTotal(author),
  };
}

test('200 simultaneous likes all succeed and agree with the ledger', async ({
  server,
  wall,
  author,
  postId,
}) => {
  const likers = await cloneMembers(server, author.user, 200);

  await Promise.all(likers.map((liker) => wall.likePost(liker, postId)));

  expect(await readLikeTotals(server, author, postId)).toEqual({
    likeCount: 200,
    documentCount: 200,
    awardCount: 200,
    pointTotal: 210,
  });
});

test('a delete amid 200 likes reverses exactly those that succeeded', async ({
  server,
  wall,
  author,
  postId,
}) => {
  const likers = await cloneMembers(server, author.user, 200);
  const startLikes = (members) => members.map((liker) => wall.likePost(liker, postId));

  const earlyLikes = startLikes(likers.slice(0, 100));
  await Promise.any(earlyLikes);
  const deletion = wall.deletePost(author, postId);
  const results = await Promise.allSettled([...earlyLikes, ...startLikes(likers.slice(100))]);
  await deletion;

  const errors = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  const successCount = results.length - errors.length;
  expect(errors.filter((error) => !hasErrorReason(error, 'notAvailable'))).toEqual([]);
  expect(await readLikeTotals(server, author, postId)).toEqual({
    likeCount: successCount,
    documentCount: successCount,
    awardCount: successCount,
    pointTotal: 0,
  });
});

test('30 simultaneous replies to one comment are all counted', async ({
  server,
  wall,
  author,
  postId,
}) => {
  const replyToId = await wall.createComment(author, postId);
  const members = await cloneMembers(server, author.user, 30);

  await Promise.all(members.map((member) => wall.createComment(member, postId, { replyToId })));

  expect(await author.call('getPost', { postId })).toMatchObject({ commentCount: 31 });
});
