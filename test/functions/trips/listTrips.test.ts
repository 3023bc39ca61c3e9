import { beforeEach, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { CITY_IDS, createMember, createTestServer, setTime } from '../support/testServer';
import { createTraveler, insertTrips, searchMatches } from '../support/trips';

let server;

beforeEach(() => {
  server = createTestServer();
});

test('lists upcoming trips by start date', async () => {
  const member = await createTraveler(server, {
    trips: [{ startDate: '2027-06-12', endDate: '2027-06-13' }, { startDate: '2027-06-05' }],
  });

  const trips = await member.call('listUpcomingTrips', {});

  expect(trips.map((trip) => trip.startDate)).toEqual(['2027-06-05', '2027-06-12']);
});

test.each([
  { timeZone: 'America/Los_Angeles', upcomingCount: 1, pastCount: 0 },
  { timeZone: 'Pacific/Kiritimati', upcomingCount: 0, pastCount: 1 },
])(
  'a trip is past only once its last day is over in $timeZone',
  async ({ timeZone, upcomingCount, pastCount }) => {
    const member = await createTraveler(server, { timeZone });

    setTime(server, '2027-06-21T02:00:00Z');

    expect(await member.call('listUpcomingTrips', {})).toHaveLength(upcomingCount);
    expect((await member.call('listPastTrips', {})).items).toHaveLength(pastCount);
  },
);

test('pages past trips with equal end dates without repeats or gaps', async () => {
  const member = await createMember(server);
  const tripIds = await insertTrips(server, member, 23);
  setTime(server, '2027-07-01T12:00:00Z');

  const first = await member.call('listPastTrips', {});
  const second = await member.call('listPastTrips', { cursor: first.nextCursor });

  expect([...first.items, ...second.items].map((trip) => trip.id).sort()).toEqual(tripIds.sort());
  expect(second).toMatchObject({ totalCount: 23, nextCursor: null });
});

test('refuses a malformed cursor for past trips', async () => {
  const member = await createMember(server);

  await expectRefusal(member.call('listPastTrips', { cursor: '2027-06-01.a/b' }), 'invalidInput');
});

test("a trip's count and top travelers are those of the same search", async () => {
  const viewer = await createTraveler(server, { trips: [{}] });
  const trips = [
    { startDate: '2027-06-11' },
    { startDate: '2027-06-14' },
    { startDate: '2027-06-17' },
    { startDate: '2027-06-20' },
    { startDate: '2027-06-21', endDate: '2027-06-22' },
    { cityId: CITY_IDS.porto },
  ];
  await Promise.all(trips.map((trip) => createTraveler(server, { trips: [trip] })));

  const summaries = await viewer.call('listTripMatches', {});

  const { items, travelerCount } = await searchMatches(viewer);
  const topTravelers = items.slice(0, 3).map(({ member }) => ({ id: member.id }));
  expect(travelerCount).toBe(4);
  expect(summaries).toMatchObject([{ tripId: viewer.tripIds[0], travelerCount, topTravelers }]);
});

test('a member with no trips has no trip matches', async () => {
  const member = await createMember(server);

  expect(await member.call('listTripMatches', {})).toEqual([]);
});
