import { expect, test, vi } from 'vitest';

import { PAGE_SIZE } from '../../../domain/limits';
import { cloneMembers } from '../../../dev/seed/wallFactories';
import { expectRefusal } from '../support/expectRefusal';
import { createModerationFixture, decideOnMember, listItems } from '../support/moderation';
import {
  advanceTime,
  buildProfileInput,
  createMember,
  readUser,
  storeMedia,
} from '../support/testServer';

function saveBio(server, member, bio) {
  const photoKeys = [storeMedia(server, 'profile', member.id)];
  return member.call('saveProfile', buildProfileInput({ bio, photoKeys }));
}

test('the queue holds submitted profiles, oldest first', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  await createMember(server, { profile: null });
  advanceTime(server, { hours: 1 });
  const laterMember = await createMember(server, { status: 'pending' });

  expect(await listItems(admin, 'listPendingProfiles')).toMatchObject([
    { id: member.id, profile: member.user.profile },
    { id: laterMember.id },
  ]);
  expect(await admin.call('getQueueCounts', {})).toMatchObject({ profiles: 2 });
});

test('the queue continues on a second page', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  await cloneMembers(server, member.user, PAGE_SIZE);

  const { nextCursor } = await admin.call('listPendingProfiles', {});

  expect(await listItems(admin, 'listPendingProfiles', { cursor: nextCursor })).toHaveLength(1);
});

test('an approval is stored and mailed', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });

  await decideOnMember(admin, 'approveProfile', member, { note: 'Internal remark' });

  expect((await readUser(server, member)).status).toBe('approved');
  expect(server.sentMails).toEqual([
    {
      to: member.user.email,
      subject: 'Your Wayfellow profile is approved',
      body: expect.not.stringContaining('Internal remark'),
    },
  ]);
});

test('a rejection needs a reason', async () => {
  const { admin, member } = await createModerationFixture({ status: 'pending' });

  await expectRefusal(decideOnMember(admin, 'rejectProfile', member, { note: ' ' }), 'required');
});

test('the reason for a rejection reaches the member as typed', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  const note = 'Remove <b>{{name}}</b> & $t(push.request)';

  await decideOnMember(admin, 'rejectProfile', member, { note });

  expect(await readUser(server, member)).toMatchObject({ status: 'rejected', rejectReason: note });
  expect(server.sentMails[0].body).toContain(note);
});

test('a name is not interpreted in the greeting', async () => {
  const displayName = '$t(push.request) {{name}}';
  const { server, admin, member } = await createModerationFixture({
    status: 'pending',
    profile: { displayName },
  });

  await decideOnMember(admin, 'approveProfile', member);

  expect(server.sentMails[0].body).toContain(`Hi ${displayName},`);
});

test('a rejected profile returns to the queue when it is submitted again', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  await decideOnMember(admin, 'rejectProfile', member, { note: 'Say more.' });

  await saveBio(server, member, 'More.');

  expect(await listItems(admin, 'listPendingProfiles')).toMatchObject([{ id: member.id }]);
});

test('a profile that was edited during the review is not approved unseen', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  const [{ revision }] = await listItems(admin, 'listPendingProfiles');

  await saveBio(server, member, 'Buy my tours.');

  await expectRefusal(decideOnMember(admin, 'approveProfile', member, { revision }), 'staleState');
});

test('an account without a profile cannot be approved', async () => {
  const { server, admin } = await createModerationFixture();
  const newcomer = await createMember(server, { profile: null });

  await expectRefusal(decideOnMember(admin, 'approveProfile', newcomer), 'staleState');
});

test('a mail failure does not fail the decision', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  vi.spyOn(server.mail, 'send').mockRejectedValue(new Error('SMTP is down'));

  await decideOnMember(admin, 'approveProfile', member);

  expect((await readUser(server, member)).status).toBe('approved');
});
