import { beforeEach, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { CITY_IDS, createMember, createTestServer, setTime } from '../support/testServer';
import { createTraveler } from '../support/trips';

const PUBLIC_FIELDS = [
  'age',
  'bio',
  'displayName',
  'gender',
  'homeCity',
  'id',
  'interests',
  'isVerified',
  'languages',
  'openToLocals',
  'photoKey',
  'photoKeys',
  'travelCities',
  'travelStyle',
  'trips',
];

let server;
let viewer;

function getProfile(memberId) {
  return viewer.call('getProfile', { memberId });
}

beforeEach(async () => {
  server = createTestServer();
  viewer = await createTraveler(server, { trips: [{ audience: 'verified' }] });
});

test("another member's profile has only public fields", async () => {
  const member = await createMember(server);

  expect(Object.keys(await getProfile(member.id)).sort()).toEqual(PUBLIC_FIELDS);
});

test("the caller's own profile has only public fields", async () => {
  expect(Object.keys(await getProfile(viewer.id)).sort()).toEqual(PUBLIC_FIELDS);
});

test("the caller's own profile shows restricted trips, with no days together", async () => {
  const { trips } = await getProfile(viewer.id);

  expect(trips).toMatchObject([{ audience: 'verified', daysTogether: 0 }]);
});

test("each trip has the days that it shares with the viewer's trips", async () => {
  const member = await createTraveler(server, {
    trips: [{ cityId: CITY_IDS.porto }, { startDate: '2027-06-18', endDate: '2027-06-25' }],
  });

  const { trips } = await getProfile(member.id);

  expect(trips).toMatchObject([
    { city: { name: 'Porto' }, daysTogether: 0 },
    { city: { name: 'Lisbon' }, daysTogether: 3 },
  ]);
});

test('omits past trips', async () => {
  const member = await createTraveler(server);

  setTime(server, '2027-06-21T00:00:00Z');

  expect((await getProfile(member.id)).trips).toEqual([]);
});

test.each(['pending', 'suspended', 'deleted'])('a %s member is not available', async (status) => {
  const member = await createMember(server, { status });

  await expectRefusal(getProfile(member.id), 'notAvailable');
});

test('a member who blocked the viewer is not available', async () => {
  const member = await createMember(server);

  await member.call('setBlocked', { memberId: viewer.id, blocked: true });

  await expectRefusal(getProfile(member.id), 'notAvailable');
});

test('a missing member is not available', async () => {
  await expectRefusal(getProfile('missing'), 'notAvailable');
});
