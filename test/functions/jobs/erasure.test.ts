import { beforeAll, describe, expect, test, vi } from 'vitest';

import { REPORT_HOLD_DAYS } from '../../../domain/limits';
import { findOrCreateAccount } from '../../../functions/src/accounts/findOrCreateAccount';
import { runDailyJob } from '../../../functions/src/jobs/runDailyJob';
import { readConversation } from '../connections/support';
import { createActiveMember } from '../support/activeMember';
import { findInDatabase } from '../support/findInDatabase';
import { createModerationFixture, listItems } from '../support/moderation';
import { advanceTime, createMember, readUser, storeMedia } from '../support/testServer';

/** Runs the job with a database that fails from its `failureIndex`th transaction on. */
async function runInterruptedJob(server, failureIndex) {
  const runTransaction = server.db.runTransaction.bind(server.db);
  let transactionCount = 0;
  const spy = vi
    .spyOn(server.db, 'runTransaction')
    .mockImplementation((...parameters) =>
      transactionCount++ < failureIndex
        ? runTransaction(...parameters)
        : Promise.reject(new Error('Interrupted')),
    );
  await expect(runDailyJob(server)).rejects.toThrow('Interrupted');
  spy.mockRestore();
}

describe('after an erasure that was interrupted and run again', () => {
  let server, admin, member, friend, friendPost, friendPoints, friendPhotoKey;

  beforeAll(async () => {
    ({ server, admin, member, friend, friendPost } = await createActiveMember());
    friendPoints = await friend.call('getPointTotals', {});
    friendPhotoKey = storeMedia(server, 'chat', friend.id);
    await member.call('deleteAccount', {});
    advanceTime(server, { days: REPORT_HOLD_DAYS });
    expect(await findInDatabase(server, /orphaned comment/)).toHaveLength(1);

    for (const failureIndex of [0, 5, 8]) await runInterruptedJob(server, failureIndex);
    vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));
    await expect(runDailyJob(server)).rejects.toThrow('Auth is down');
    expect(await findInDatabase(server, /zephyr/i)).not.toEqual([]);
    await runDailyJob(server);
  });

  test('no document holds their name, address or words', async () => {
    expect(await findInDatabase(server, /zephyr/i)).toEqual([]);
  });

  test("their id remains only in audit rows, chats and the referrer's ledger", async () => {
    const paths = await findInDatabase(server, new RegExp(member.id));

    const collectionNames = new Set(paths.map((path) => path.split('/')[0]));
    expect([...collectionNames].sort()).toEqual(['adminActions', 'conversations', 'pointEntries']);
  });

  test("their pictures are gone and others' stay", () => {
    expect([...server.storedMediaKeys]).toEqual([friendPhotoKey]);
  });

  test('their Auth record is gone', async () => {
    await expect(server.auth.getUser(member.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('their likes and comments have left the counts', async () => {
    expect(await listItems(friend, 'listPosts')).toMatchObject([
      { id: friendPost.postId, likeCount: 0, commentCount: 1 },
    ]);
  });

  test('a reply to their comment stays under a placeholder', async () => {
    expect(await listItems(friend, 'listComments', friendPost)).toMatchObject([
      { author: null, text: '' },
      { text: 'Other reply' },
    ]);
  });

  test('nobody else has lost points', async () => {
    expect(await friend.call('getPointTotals', {})).toEqual(friendPoints);
  });

  test("the chat keeps the partner's messages and shows a deleted user", async () => {
    const { lastMessage } = await readConversation(server, member, friend);

    expect(lastMessage).toMatchObject({ kind: 'erased', excerpt: '' });
    expect(await findInDatabase(server, /Other message/)).toHaveLength(1);
    expect(await friend.call('getChatPartner', { memberId: member.id })).toMatchObject({
      member: null,
    });
  });

  test('their report on another member stays, without their name and note', async () => {
    expect(await listItems(admin, 'listReports')).toMatchObject([
      { reporter: null, note: '', reportedMember: { id: friend.id } },
    ]);
  });

  test('the audit rows stay, without a name', async () => {
    expect(await listItems(admin, 'listAdminActions')).toMatchObject([
      { subject: null },
      { subject: null },
    ]);
  });
});

test('one failing erasure does not stop the next', async () => {
  const { server, member } = await createModerationFixture({ status: 'deleted' });
  const otherMember = await createMember(server, { status: 'deleted' });
  vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));

  await expect(runDailyJob(server)).rejects.toThrow('Auth is down');

  const users = [await readUser(server, member), await readUser(server, otherMember)];
  expect(users.filter(Boolean)).toHaveLength(1);
});

test('an account whose Auth record is already gone is erased', async () => {
  const { server, member } = await createModerationFixture({ status: 'deleted' });
  await server.auth.deleteUser(member.id);

  await runDailyJob(server);

  expect(await readUser(server, member)).toBeUndefined();
});

test('pictures of an account that was erased without a media store go once there is one', async () => {
  const { server, member } = await createModerationFixture({ status: 'deleted' });
  storeMedia(server, 'profile', member.id);
  await runDailyJob({ ...server, media: undefined });
  expect(await readUser(server, member)).toBeUndefined();

  await runDailyJob(server);

  expect(server.storedMediaKeys.size).toBe(0);
});

test('a person who rejoined before the erasure keeps the new account', async () => {
  const { server, member } = await createModerationFixture({ status: 'deleted' });
  const newAccount = await findOrCreateAccount(server, member.user.email);

  await runDailyJob(server);

  expect(await findOrCreateAccount(server, member.user.email)).toEqual(newAccount);
});
