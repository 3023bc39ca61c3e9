import { expect, test, vi } from 'vitest';

import { DAILY_QUOTAS } from '../../../domain/limits';
import { runDailyJob } from '../../../functions/src/jobs/runDailyJob';
import { expectRefusal } from '../support/expectRefusal';
import {
  createFeedback,
  createModerationFixture,
  listItems,
  readAuditRows,
} from '../support/moderation';

function closeFeedback(admin, feedbackId, answer) {
  return admin.call('closeFeedback', { feedbackId, answer, note: '' });
}

test.each(['approved', 'pending', 'suspended'])('a %s member can write in', async (status) => {
  const { admin, member } = await createModerationFixture({ status });

  await createFeedback(member, { kind: 'bug', text: 'It broke.' });

  expect(await listItems(admin, 'listOpenFeedback')).toMatchObject([
    { kind: 'bug', text: 'It broke.', member: { id: member.id } },
  ]);
});

test('a retry does not reopen a closed message', async () => {
  const { admin, member } = await createModerationFixture();
  const feedbackId = await createFeedback(member);
  await closeFeedback(admin, feedbackId, '');

  await createFeedback(member, { feedbackId });

  expect(await listItems(member, 'listOwnFeedback')).toMatchObject([{ status: 'closed' }]);
});

test("a member can neither list nor overwrite another's message", async () => {
  const { admin, member } = await createModerationFixture();
  const feedbackId = await createFeedback(admin);

  await expectRefusal(createFeedback(member, { feedbackId }), 'forbidden');
  expect(await listItems(member, 'listOwnFeedback')).toEqual([]);
});

test('the daily quota is enforced', async () => {
  const { member } = await createModerationFixture();
  const limit = DAILY_QUOTAS.feedback;
  for (let count = 0; count < limit; count++) await createFeedback(member);

  await expectRefusal(createFeedback(member), 'dailyQuotaReached', { limit });
});

test('an answer is mailed and shown in the app, and stays out of the log', async () => {
  const { server, admin, member } = await createModerationFixture();

  await closeFeedback(admin, await createFeedback(member), 'Try a restart.');

  expect(server.sentMails).toMatchObject([
    { to: member.user.email, body: expect.stringContaining('Try a restart.') },
  ]);
  expect(await listItems(member, 'listOwnFeedback')).toMatchObject([{ answer: 'Try a restart.' }]);
  expect(await readAuditRows(server)).toMatchObject([{ action: 'answerFeedback', note: '' }]);
});

test('closing without an answer sends no mail', async () => {
  const { server, admin, member } = await createModerationFixture();

  await closeFeedback(admin, await createFeedback(member), '');

  expect(server.sentMails).toEqual([]);
});

test('an answer that could not be mailed is sent once by the daily job', async () => {
  const { server, admin, member } = await createModerationFixture();
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
  await closeFeedback(admin, await createFeedback(member), 'Try a restart.');

  await runDailyJob(server);
  await runDailyJob(server);

  expect(server.sentMails).toMatchObject([{ body: expect.stringContaining('Try a restart.') }]);
});
