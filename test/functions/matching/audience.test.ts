import { beforeAll, describe, expect, test } from 'vitest';

import { readVisibleTrips } from '../../../functions/src/trips/readVisibleTrips';
import { summarizeOverlap } from '../../../functions/src/trips/tripViews';
import { CITY_IDS, createTestServer } from '../support/testServer';
import { createTraveler, searchMatches } from '../support/trips';

const PORTO_TRIP = { cityId: CITY_IDS.porto, startDate: '2027-06-21', endDate: '2027-06-22' };

// The author is female, with a public trip to Porto and a restricted trip to Lisbon.
describe.each([
  { audience: 'verified', verification: 'pending', gender: 'female', isVisible: false },
  { audience: 'verified', verification: 'verified', gender: 'male', isVisible: true },
  { audience: 'verifiedSameGender', verification: 'none', gender: 'female', isVisible: false },
  { audience: 'verifiedSameGender', verification: 'verified', gender: 'male', isVisible: false },
  { audience: 'verifiedSameGender', verification: 'verified', gender: 'female', isVisible: true },
])(
  'audience $audience, $gender viewer with verification $verification: isVisible is $isVisible',
  ({ audience, verification, gender, isVisible }) => {
    const server = createTestServer();
    const expectedCount = isVisible ? 1 : 0;
    const expectedCityNames = isVisible ? ['Lisbon', 'Porto'] : ['Porto'];
    let author;
    let viewer;

    beforeAll(async () => {
      author = await createTraveler(server, { trips: [{ audience }, PORTO_TRIP] });
      viewer = await createTraveler(server, {
        verification,
        profile: { gender, homeCityId: CITY_IDS.lisbon },
        trips: [{}, PORTO_TRIP],
      });
    });

    test.each(['city', 'visitors'])('in the %s scope', async (kind) => {
      const page = await searchMatches(viewer, { kind });

      expect(page.items).toHaveLength(expectedCount);
      expect(page.travelerCount).toBe(expectedCount);
    });

    test('in the route scope', async () => {
      const { items } = await searchMatches(viewer, { kind: 'route' });

      expect(items[0].overlaps.map(({ city }) => city.name)).toEqual(expectedCityNames);
    });

    test('in the reason line of another city', async () => {
      const { items } = await searchMatches(viewer, PORTO_TRIP);

      expect(items[0].reason.kind).toBe(isVisible ? 'alsoOnRoute' : 'interests');
    });

    test('in the suggestions', async () => {
      const page = await searchMatches(viewer, { startDate: '2027-06-21', endDate: '2027-06-22' });

      expect(page.suggestions.nearbyDatesCount).toBe(expectedCount);
    });

    test("in the count on the viewer's trip", async () => {
      const [lisbonSummary] = await viewer.call('listTripMatches', {});

      expect(lisbonSummary.travelerCount).toBe(expectedCount);
    });

    test('on the profile', async () => {
      const { trips } = await viewer.call('getProfile', { memberId: author.id });

      expect(trips.map(({ city }) => city.name)).toEqual(expectedCityNames);
    });

    test('in the overlap summary for requests and chats', async () => {
      const context = { ...server, caller: viewer.user, blockedIds: new Set() };
      const trips = await readVisibleTrips(context, [viewer.user, author.user]);

      const { cities } = summarizeOverlap(trips.get(viewer.id), trips.get(author.id), '2027-06-01');

      expect(cities.map((city) => city.name)).toEqual(expectedCityNames);
    });
  },
);
