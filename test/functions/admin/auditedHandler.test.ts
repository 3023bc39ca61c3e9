import { describe, expect, test } from 'vitest';

import { adminContract } from '../../../domain/contract';
import { createAuditedHandler } from '../../../functions/src/admin/auditedHandler';
import { getUsers } from '../../../functions/src/members/collections';
import { expectRefusal } from '../support/expectRefusal';
import {
  createFeedback,
  createModerationFixture,
  createNamedMember,
  decideOnMember,
  listItems,
  readAuditRows,
  reportMember,
  submitIdCheck,
} from '../support/moderation';
import {
  advanceTime,
  createMember,
  createTestServer,
  patchUser,
  readUser,
} from '../support/testServer';

async function arrangeStatus(server, subject, status) {
  await patchUser(server, subject.id, { status });
  return {};
}

/** For each mutating operation, puts `subject` in a state to decide and returns the extra input. */
const ARRANGERS = {
  approveProfile: (server, subject) => arrangeStatus(server, subject, 'pending'),
  rejectProfile: (server, subject) => arrangeStatus(server, subject, 'pending'),
  restoreMember: (server, subject) => arrangeStatus(server, subject, 'suspended'),
  suspendMember: () => ({}),
  correctProfile: () => ({ birthDate: '1990-01-01', gender: 'male' }),
  decideIdCheck: async (server, subject) => ({
    ...(await submitIdCheck(server, subject)),
    decision: 'verified',
  }),
  resolveReport: async (server, subject) => ({
    reportId: await reportMember(await createMember(server), subject),
    resolution: 'suspendMember',
  }),
  closeFeedback: async (_server, subject) => ({
    feedbackId: await createFeedback(subject),
    answer: 'Done.',
  }),
};

async function arrangeInput(server, operation, subject) {
  const extraInput = await ARRANGERS[operation](server, subject);
  const { revision } = await readUser(server, subject);
  return { memberId: subject.id, revision, note: 'A note', ...extraInput };
}

describe('a member', () => {
  const server = createTestServer();

  test.each(Object.keys(adminContract))('is refused %s', async (operation) => {
    const member = await createMember(server);

    await expectRefusal(member.call(operation, {}), 'forbidden');
  });
});

test('every mutating admin operation is in the table', () => {
  const mutations = Object.keys(adminContract).filter((name) => !/^(get|list|search)/.test(name));

  expect(Object.keys(ARRANGERS).sort()).toEqual(mutations.sort());
});

test.each(Object.keys(ARRANGERS))('%s and its retry write one audit row', async (operation) => {
  const { server, admin, member } = await createModerationFixture();
  const input = await arrangeInput(server, operation, member);

  await admin.call(operation, input);
  await admin.call(operation, input);

  expect(await readAuditRows(server)).toMatchObject([
    { adminId: admin.id, subjectId: member.id, note: 'A note', createdAt: server.now },
  ]);
  expect(server.sentMails.length).toBeLessThanOrEqual(1);
});

test.each(Object.keys(ARRANGERS))("%s refuses the admin's own case", async (operation) => {
  const { server, admin } = await createModerationFixture();
  const input = await arrangeInput(server, operation, admin);
  const { revision } = await patchUser(server, admin.id, { status: 'approved' });

  await expectRefusal(admin.call(operation, { ...input, revision }), 'ownCase');
  expect(await readAuditRows(server)).toEqual([]);
});

test.each(Object.keys(ARRANGERS))('%s by a second admin is stale', async (operation) => {
  const { server, admin, member } = await createModerationFixture();
  const secondAdmin = await createMember(server, { role: 'admin' });
  const input = await arrangeInput(server, operation, member);
  await admin.call(operation, input);

  await expectRefusal(secondAdmin.call(operation, input), 'staleState');
  expect(await readAuditRows(server)).toHaveLength(1);
});

test('two admins deciding at once give one outcome and one row', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  const secondAdmin = await createMember(server, { role: 'admin' });
  const input = { memberId: member.id, revision: member.user.revision, note: 'A reason' };

  const [approval, rejection] = await Promise.allSettled([
    admin.call('approveProfile', input),
    secondAdmin.call('rejectProfile', input),
  ]);

  const isApproved = approval.status === 'fulfilled';
  expect((isApproved ? rejection : approval).reason.details.reason).toBe('staleState');
  expect((await readUser(server, member)).status).toBe(isApproved ? 'approved' : 'rejected');
  expect(await readAuditRows(server)).toMatchObject([
    { action: isApproved ? 'approveProfile' : 'rejectProfile' },
  ]);
  expect(server.sentMails).toHaveLength(1);
});

test('a decision whose write fails at commit leaves no audit row', async () => {
  const { server, admin, member } = await createModerationFixture();
  const handleRequest = createAuditedHandler('suspendMember', async (_context, transaction) => ({
    auditEntry: { subjectId: member.id },
    isCurrent: true,
    apply: () => transaction.update(getUsers(server.db).doc('missing'), { status: 'suspended' }),
  }));

  await expect(handleRequest({ ...server, caller: admin.user }, {})).rejects.toThrow('NOT_FOUND');
  expect(await readAuditRows(server)).toEqual([]);
});

test('the log lists the newest row first, with current names', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  const otherMember = await createNamedMember(server, 'Noor');
  await decideOnMember(admin, 'approveProfile', member);
  advanceTime(server, { minutes: 1 });
  await decideOnMember(admin, 'suspendMember', otherMember, { note: 'Spam' });
  await member.call('deleteAccount', {});

  expect(await listItems(admin, 'listAdminActions')).toMatchObject([
    { action: 'suspendMember', admin: { displayName: 'Robin' }, subject: { displayName: 'Noor' } },
    { action: 'approveProfile', subject: null },
  ]);
});
