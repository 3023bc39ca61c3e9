import { beforeEach, describe, expect, test } from 'vitest';

import { getUsers } from '../../../functions/src/members/collections';
import { sendAction, setBlocked } from '../connections/support';
import { expectRefusal } from '../support/expectRefusal';
import { createMember, patchUser } from '../support/testServer';
import { saveTrip } from '../support/trips';
import { createConnectedPair } from './support';

let server, ana, ben;
beforeEach(async () => {
  ({ server, ana, ben } = await createConnectedPair());
});

const listPartners = (member) => ana.call('listChatPartners', { memberIds: [member.id] });
const getPartner = (member) => ana.call('getChatPartner', { memberId: member.id });

test('a partner is listed with their summary only', async () => {
  expect(await listPartners(ben)).toEqual([
    {
      memberId: ben.id,
      member: { id: ben.id, displayName: 'Alex', photoKey: null, isVerified: false },
    },
  ]);
});

test('a former connection is still listed', async () => {
  await sendAction(ben, 'disconnect', ana);

  expect(await listPartners(ben)).toMatchObject([{ member: { id: ben.id } }]);
});

test.each([
  ['deleted', () => ben.call('deleteAccount', {})],
  ['erased', () => getUsers(server.db).doc(ben.id).delete()],
])('a partner whose account is %s has no member', async (_, removeAccount) => {
  await removeAccount();

  expect(await getPartner(ben)).toEqual({ memberId: ben.id, member: null, overlap: null });
});

test('a member without a conversation is not available', async () => {
  await expectRefusal(getPartner(await createMember(server)), 'notAvailable');
});

test.each([
  ['blocked the caller', () => setBlocked(ben, ana, true)],
  ['is blocked', () => setBlocked(ana, ben, true)],
  ['is suspended', () => patchUser(server, ben.id, { status: 'suspended' })],
])('a partner who %s is omitted', async (_, hidePartner) => {
  await hidePartner();

  expect(await listPartners(ben)).toEqual([]);
});

describe('the overlap', () => {
  beforeEach(() => saveTrip(ana));

  test('names the city and the days together', async () => {
    await saveTrip(ben, { startDate: '2027-06-15', endDate: '2027-06-25' });

    expect((await getPartner(ben)).overlap).toMatchObject({
      cities: [{ name: 'Lisbon' }],
      daysTogether: 6,
    });
  });

  test("respects the trip's audience", async () => {
    await saveTrip(ben, { audience: 'verified' });

    expect((await getPartner(ben)).overlap).toBeNull();
  });
});
