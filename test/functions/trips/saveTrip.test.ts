import { beforeEach, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { CITY_IDS, createMember, createTestServer, setTime } from '../support/testServer';
import { buildTripInput, saveTrip, searchMemberIds } from '../support/trips';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createMember(server, { timeZone: 'America/Los_Angeles' });
});

test('returns the saved trip with its city label', async () => {
  const trip = await saveTrip(member, { tripId: 'trip-1', notes: ' Tram 28 ' });

  expect(trip).toEqual({
    id: 'trip-1',
    city: { id: CITY_IDS.lisbon, name: 'Lisbon', country: expect.any(String) },
    startDate: '2027-06-10',
    endDate: '2027-06-20',
    type: 'solo',
    seekingCompanions: false,
    audience: 'everyone',
    notes: 'Tram 28',
  });
});

test('a save sent twice creates one trip', async () => {
  const input = buildTripInput();

  await member.call('saveTrip', input);
  await member.call('saveTrip', input);

  expect(await member.call('listUpcomingTrips', {})).toHaveLength(1);
});

test('at 02:00 UTC on 10 June a member in Los Angeles can start a trip on 9 June', async () => {
  setTime(server, '2027-06-10T02:00:00Z');

  const trip = await saveTrip(member, { startDate: '2027-06-09' });

  expect(trip.startDate).toBe('2027-06-09');
});

test('at 02:00 UTC on 10 June a member in Los Angeles cannot start a trip on 8 June', async () => {
  setTime(server, '2027-06-10T02:00:00Z');

  const call = saveTrip(member, { startDate: '2027-06-08', notes: 'Tram 28' });

  await expectRefusal(call, 'startInPast', { field: 'startDate' });
});

test.each([
  ['endBeforeStart', { endDate: '2027-06-09' }],
  ['rangeTooLong', { endDate: '2028-06-10' }],
  ['startTooFarAhead', { startDate: '2030-06-02', endDate: '2030-06-03' }],
  ['invalidDate', { endDate: '2027-06-31' }],
  ['unknownCity', { cityId: '1' }],
  ['textTooLong', { notes: 'x'.repeat(1001) }],
])('refuses a trip with %s', async (reason, overrides) => {
  await expectRefusal(saveTrip(member, overrides), reason);
});

test('a trip under way can be edited', async () => {
  const { id: tripId } = await saveTrip(member);
  setTime(server, '2027-06-15T12:00:00Z');

  const trip = await saveTrip(member, { tripId, endDate: '2027-06-25' });

  expect(trip).toMatchObject({ startDate: '2027-06-10', endDate: '2027-06-25' });
});

test('the changed start of a trip under way is checked again', async () => {
  const { id: tripId } = await saveTrip(member);
  setTime(server, '2027-06-15T12:00:00Z');

  await expectRefusal(saveTrip(member, { tripId, startDate: '2027-06-11' }), 'startInPast');
});

test('refuses the same-gender audience for an undisclosed gender', async () => {
  const author = await createMember(server, { profile: { gender: 'undisclosed' } });

  await expectRefusal(saveTrip(author, { audience: 'verifiedSameGender' }), 'audienceUnavailable');
});

test.each(['saveTrip', 'deleteTrip'])("%s refuses another member's trip id", async (operation) => {
  const trip = await saveTrip(member);
  const other = await createMember(server);

  const call = other.call(operation, buildTripInput({ tripId: trip.id, notes: 'Changed' }));

  await expectRefusal(call, 'notAvailable');
  expect(await member.call('listUpcomingTrips', {})).toEqual([trip]);
});

test('a trip moved to another city is found only there', async () => {
  const viewer = await createMember(server);
  const { id: tripId } = await saveTrip(member);

  await saveTrip(member, { tripId, cityId: CITY_IDS.porto });

  expect(await searchMemberIds(viewer)).toEqual([]);
  expect(await searchMemberIds(viewer, { cityId: CITY_IDS.porto })).toEqual([member.id]);
});

test('a deleted trip leaves Discover', async () => {
  const viewer = await createMember(server);
  const { id: tripId } = await saveTrip(member);

  await member.call('deleteTrip', { tripId });

  expect(await searchMemberIds(viewer)).toEqual([]);
});

test('a save that arrives after the delete does not restore the trip', async () => {
  const { id: tripId } = await saveTrip(member);
  await member.call('deleteTrip', { tripId });

  await expectRefusal(saveTrip(member, { tripId }), 'tripDeleted');

  expect(await member.call('listUpcomingTrips', {})).toEqual([]);
});

test('a delete sent twice succeeds', async () => {
  const { id: tripId } = await saveTrip(member);

  await member.call('deleteTrip', { tripId });
  await member.call('deleteTrip', { tripId });

  expect(await member.call('listUpcomingTrips', {})).toEqual([]);
});
