import { beforeEach, describe, expect, test } from 'vitest';

import { findOrCreateAccount } from '../../../functions/src/accounts/findOrCreateAccount';
import { runDailyJob } from '../../../functions/src/jobs/runDailyJob';
import { connectMembers, readConversation, sendAction } from '../connections/support';
import { expectRefusal } from '../support/expectRefusal';
import {
  createComment,
  createMessage,
  createModerationFixture,
  createPost,
  createReport,
  decideOnMember,
  listItems,
  readAuditRows,
  reportMember,
  resolveReport,
} from '../support/moderation';
import {
  advanceTime,
  buildProfileInput,
  createMember,
  readUser,
  storeMedia,
} from '../support/testServer';

let server, admin, author, reporter;

beforeEach(async () => {
  ({ server, admin, member: author } = await createModerationFixture());
  reporter = await createMember(server);
});

const listReports = () => listItems(admin, 'listReports');

test('reports are oldest first and list the other reports on that person', async () => {
  await resolveReport(admin, await reportMember(reporter, author, { reason: 'fake' }), 'dismiss');
  advanceTime(server, { hours: 1 });
  const olderId = await reportMember(reporter, author);
  advanceTime(server, { hours: 1 });
  const newerId = await reportMember(author, reporter);

  expect(await listReports()).toMatchObject([
    { id: olderId, otherReportCount: 1, otherReports: [{ reason: 'fake', status: 'dismissed' }] },
    { id: newerId, otherReportCount: 0, otherReports: [] },
  ]);
});

test('an admin does not see a report on themselves', async () => {
  await reportMember(reporter, admin);

  expect(await listReports()).toEqual([]);
  expect(await admin.call('getQueueCounts', {})).toMatchObject({ reports: 0 });
});

test('dismissing closes the report and leaves the content', async () => {
  const post = await createPost(author);

  await resolveReport(admin, await createReport(reporter, post), 'dismiss');

  expect(await listReports()).toEqual([]);
  expect(await reporter.call('getPost', post)).toMatchObject({ id: post.postId });
});

test('removing a post hides it, reverses its points and logs the post', async () => {
  const post = await createPost(author);

  await resolveReport(admin, await createReport(reporter, post), 'removeContent');

  await expectRefusal(reporter.call('getPost', post), 'notAvailable');
  expect(await author.call('getPointTotals', {})).toMatchObject({ total: 0 });
  expect(await readAuditRows(server)).toMatchObject([
    { action: 'removeContent', targetType: 'post', targetId: post.postId },
  ]);
});

test('removing a comment takes it out of the count', async () => {
  const comment = await createComment(author, await createPost(reporter));

  await resolveReport(admin, await createReport(reporter, comment), 'removeContent');

  expect(await reporter.call('getPost', comment)).toMatchObject({ commentCount: 0 });
});

test('removing a message empties it and its preview', async () => {
  await connectMembers(author, reporter);
  const message = await createMessage(server, author, reporter, { body: 'A threat' });
  await createReport(reporter, message);

  await resolveReport(admin, await createReport(reporter, message), 'removeContent');

  expect(await listReports()).toMatchObject([{ contentState: 'removedByAdmin' }]);
  const { lastMessage } = await readConversation(server, author, reporter);
  expect(lastMessage).toMatchObject({ kind: 'erased', excerpt: '' });
});

test('removing profile content keeps a photo that was added after the report', async () => {
  const reportedKey = storeMedia(server, 'profile', author.id);
  const laterKey = storeMedia(server, 'profile', author.id);
  await author.call('saveProfile', buildProfileInput({ photoKeys: [reportedKey] }));
  const reportId = await reportMember(reporter, author);
  await author.call('saveProfile', buildProfileInput({ photoKeys: [reportedKey, laterKey] }));

  await resolveReport(admin, reportId, 'removeContent');

  expect((await readUser(server, author)).profile).toMatchObject({
    bio: '',
    photoKeys: [laterKey],
  });
});

test('removing profile content empties the reported request note', async () => {
  await sendAction(author, 'request', reporter, 'Are you single?');

  await resolveReport(admin, await reportMember(reporter, author), 'removeContent');

  const requests = await listItems(reporter, 'listConnections', { list: 'incoming' });
  expect(requests).toMatchObject([{ note: '' }]);
});

test('removing content that is already gone is logged as upholding the report', async () => {
  const post = await createPost(author);
  const reportId = await createReport(reporter, post);
  await author.call('deletePost', post);

  await resolveReport(admin, reportId, 'removeContent');

  expect(await readAuditRows(server)).toMatchObject([{ action: 'upholdReport' }]);
});

test('suspending closes the report and suspends the author', async () => {
  await resolveReport(admin, await reportMember(reporter, author), 'suspendMember');

  expect((await readUser(server, author)).status).toBe('suspended');
  expect(await listReports()).toEqual([]);
});

test('a second suspension keeps the status to restore', async () => {
  await resolveReport(admin, await reportMember(reporter, author), 'suspendMember');
  await resolveReport(admin, await reportMember(reporter, author), 'suspendMember');

  await decideOnMember(admin, 'restoreMember', author);

  expect((await readUser(server, author)).status).toBe('approved');
});

describe('after the author deletes their account', () => {
  let reportId;

  const rejoinAuthor = () => findOrCreateAccount(server, author.user.email);

  beforeEach(async () => {
    reportId = await reportMember(reporter, author);
    await author.call('deleteAccount', {});
  });

  test('the report can be dismissed', async () => {
    await resolveReport(admin, reportId, 'dismiss');

    expect(await listReports()).toEqual([]);
  });

  test.each([
    { days: 6, expectedReports: [{ reportedMember: null }] },
    { days: 7, expectedReports: [] },
  ])(
    'the daily job leaves $expectedReports after $days days',
    async ({ days, expectedReports }) => {
      advanceTime(server, { days });

      await runDailyJob(server);

      expect(await listReports()).toMatchObject(expectedReports);
    },
  );

  test('a decided report does not delay the erasure', async () => {
    await resolveReport(admin, reportId, 'dismiss');

    await runDailyJob(server);

    expect(await readUser(server, author)).toBeUndefined();
  });

  test('a suspension applies when they rejoin after the erasure', async () => {
    await resolveReport(admin, reportId, 'suspendMember');
    await runDailyJob(server);

    expect((await rejoinAuthor()).status).toBe('suspended');
  });

  test('a suspension applies to the account that they have rejoined with', async () => {
    const newAccount = await rejoinAuthor();

    await resolveReport(admin, reportId, 'suspendMember');

    expect((await readUser(server, newAccount)).status).toBe('suspended');
  });
});
