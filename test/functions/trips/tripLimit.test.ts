import { beforeEach, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { createMember, createTestServer } from '../support/testServer';
import { insertTrips, saveTrip } from '../support/trips';

const PAST_RANGE = { startDate: '2027-05-25', endDate: '2027-05-31' };

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createMember(server);
});

test('refuses a 21st upcoming trip', async () => {
  await insertTrips(server, member, 20);

  await expectRefusal(saveTrip(member), 'tripLimitReached', { limit: 20 });
});

test('a trip can be edited at the limit', async () => {
  const [tripId] = await insertTrips(server, member, 20);

  expect(await saveTrip(member, { tripId, notes: 'Edited' })).toMatchObject({ notes: 'Edited' });
});

test('trips that ended yesterday do not count toward the limit', async () => {
  await insertTrips(server, member, 20, PAST_RANGE);

  await saveTrip(member);

  expect(await member.call('listUpcomingTrips', {})).toHaveLength(1);
});

test('a past trip cannot be extended into the future at the limit', async () => {
  const [tripId] = await insertTrips(server, member, 1, PAST_RANGE);
  await insertTrips(server, member, 20);

  const call = saveTrip(member, { tripId, startDate: PAST_RANGE.startDate });

  await expectRefusal(call, 'tripLimitReached');
});

test('simultaneous saves never pass 20 trips for one member', async () => {
  await insertTrips(server, member, 19);

  const results = await Promise.allSettled([saveTrip(member), saveTrip(member), saveTrip(member)]);

  const refusals = results.flatMap((result) => result.reason?.details.reason ?? []);
  expect(refusals).toEqual(['tripLimitReached', 'tripLimitReached']);
  expect(await member.call('listUpcomingTrips', {})).toHaveLength(20);
});
