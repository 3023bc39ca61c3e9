import { beforeAll, describe, expect, test } from 'vitest';

import { findOrCreateAccount } from '../../../functions/src/accounts/findOrCreateAccount';
import { runDailyJob } from '../../../functions/src/jobs/runDailyJob';
import { connectMembers, readConversation, setBlocked } from '../connections/support';
import { expectRefusal } from '../support/expectRefusal';
import {
  createModerationFixture,
  createNamedMember,
  decideOnMember,
  listItems,
} from '../support/moderation';
import { advanceTime, createMember, readUser } from '../support/testServer';
import { saveTrip, searchMemberIds } from '../support/trips';

describe('suspension', () => {
  test('ends access at once and is mailed', async () => {
    const { server, admin, member } = await createModerationFixture();

    await decideOnMember(admin, 'suspendMember', member);

    await expectRefusal(member.call('listPosts', {}), 'notApproved');
    expect(server.sentMails).toMatchObject([{ subject: 'Your Wayfellow account is suspended' }]);
  });

  test("ends an admin's access to the console", async () => {
    const { admin, member } = await createModerationFixture({ role: 'admin' });

    await decideOnMember(admin, 'suspendMember', member);

    await expectRefusal(member.call('getQueueCounts', {}), 'notApproved');
  });

  test('reaches a member who blocked the admin', async () => {
    const { server, admin, member } = await createModerationFixture();
    await setBlocked(member, admin, true);

    await decideOnMember(admin, 'suspendMember', member);

    expect((await readUser(server, member)).status).toBe('suspended');
  });

  test('makes conversations unavailable until it is lifted', async () => {
    const { server, admin, member } = await createModerationFixture();
    await connectMembers(member, admin);

    await decideOnMember(admin, 'suspendMember', member);
    expect((await readConversation(server, member, admin)).state).toBe('unavailable');

    await decideOnMember(admin, 'restoreMember', member);
    expect((await readConversation(server, member, admin)).state).toBe('open');
  });

  test.each(['approved', 'pending', 'rejected'])(
    'lifts to the earlier status %s',
    async (status) => {
      const { server, admin, member } = await createModerationFixture({ status });
      await decideOnMember(admin, 'suspendMember', member);

      await decideOnMember(admin, 'restoreMember', member);

      expect((await readUser(server, member)).status).toBe(status);
    },
  );

  test('survives deleting and rejoining, and can then be lifted', async () => {
    const { server, admin, member } = await createModerationFixture();
    await decideOnMember(admin, 'suspendMember', member);
    await member.call('deleteAccount', {});
    await runDailyJob(server);

    const newAccount = await findOrCreateAccount(server, member.user.email);
    expect(newAccount.status).toBe('suspended');

    await decideOnMember(admin, 'restoreMember', newAccount);
    expect((await readUser(server, newAccount)).status).toBe('pending');
  });
});

describe('correction', () => {
  test('changes what Discover filters on', async () => {
    const { admin, member } = await createModerationFixture();
    await saveTrip(member);

    await decideOnMember(admin, 'correctProfile', member, {
      birthDate: '1960-01-01',
      gender: 'nonbinary',
    });

    const filters = { genders: ['nonbinary'], minAge: 67, maxAge: 67 };
    expect(await searchMemberIds(admin, { filters })).toEqual([member.id]);
  });

  test('refuses an age under 18', async () => {
    const { admin, member } = await createModerationFixture();
    const input = { birthDate: '2009-06-02', gender: 'female' };

    await expectRefusal(decideOnMember(admin, 'correctProfile', member, input), 'underage');
  });
});

describe('lookup', () => {
  let admin;
  let referredMember;

  beforeAll(async () => {
    const fixture = await createModerationFixture({ status: 'deleted' });
    const { server } = fixture;
    admin = fixture.admin;
    await createNamedMember(server, 'Inês Sørensen-Silva', { email: 'wanderer.77@mail.test' });
    advanceTime(server, { hours: 1 });
    await createMember(server, { email: 'newcomer@mail.test', profile: null });
    advanceTime(server, { hours: 1 });
    referredMember = await createNamedMember(server, 'Rui Silva', {
      email: 'rui@mail.test',
      status: 'suspended',
      referredBy: admin.id,
    });
  });

  test.each([
    ['  INES ', ['wanderer.77@mail.test']],
    ['sorens', ['wanderer.77@mail.test']],
    ['silva', ['rui@mail.test', 'wanderer.77@mail.test']],
    ['silva, rui', ['rui@mail.test']],
    ['Wanderer.77@Mail.test', ['wanderer.77@mail.test']],
    ['newcomer', ['newcomer@mail.test']],
    ['rui@other.test', []],
    ['mia', []],
    ['?!', []],
  ])('the query "%s" finds %j', async (query, expectedEmails) => {
    const members = await listItems(admin, 'searchMembers', { query });

    expect(members.map(({ email }) => email)).toEqual(expectedEmails);
  });

  test('an empty query lists the newest member first, with their referrer', async () => {
    const [newestMember] = await listItems(admin, 'searchMembers', { query: '' });

    expect(newestMember).toMatchObject({
      id: referredMember.id,
      referrer: { displayName: 'Robin' },
    });
  });

  test('a missing member is not available', async () => {
    await expectRefusal(admin.call('getMember', { memberId: 'missing' }), 'notAvailable');
  });
});
