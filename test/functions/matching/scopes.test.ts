import { beforeEach, describe, expect, test } from 'vitest';

import { CITY_IDS, createMember, createTestServer, setTime } from '../support/testServer';
import { createTraveler, searchMatches, searchMemberIds } from '../support/trips';

const LISBON_TRIP = { cityId: CITY_IDS.lisbon, startDate: '2027-06-10', endDate: '2027-06-13' };
const PORTO_TRIP = { cityId: CITY_IDS.porto, startDate: '2027-06-14', endDate: '2027-06-16' };
const TOKYO_TRIP = { cityId: CITY_IDS.tokyo, startDate: '2027-09-01', endDate: '2027-09-02' };
const ROUTE = [LISBON_TRIP, PORTO_TRIP, TOKYO_TRIP];

let server;
let viewer;

beforeEach(async () => {
  server = createTestServer();
  viewer = await createTraveler(server, { trips: ROUTE, profile: { homeCityId: CITY_IDS.berlin } });
});

describe('the route scope', () => {
  test("ranks people across all of the viewer's trips", async () => {
    const inOneCity = await createTraveler(server, { trips: [LISBON_TRIP] });
    const inThreeCities = await createTraveler(server, { trips: ROUTE });

    const { items } = await searchMatches(viewer, { kind: 'route' });

    const overlaps = ['Lisbon', 'Porto', 'Tokyo'].map((name) => ({ city: { name } }));
    expect(items).toMatchObject([
      { member: { id: inThreeCities.id }, daysTogether: 9, overlaps },
      { member: { id: inOneCity.id }, daysTogether: 4 },
    ]);
  });

  test("does not match one city with the dates of the viewer's trip to another", async () => {
    await createTraveler(server, { trips: [{ ...PORTO_TRIP, cityId: CITY_IDS.lisbon }] });

    expect(await searchMemberIds(viewer, { kind: 'route' })).toEqual([]);
  });

  test('adds the locals of upcoming cities only', async () => {
    await createMember(server, { profile: { homeCityId: CITY_IDS.lisbon, openToLocals: true } });
    const local = await createMember(server, {
      profile: { homeCityId: CITY_IDS.porto, openToLocals: true },
    });
    setTime(server, '2027-06-14T12:00:00Z');

    const memberIds = await searchMemberIds(viewer, {
      kind: 'route',
      filters: { includeLocals: true },
    });

    expect(memberIds).toEqual([local.id]);
  });

  test('is empty for a viewer with no trips', async () => {
    expect(await searchMemberIds(await createMember(server), { kind: 'route' })).toEqual([]);
  });
});

describe('the visitors scope', () => {
  test('finds trips to the home city in the next 30 days', async () => {
    const trip = { cityId: CITY_IDS.berlin, endDate: '2027-07-05' };
    const onDay30 = await createTraveler(server, { trips: [{ ...trip, startDate: '2027-06-30' }] });
    await createTraveler(server, { trips: [{ ...trip, startDate: '2027-07-01' }] });

    expect(await searchMemberIds(viewer, { kind: 'visitors' })).toEqual([onDay30.id]);
  });

  test('neither shows nor suggests other locals', async () => {
    await createMember(server, { profile: { homeCityId: CITY_IDS.berlin, openToLocals: true } });

    const page = await searchMatches(viewer, {
      kind: 'visitors',
      filters: { includeLocals: true },
    });

    expect(page).toMatchObject({ items: [], suggestions: { localCount: 0 } });
  });
});

describe('the reason in a city search', () => {
  test('names the earliest other city in which the two overlap', async () => {
    await createTraveler(server, { trips: ROUTE });

    const { items } = await searchMatches(viewer, LISBON_TRIP);

    expect(items[0].reason).toMatchObject({ kind: 'alsoOnRoute', city: { name: 'Porto' } });
  });

  test('does not name a city that the two visit on different days', async () => {
    const laterPortoTrip = { ...PORTO_TRIP, startDate: '2027-06-17', endDate: '2027-06-18' };
    await createTraveler(server, { trips: [LISBON_TRIP, laterPortoTrip] });

    const { items } = await searchMatches(viewer, LISBON_TRIP);

    expect(items[0].reason.kind).toBe('interests');
  });
});
