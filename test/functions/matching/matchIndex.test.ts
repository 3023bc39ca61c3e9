import { beforeEach, expect, test } from 'vitest';

import { PAGE_SOFT_CAP } from '../../../functions/src/matching/choosePage';
import { eraseTripData } from '../../../functions/src/trips/eraseTripData';
import { CITY_IDS, createMember, createTestServer, patchUser } from '../support/testServer';
import { createTraveler, saveTrip, searchMatches, searchMemberIds } from '../support/trips';
import { getLisbonPage, readPageMemberIds } from './indexPages';

let server;

beforeEach(() => {
  server = createTestServer();
});

test('50 simultaneous saves in one city all succeed', async () => {
  const [viewer, ...members] = await Promise.all(
    Array.from({ length: 51 }, () => createMember(server)),
  );

  await Promise.all(members.map((member) => saveTrip(member)));

  expect(await searchMatches(viewer)).toMatchObject({ travelerCount: 50 });
});

test('the entry after the one that fills a page goes to the next page', async () => {
  const first = await createTraveler(server);
  await getLisbonPage(server, 0).update({ entryCount: PAGE_SOFT_CAP - 1 });

  const second = await createTraveler(server);
  const third = await createTraveler(server);

  expect(await readPageMemberIds(server, 0)).toEqual([first.id, second.id].sort());
  expect(await readPageMemberIds(server, 1)).toEqual([third.id]);
});

test('a search covers every page of the city', async () => {
  const first = await createTraveler(server);
  await getLisbonPage(server, 0).update({ entryCount: PAGE_SOFT_CAP });
  const second = await createTraveler(server);

  expect(await searchMemberIds(await createMember(server))).toEqual([first.id, second.id].sort());
});

test('a member on a full page stays there when they add a trip', async () => {
  const member = await createTraveler(server);
  await getLisbonPage(server, 0).update({ entryCount: PAGE_SOFT_CAP });

  await saveTrip(member, { startDate: '2027-08-01', endDate: '2027-08-05' });

  expect(await readPageMemberIds(server, 0)).toEqual([member.id]);
  expect(await readPageMemberIds(server, 1)).toEqual([]);
});

test('a removed entry frees its slot on a full page', async () => {
  const first = await createTraveler(server);
  await getLisbonPage(server, 0).update({ entryCount: PAGE_SOFT_CAP });

  await first.call('deleteTrip', { tripId: first.tripIds[0] });
  const second = await createTraveler(server);

  expect(await readPageMemberIds(server, 0)).toEqual([second.id]);
});

test("a suspension removes only that member's entry", async () => {
  const [suspended, other] = await Promise.all([createTraveler(server), createTraveler(server)]);

  await patchUser(server, suspended.id, { status: 'suspended' });

  expect(await readPageMemberIds(server, 0)).toEqual([other.id]);
});

test('a save at the same time as a suspension leaves no entry', async () => {
  const member = await createTraveler(server);

  // The save is refused if the suspension commits first.
  const save = Promise.allSettled([saveTrip(member)]);
  await Promise.all([save, patchUser(server, member.id, { status: 'suspended' })]);

  expect(await readPageMemberIds(server, 0)).toEqual([]);
});

test('lifting a suspension restores the entry', async () => {
  const member = await createTraveler(server);
  await patchUser(server, member.id, { status: 'suspended' });

  await patchUser(server, member.id, { status: 'approved' });

  expect(await readPageMemberIds(server, 0)).toEqual([member.id]);
});

test('a pending local has no entry', async () => {
  const profile = { homeCityId: CITY_IDS.lisbon, openToLocals: true };

  await createMember(server, { profile, status: 'pending' });

  expect(await readPageMemberIds(server, 0)).toEqual([]);
});

test('a change to fields outside the index writes no page', async () => {
  const member = await createTraveler(server);
  // Any write to the page would create it again.
  await getLisbonPage(server, 0).delete();

  await patchUser(server, member.id, { profile: { ...member.user.profile, bio: 'New bio' } });
  await saveTrip(member, { tripId: member.tripIds[0], notes: 'New notes' });

  expect((await getLisbonPage(server, 0).get()).exists).toBe(false);
});

test("eraseTripData leaves none of the member's trips, entries or placements", async () => {
  const [erased, other] = await Promise.all([createTraveler(server), createTraveler(server)]);

  await eraseTripData(server, erased.id);

  const trips = await server.db.collection('trips').listDocuments();
  const placements = await server.db.collection('matchIndexPlacements').listDocuments();
  expect(trips.map(({ id }) => id)).toEqual(other.tripIds);
  expect(placements.map(({ id }) => id)).toEqual([other.id]);
  expect(await readPageMemberIds(server, 0)).toEqual([other.id]);
});
