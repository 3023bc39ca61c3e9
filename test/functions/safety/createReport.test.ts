import { beforeEach, expect, test } from 'vitest';

import { DAILY_QUOTAS } from '../../../domain/limits';
import { getDailyUsage } from '../../../functions/src/core/dailyQuota';
import { connectMembers, sendAction, setBlocked } from '../connections/support';
import { expectRefusal } from '../support/expectRefusal';
import {
  createComment,
  createMessage,
  createModerationFixture,
  createNamedMember,
  createPost,
  createReport,
  listItems,
  reportMember,
} from '../support/moderation';
import { storeMedia } from '../support/testServer';

let server, admin, author, reporter;

beforeEach(async () => {
  ({ server, admin, member: author } = await createModerationFixture());
  reporter = await createNamedMember(server, 'Noor');
});

const listReports = () => listItems(admin, 'listReports');

test('a report on a comment that its author just deleted shows the text, marked as deleted', async () => {
  const comment = await createComment(author, await createPost(reporter), { text: 'Rude words' });
  await author.call('deleteComment', comment);

  await createReport(reporter, comment);

  expect(await listReports()).toMatchObject([
    { evidence: { text: 'Rude words' }, contentState: 'deletedByAuthor' },
  ]);
});

test('the copy of a post survives an edit', async () => {
  const imageKeys = [storeMedia(server, 'post', author.id)];
  const post = await createPost(author, { text: 'Send money', imageKeys });
  await createReport(reporter, post, { note: 'A scam' });

  await author.call('editPost', { ...post, category: 'tip', text: 'Nice view', imageKeys: [] });

  expect(await listReports()).toMatchObject([
    {
      evidence: { text: 'Send money', imageKeys },
      contentState: 'changed',
      note: 'A scam',
      reporter: { id: reporter.id },
      reportedMember: { id: author.id },
    },
  ]);
});

test('a report on a member copies their name, bio and request note', async () => {
  await sendAction(author, 'request', reporter, 'Are you single?');

  await reportMember(reporter, author);

  const [{ evidence }] = await listReports();
  expect(evidence).toEqual({
    displayName: 'Mia',
    text: author.user.profile.bio,
    imageKeys: [],
    sharedPostId: null,
    requestNote: 'Are you single?',
  });
});

test("the reporter's own request note is not copied", async () => {
  await sendAction(reporter, 'request', author, 'My own words');

  await reportMember(reporter, author);

  expect(await listReports()).toMatchObject([{ evidence: { requestNote: '' } }]);
});

test('admins see a reported message and nothing else of the conversation', async () => {
  await connectMembers(author, reporter);
  await createMessage(server, author, reporter, { body: 'A private matter' });
  const message = await createMessage(server, author, reporter, { body: 'A threat' });

  await createReport(reporter, message);

  const reports = await listReports();
  expect(reports).toMatchObject([{ evidence: { text: 'A threat' } }]);
  expect(JSON.stringify(reports)).not.toContain('A private matter');
});

test('a reported message names the post that it shares', async () => {
  await connectMembers(author, reporter);
  const message = await createMessage(server, author, reporter, { body: '', postId: 'post-1' });

  await createReport(reporter, message);

  expect(await listReports()).toMatchObject([{ evidence: { sharedPostId: 'post-1' } }]);
});

test('only the recipient can report a message', async () => {
  await connectMembers(author, reporter);
  const message = await createMessage(server, author, reporter);

  await expectRefusal(createReport(admin, message), 'notAvailable');
  await expectRefusal(createReport(author, { ...message, memberId: reporter.id }), 'invalidInput');
});

test('members cannot report themselves', async () => {
  await expectRefusal(reportMember(author, author), 'invalidInput');
});

test('a member who has since blocked the reporter can still be reported', async () => {
  await connectMembers(author, reporter);
  const message = await createMessage(server, author, reporter);
  await setBlocked(author, reporter, true);

  await createReport(reporter, message);
  await reportMember(reporter, author);

  expect(await listReports()).toHaveLength(2);
});

test.each([
  { type: 'user', memberId: 'missing' },
  { type: 'post', postId: 'missing' },
  { type: 'comment', postId: 'missing', commentId: 'missing' },
])('a missing $type gets the same answer as a blocked one, and queues nothing', async (target) => {
  await createReport(reporter, target);

  expect(await listReports()).toEqual([]);
});

test('a retry stores one report', async () => {
  const reportId = await reportMember(reporter, author);

  await reportMember(reporter, author, { reportId });

  expect(await listReports()).toHaveLength(1);
});

test("the id of another member's report is refused", async () => {
  const reportId = await reportMember(reporter, author);

  await expectRefusal(reportMember(author, reporter, { reportId }), 'forbidden');
});

test('the daily quota is enforced', async () => {
  const limit = DAILY_QUOTAS.reports;
  await getDailyUsage(server.db)
    .doc(`${reporter.id}_2027-06-01`)
    .set({ reports: limit - 1 });
  await reportMember(reporter, author);

  await expectRefusal(reportMember(reporter, author), 'dailyQuotaReached', { limit });
});
