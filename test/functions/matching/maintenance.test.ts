import { beforeEach, describe, expect, test } from 'vitest';

import { decodeMemberId } from '../../../functions/src/matching/entryFormat';
import { filterPages } from '../../../functions/src/matching/filterPages';
import { pruneMatchIndex } from '../../../functions/src/matching/pruneMatchIndex';
import { rebuildMatchIndex } from '../../../functions/src/matching/rebuildMatchIndex';
import { CITY_IDS, createMember, createTestServer, setTime } from '../support/testServer';
import { createTraveler, saveTrip, searchMemberIds } from '../support/trips';
import { getLisbonPage, readPageMemberIds } from './indexPages';

const AUGUST_RANGE = { startDate: '2027-08-01', endDate: '2027-08-05' };

let server;
let traveler;

beforeEach(async () => {
  server = createTestServer();
  traveler = await createTraveler(server);
});

describe('pruneMatchIndex', () => {
  test('removes entries with only past trips, and keeps locals and upcoming trips', async () => {
    const upcoming = await createTraveler(server, { trips: [{}, AUGUST_RANGE] });
    const local = await createMember(server, {
      profile: { homeCityId: CITY_IDS.lisbon, openToLocals: true },
    });
    setTime(server, '2027-06-22T03:00:00Z');

    await pruneMatchIndex(server);

    expect(await readPageMemberIds(server, 0)).toEqual([upcoming.id, local.id].sort());
  });

  test('keeps a trip whose last day is not over in every time zone', async () => {
    const viewer = await createMember(server, { timeZone: 'America/Los_Angeles' });
    setTime(server, '2027-06-21T03:00:00Z');

    await pruneMatchIndex(server);

    expect(await searchMemberIds(viewer)).toEqual([traveler.id]);
  });

  test('deletes a page that has no entries left', async () => {
    setTime(server, '2027-06-22T03:00:00Z');

    await pruneMatchIndex(server);

    expect((await getLisbonPage(server, 0).get()).exists).toBe(false);
  });

  test('a pruned member who saves a new trip is counted once', async () => {
    setTime(server, '2027-06-22T03:00:00Z');
    await pruneMatchIndex(server);

    await saveTrip(traveler, AUGUST_RANGE);

    expect(await readPageMemberIds(server, 0)).toEqual([traveler.id]);
    expect((await getLisbonPage(server, 0).get()).get('entryCount')).toBe(1);
  });
});

describe('filterPages', () => {
  test.each([
    { outcome: 'deleted', keptCount: 0 },
    { outcome: 'updated', keptCount: 1 },
  ])('keeps a trip saved just before a page is $outcome', async ({ keptCount }) => {
    const kept = await Promise.all(Array.from({ length: keptCount }, () => createTraveler(server)));
    let newcomer;

    await filterPages(server.db, async (entries) => {
      newcomer ??= await createTraveler(server);
      return entries.filter((entry) => decodeMemberId(entry) !== traveler.id);
    });

    const expectedIds = [...kept, newcomer].map((member) => member.id);
    expect(await readPageMemberIds(server, 0)).toEqual(expectedIds.sort());
  });

  test('reports a page that changes during every attempt', async () => {
    const result = await filterPages(server.db, async () => {
      await createTraveler(server);
      return [];
    });

    expect(result.skippedPageIds).toEqual([getLisbonPage(server, 0).id]);
  });
});

describe('rebuildMatchIndex', () => {
  test('restores a deleted page', async () => {
    await getLisbonPage(server, 0).delete();

    await rebuildMatchIndex(server);

    expect(await searchMemberIds(await createMember(server))).toEqual([traveler.id]);
  });

  test('leaves a correct page as it was', async () => {
    const expectedPage = (await getLisbonPage(server, 0).get()).data();

    await rebuildMatchIndex(server);

    expect((await getLisbonPage(server, 0).get()).data()).toEqual(expectedPage);
  });

  test('removes an entry that belongs to no user', async () => {
    const [entry] = (await getLisbonPage(server, 0).get()).get('entries');
    await getLisbonPage(server, 0).update({
      entries: [entry, entry.replace(traveler.id, 'orphan')],
    });

    await rebuildMatchIndex(server);

    expect(await readPageMemberIds(server, 0)).toEqual([traveler.id]);
  });

  test("replaces an outdated entry after the member's placements were lost", async () => {
    await server.db.doc(`matchIndexPlacements/${traveler.id}`).delete();
    await saveTrip(traveler, { tripId: traveler.tripIds[0], ...AUGUST_RANGE });

    await rebuildMatchIndex(server);

    const viewer = await createMember(server);
    expect(await searchMemberIds(viewer)).toEqual([]);
    expect(await searchMemberIds(viewer, AUGUST_RANGE)).toEqual([traveler.id]);
  });

  test('an entry of another format version is ignored until a rebuild', async () => {
    const viewer = await createMember(server);
    await getLisbonPage(server, 0).update({ entries: [`0|${traveler.id}|1|older layout`] });
    expect(await searchMemberIds(viewer)).toEqual([]);

    await rebuildMatchIndex(server);

    expect(await searchMemberIds(viewer)).toEqual([traveler.id]);
  });
});
