import { beforeAll, describe, expect, test, vi } from 'vitest';

import { findOrCreateAccount } from '../../../functions/src/accounts/findOrCreateAccount';
import { readDevicesOfMember } from '../../../functions/src/push/devices';
import { readConversation } from '../connections/support';
import { createActiveMember } from '../support/activeMember';
import { expectRefusal } from '../support/expectRefusal';
import { createModerationFixture, decideOnMember } from '../support/moderation';
import { readUser } from '../support/testServer';

describe('at once, a deletion', () => {
  let server, admin, member, friend;

  beforeAll(async () => {
    ({ server, admin, member, friend } = await createActiveMember());
    vi.spyOn(server.auth, 'revokeRefreshTokens');
    await member.call('deleteAccount', {});
  });

  test('revokes the sign-ins and refuses the current token', async () => {
    expect(server.auth.revokeRefreshTokens).toHaveBeenCalledWith(member.id);
    await expectRefusal(member.call('exportData', {}), 'unauthenticated');
  });

  test('removes the device tokens', async () => {
    expect(await readDevicesOfMember(server, member.id)).toEqual([]);
  });

  test('ends the conversations', async () => {
    expect((await readConversation(server, member, friend)).state).toBe('ended');
  });

  test('withdraws the ID check and the support messages', async () => {
    expect(await admin.call('getQueueCounts', {})).toMatchObject({ idChecks: 0, feedback: 0 });
  });
});

test('a deletion stands even if revoking the sign-ins fails', async () => {
  const { server, member } = await createModerationFixture();
  vi.spyOn(server.auth, 'revokeRefreshTokens').mockRejectedValue(new Error('Auth is down'));

  await member.call('deleteAccount', {});

  expect(await readUser(server, member)).toMatchObject({
    status: 'deleted',
    deletedAt: server.now,
  });
});

test('a suspension survives deletion after an alias of the mailbox was restored', async () => {
  const { server, admin, member } = await createModerationFixture();
  const { email } = member.user;
  await decideOnMember(admin, 'suspendMember', member);
  const aliasAccount = await findOrCreateAccount(server, email.replace('@', '+alias@'));
  await decideOnMember(admin, 'restoreMember', aliasAccount);

  await member.call('deleteAccount', {});

  expect((await findOrCreateAccount(server, email)).status).toBe('suspended');
});
