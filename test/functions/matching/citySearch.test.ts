import { beforeEach, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { CITY_IDS, createMember, createTestServer, setTime } from '../support/testServer';
import { createTraveler, saveTrip, searchMatches, searchMemberIds } from '../support/trips';

const LOCAL_PROFILE = { homeCityId: CITY_IDS.lisbon, openToLocals: true };

let server;
let viewer;

beforeEach(async () => {
  server = createTestServer();
  viewer = await createMember(server);
});

test('a card has the member, the trip, the shared days and the reason', async () => {
  const traveler = await createTraveler(server);

  const { items } = await searchMatches(viewer, { startDate: '2027-06-18', endDate: '2027-06-25' });

  expect(items).toEqual([
    {
      member: {
        id: traveler.id,
        displayName: 'Alex',
        age: 32,
        photoKey: null,
        isVerified: false,
        homeCity: traveler.user.profile.homeCity,
      },
      overlaps: [
        {
          city: expect.objectContaining({ name: 'Lisbon' }),
          trip: {
            startDate: '2027-06-10',
            endDate: '2027-06-20',
            type: 'solo',
            seekingCompanions: false,
          },
          viewerRange: { startDate: '2027-06-18', endDate: '2027-06-25' },
          sharedRange: { startDate: '2027-06-18', endDate: '2027-06-20' },
        },
      ],
      daysTogether: 3,
      localCity: null,
      reason: { kind: 'interests', interests: ['hiking'] },
    },
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in %s, a trip from 10 to 20 June matches a search from the 20th but not from the 21st',
  async (timeZone) => {
    await createTraveler(server);
    const member = await createMember(server, { timeZone });

    const from20th = await searchMatches(member, {
      startDate: '2027-06-20',
      endDate: '2027-06-25',
    });
    const from21st = await searchMatches(member, {
      startDate: '2027-06-21',
      endDate: '2027-06-25',
    });

    expect(from20th.items).toMatchObject([
      { overlaps: [{ trip: { startDate: '2027-06-10', endDate: '2027-06-20' } }] },
    ]);
    expect(from21st.items).toEqual([]);
  },
);

test('never finds the viewer', async () => {
  await saveTrip(viewer);

  expect(await searchMatches(viewer)).toMatchObject({ items: [], travelerCount: 0 });
});

test('a member with two overlapping trips gets one card, with each day counted once', async () => {
  await createTraveler(server, { trips: [{ endDate: '2027-06-15' }, { startDate: '2027-06-13' }] });

  const page = await searchMatches(viewer);

  expect(page).toMatchObject({ items: [{ daysTogether: 11 }], travelerCount: 1 });
});

test('hides a past trip before the index is pruned', async () => {
  await createTraveler(server);

  setTime(server, '2027-06-21T00:00:00Z');

  expect(await searchMemberIds(viewer, { endDate: '2027-06-25' })).toEqual([]);
});

test('a block hides both members from each other, counts included', async () => {
  const [blocker, blocked] = await Promise.all([createTraveler(server), createTraveler(server)]);

  await blocker.call('setBlocked', { memberId: blocked.id, blocked: true });

  expect(await searchMatches(blocker)).toMatchObject({ items: [], travelerCount: 0 });
  expect(await searchMatches(blocked)).toMatchObject({ items: [], travelerCount: 0 });
});

test('checks the live status of each card, whatever the index says', async () => {
  const traveler = await createTraveler(server);

  await server.db.doc(`users/${traveler.id}`).update({ status: 'suspended' });

  expect(await searchMemberIds(viewer)).toEqual([]);
});

test('the locals option adds residents who are open to visitors, counted apart', async () => {
  const traveler = await createTraveler(server);
  const local = await createMember(server, { profile: LOCAL_PROFILE });
  await createMember(server, { profile: { ...LOCAL_PROFILE, openToLocals: false } });

  const page = await searchMatches(viewer, { filters: { includeLocals: true } });

  expect(page).toMatchObject({
    items: [
      { member: { id: traveler.id }, localCity: null },
      { member: { id: local.id }, localCity: { name: 'Lisbon' }, overlaps: [], daysTogether: 0 },
    ],
    travelerCount: 1,
    localCount: 1,
    suggestions: null,
  });
});

test('an empty result counts what nearby dates, no filters and locals would find', async () => {
  const verification = 'verified';
  await Promise.all([
    createTraveler(server, {
      verification,
      trips: [{ startDate: '2027-06-02', endDate: '2027-06-03' }],
    }),
    createTraveler(server, {
      verification,
      trips: [{ startDate: '2027-06-27', endDate: '2027-06-30' }],
    }),
    createTraveler(server, {
      verification,
      trips: [{ startDate: '2027-06-28', endDate: '2027-06-30' }],
    }),
    createTraveler(server),
    createMember(server, { verification, profile: LOCAL_PROFILE }),
    createMember(server, { profile: LOCAL_PROFILE }),
  ]);

  const { suggestions } = await searchMatches(viewer, { filters: { verifiedOnly: true } });

  expect(suggestions).toEqual({ nearbyDatesCount: 2, unfilteredCount: 1, localCount: 1 });
});

test('a better match who arrives between two pages causes no repeat or gap', async () => {
  const travelers = await Promise.all(Array.from({ length: 22 }, () => createTraveler(server)));
  const first = await searchMatches(viewer);

  await createTraveler(server, { trips: [{ seekingCompanions: true }] });
  const second = await searchMatches(viewer, { cursor: first.nextCursor });

  const memberIds = [...first.items, ...second.items].map((match) => match.member.id);
  expect(memberIds).toEqual(travelers.map((traveler) => traveler.id).sort());
  expect(second.nextCursor).toBeNull();
});

test.each([
  ['unknownCity', { cityId: '1' }],
  ['endBeforeStart', { endDate: '2027-06-09' }],
  ['rangeTooLong', { endDate: '2028-06-10' }],
  ['invalidInput', { cursor: 'not a cursor' }],
  ['invalidInput', { filters: { minAge: 40, maxAge: 30 } }],
])('refuses with %s a search for %j', async (reason, options) => {
  await expectRefusal(searchMatches(viewer, options), reason);
});

test.each(['0000-01-01', '9999-12-31'])('a search for %s finds nobody', async (day) => {
  await createTraveler(server);

  const page = await searchMatches(viewer, { startDate: day, endDate: day });

  expect(page).toMatchObject({ items: [], suggestions: { nearbyDatesCount: 0 } });
});
